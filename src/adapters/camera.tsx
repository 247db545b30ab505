import { CameraView, Camera as ExpoCamera, type PermissionResponse } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, PermissionStatus, ViewfinderProps } from '@/interfaces/capture';

function toPermissionStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function Viewfinder({ ref, isTorchOn, onReady, onUnavailable }: ViewfinderProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('takePhoto: CameraView is not mounted');
      // No options: skipProcessing makes the orientation device-dependent, and exif adds metadata.
      return (await cameraRef.current.takePictureAsync()).uri;
    },
  }));

  // autofocus stays unset, because "on" focuses once and then locks.
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onUnavailable}
    />
  );
}

export const camera: Camera = {
  getPermission: () => ExpoCamera.getCameraPermissionsAsync().then(toPermissionStatus),
  requestPermission: () => ExpoCamera.requestCameraPermissionsAsync().then(toPermissionStatus),
  Viewfinder,
};
