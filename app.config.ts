import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_IDENTIFIER = 'de.tischbeleg.app';
const BACKGROUND_COLOR = '#000000';

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'Tischbeleg uses the camera to photograph restaurant bills.',
    NSContactsUsageDescription: 'Tischbeleg reads the name and company of a guest you choose.',
    NSPhotoLibraryUsageDescription: 'Tischbeleg attaches the bill photo you choose to a receipt.',
  },
  de: {
    NSCameraUsageDescription: 'Tischbeleg nutzt die Kamera, um Rechnungen zu fotografieren.',
    NSContactsUsageDescription: 'Tischbeleg übernimmt Name und Firma des gewählten Gastes.',
    NSPhotoLibraryUsageDescription: 'Tischbeleg fügt das gewählte Rechnungsfoto dem Beleg hinzu.',
  },
};

const config: ExpoConfig = {
  name: 'Tischbeleg',
  slug: 'tischbeleg',
  scheme: 'tischbeleg',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'light',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  locales: { en: { ios: PERMISSION_TEXTS.en }, de: { ios: PERMISSION_TEXTS.de } },
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...PERMISSION_TEXTS.en, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_IDENTIFIER,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // Libraries add these to the merged manifest, but the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_CONTACTS',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    // iOS 27 ends an app without a scene manifest at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // Android omits the scanner (Google ML Kit) only if package.json builds expo-camera from source.
    [
      'expo-camera',
      { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    // Its option cameraPermission: false would block the camera for the whole app.
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    // Its own backup rules would exclude the database and the files.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 140, backgroundColor: BACKGROUND_COLOR },
    ],
    './plugins/withBackupRules',
  ],
};

export default config;
