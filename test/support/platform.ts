import { Dimensions, Platform } from 'react-native';

export const PHONE_SCREEN = { width: 390, height: 844 };
export const TABLET_SCREEN = { width: 834, height: 1194 };

export function setScreenSize(size) {
  const metrics = { ...size, scale: 2, fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
}

/** Declares the tests of `defineTests` only under the Jest preset of `platform`. */
export function describeOnPlatform(platform, defineTests) {
  if (Platform.OS === platform) describe(`on ${platform}`, defineTests);
}
