import { render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { createRef } from 'react';

import { camera } from '@/adapters/camera';

import { PHONE_SCREEN, setScreenSize, TABLET_SCREEN } from '../support/platform';

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission response %j is %s', async (response, expectedStatus) => {
  jest.spyOn(Camera, 'getCameraPermissionsAsync').mockResolvedValue(response);
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue(response);

  expect(await camera.getPermission()).toBe(expectedStatus);
  expect(await camera.requestPermission()).toBe(expectedStatus);
});

test('the viewfinder passes on the torch state', () => {
  render(<camera.Viewfinder isTorchOn />);

  expect(screen.UNSAFE_getByType(CameraView).props.enableTorch).toBe(true);
});

function takePhoto(size) {
  jest
    .spyOn(CameraView.prototype, 'takePictureAsync')
    .mockResolvedValue({ uri: 'file:///cache/1.jpg', ...size });
  const ref = createRef();
  render(<camera.Viewfinder ref={ref} />);
  return ref.current.takePhoto();
}

test('takePhoto requests neither EXIF data nor an unprocessed image', async () => {
  expect((await takePhoto({ width: 3, height: 4 })).uri).toBe('file:///cache/1.jpg');
  expect(CameraView.prototype.takePictureAsync).toHaveBeenCalledWith();
});

test.each([
  [{ width: 4, height: 3 }, PHONE_SCREEN, 90],
  [{ width: 3, height: 4 }, PHONE_SCREEN, 0],
  [{ width: 4, height: 3 }, TABLET_SCREEN, 0],
])('a photo of %j on the screen %j is preset to %d°', async (size, screenSize, expectedDegrees) => {
  setScreenSize(screenSize);

  expect((await takePhoto(size)).edit.rotationDegrees).toBe(expectedDegrees);
});
