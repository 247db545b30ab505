import { screen } from '@testing-library/react-native';

import {
  getButton,
  pressButtons,
  pressButtonTwice,
  renderReceipt,
  runStep,
} from '../support/renderApp';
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
  return [...services.fileStore.files.values()];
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

  await pressButtons('Choose from library', 'Use photo');

  expect(listFileContents()).toEqual(['JPEG of library.heic']);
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

  expect(services.imageProcessor.normalizePhoto).toHaveBeenCalledTimes(1);
  expect(getButton('View bill photo')).toBeVisible();
});

test('Rotate applies to the stored photo', async () => {
  await openCamera();

  await pressButtons('Take photo', 'Rotate', 'Rotate', 'Use photo');

  expect(services.imageProcessor.normalizePhoto).toHaveBeenCalledWith('camera.jpg', 180);
});

test('Retake returns to the viewfinder and stores nothing', async () => {
  await openCamera();

  await pressButtons('Take photo', 'Retake');

  expect(getButton('Take photo')).toBeEnabled();
  expect(listFileContents()).toEqual([]);
});

test('a library that fails to open shows a message', async () => {
  services.photoLibrary.pickPhoto.mockRejectedValue(new Error('picker failed'));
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
