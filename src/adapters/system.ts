import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, BackHandler, Linking, Platform } from 'react-native';

import type { System, Unsubscribe } from '@/interfaces/system';
import { formatHex } from '@/utils/text';

import { lockPhoneOrientation } from './orientation';

function subscribeToActivity(isActive: boolean, listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if ((state === 'active') === isActive) listener();
  });
  return () => subscription.remove();
}

function interceptBackButton(listener: () => void): Unsubscribe {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}

async function computeMd5(bytes: Uint8Array): Promise<string> {
  return formatHex(
    new Uint8Array(await digest(CryptoDigestAlgorithm.MD5, bytes as Uint8Array<ArrayBuffer>)),
  );
}

/** Keeps the splash screen visible until `hideSplashScreen` is called. */
export function createSystem(): System {
  void SplashScreen.preventAutoHideAsync();

  return {
    appVersion: Constants.expoConfig?.version ?? '',
    getLanguage: () => (getLocales()[0].languageCode === 'de' ? 'de' : 'en'),
    lockPhoneOrientation,
    cloudBackupQuotaBytes: Platform.OS === 'android' ? 25_000_000 : null,
    createUuid: randomUUID,
    computeMd5,
    hideSplashScreen: SplashScreen.hide,
    openAppSettings: () => Linking.openSettings(),
    playSuccessHaptic: () => notificationAsync(NotificationFeedbackType.Success),
    subscribeToForeground: (listener) => subscribeToActivity(true, listener),
    subscribeToBackground: (listener) => subscribeToActivity(false, listener),
    interceptBackButton,
  };
}
