import { fireEvent, screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';

import { WHOLE_PICTURE } from '@/utils/pictureEdit';

import {
  advanceTime,
  getButton,
  pressButtons,
  pressButtonTwice,
  renderReceipt,
  runStep,
  typeText,
} from '../support/renderApp';
import { readJpegLabel } from '../support/sampleFiles';
import { addDraft } from '../support/services';

let services;

beforeEach(async () => {
  ({ services } = await renderReceipt(addDraft));
});

function openCamera(permission = 'granted') {
  services.camera.getPermission.mockResolvedValueOnce(permission);
  return pressButtons('Photograph the bill');
}

function listFileContents() {
  return [...services.fileStore.files.values()].map(readJpegLabel);
}

test('the permission is requested on first use', async () => {
  await openCamera('undetermined');

  expect(services.camera.requestPermission).toHaveBeenCalledTimes(1);
  expect(getButton('Take photo')).toBeEnabled();
});

test('a denied permission leads to the system settings', async () => {
  await openCamera('denied');

  await pressButtons('Open settings');

  expect(services.system.openAppSettings).toHaveBeenCalled();
});

test('the permission is read again on return from the system settings', async () => {
  await openCamera('denied');

  await runStep(services.system.enterForeground);

  expect(getButton('Take photo')).toBeEnabled();
});

test('the library works without the camera permission', async () => {
  await openCamera('denied');

  await pressButtons('Choose from library');

  expect(listFileContents()).toEqual(['library 0°']);
});

test('the shutter tapped twice takes one photo', async () => {
  await openCamera();

  await pressButtonTwice('Take photo');

  expect(services.camera.takePhoto).toHaveBeenCalledTimes(1);
});

test('"Use photo" tapped twice attaches one photo and leaves only the camera', async () => {
  await openCamera();
  await pressButtons('Take photo');

  await pressButtonTwice('Use photo');

  expect(listFileContents()).toEqual(['camera 0°']);
  expect(getButton('View page 1')).toBeVisible();
});

test('Rotate applies to the stored photo', async () => {
  await openCamera();

  await pressButtons('Take photo', 'Rotate', 'Rotate', 'Use photo');

  expect(listFileContents()).toEqual(['camera 180°']);
});

test('only Android may scale down the previewed photo, as it cannot draw a huge bitmap', async () => {
  await openCamera();

  await pressButtons('Take photo');

  expect(screen.getByLabelText('Bill photo')).toHaveProp(
    'allowDownscaling',
    Platform.OS === 'android',
  );
});

test('Retake returns to the viewfinder and stores nothing', async () => {
  await openCamera();

  await pressButtons('Take photo', 'Retake');

  expect(getButton('Take photo')).toBeEnabled();
  expect(listFileContents()).toEqual([]);
});

test('a library that fails to open shows a message', async () => {
  services.photoLibrary.pickPictures.mockRejectedValue(new Error('picker failed'));
  await openCamera();

  await pressButtons('Library');

  expect(screen.getByText(/did not work/)).toBeOnTheScreen();
});

test('a failed capture shows a message', async () => {
  services.camera.takePhoto.mockRejectedValue(new Error('capture failed'));
  await openCamera();

  await pressButtons('Take photo');

  expect(screen.getByText(/could not be taken/)).toBeVisible();
});

test('a photo that cannot be stored stays in the preview', async () => {
  await openCamera();
  jest.spyOn(services.fileStore, 'importFile').mockRejectedValueOnce(new Error('disk is full'));

  await pressButtons('Take photo', 'Use photo', 'Use photo');

  expect(listFileContents()).toEqual(['camera 0°']);
});

test.each([
  ['', ['Bill total']],
  ['186,40', []],
])(
  'after the first photo, with the total %p, the focus goes to %j',
  async (totalText, expectedLabels) => {
    const { focus } = TextInput.prototype;
    await typeText('Bill total', totalText);
    await openCamera();
    focus.mockClear();

    await pressButtons('Take photo', 'Use photo');
    await advanceTime(1_000);

    expect(focus.mock.contexts.map(({ props }) => props['aria-label'])).toEqual(expectedLabels);
  },
);

describe('cropping', () => {
  beforeEach(async () => {
    await openCamera();
    await pressButtons('Take photo', 'Crop');
    const event = { nativeEvent: { actionName: 'increment' } };
    await runStep(() =>
      fireEvent(screen.getByLabelText('Left edge'), 'accessibilityAction', event),
    );
  });

  test.each([
    [['Done'], { x: 0.05, y: 0, width: 0.95, height: 1 }],
    [['Whole picture', 'Done'], WHOLE_PICTURE],
    [['Close'], WHOLE_PICTURE],
  ])(
    'with a screen reader and then %j crops the original to %j',
    async (buttonNames, expectedCrop) => {
      await pressButtons(...buttonNames, 'Use photo');

      expect(services.imageProcessor.preparePicture.mock.calls).toMatchObject([
        [expect.any(String), { crop: expectedCrop }],
      ]);
    },
  );
});
