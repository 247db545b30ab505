import { render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { createRef } from 'react';

import { camera } from '@/adapters/camera';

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

test('takePhoto requests neither EXIF data nor an unprocessed image', async () => {
  const takePicture = jest.spyOn(CameraView.prototype, 'takePictureAsync');
  takePicture.mockResolvedValue({ uri: 'file:///cache/1.jpg' });
  const ref = createRef();
  render(<camera.Viewfinder ref={ref} />);

  expect(await ref.current.takePhoto()).toBe('file:///cache/1.jpg');
  expect(takePicture).toHaveBeenCalledWith();
});
