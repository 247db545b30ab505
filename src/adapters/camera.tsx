import { Camera as ExpoCamera, CameraView, type PermissionResponse } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, PermissionStatus, ViewfinderProps } from '@/interfaces/capture';
import { NO_EDIT, rotateEdit } from '@/utils/pictureEdit';

import { isPhoneScreen } from './orientation';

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
      const { uri, width, height } = await cameraRef.current.takePictureAsync();
      // The camera rotates by the accelerometer, which is arbitrary above a table. A phone's
      // viewfinder is always upright.
      const isSideways = width > height && isPhoneScreen();
      return { uri, edit: isSideways ? rotateEdit(NO_EDIT) : NO_EDIT };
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
