import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { Dimensions, Platform } from 'react-native';

import type { Unsubscribe } from '@/interfaces/system';

/** The width from which Android counts a screen as a tablet's. Every iPad is wider. */
const MIN_TABLET_WIDTH = 600;

/** The result changes when a foldable device is opened. */
export function isPhoneScreen(): boolean {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) < MIN_TABLET_WIDTH;
}

function applyOrientationLock(): void {
  void (isPhoneScreen() ? lockAsync(OrientationLock.PORTRAIT_UP) : unlockAsync());
}

/** Only tablets rotate. Android's manifest cannot make that distinction. */
export function lockPhoneOrientation(): Unsubscribe {
  // On an iPad, unlockAsync would exclude the upside-down orientation.
  if (Platform.OS === 'ios' && !isPhoneScreen()) return () => undefined;

  applyOrientationLock();
  const subscription = Dimensions.addEventListener('change', applyOrientationLock);
  return () => subscription.remove();
}
