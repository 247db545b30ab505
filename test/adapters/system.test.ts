import { getLocales } from 'expo-localization';
import { AppState, BackHandler, Platform } from 'react-native';

import { createSystem } from '@/adapters/system';

jest.mock('expo-crypto', () => jest.requireActual('../support/expoCrypto').expoCrypto);
jest.mock('expo-localization');

beforeEach(() => getLocales.mockReturnValue([{ languageCode: 'de' }]));

test.each([
  ['de', 'de'],
  ['en', 'en'],
  ['fr', 'en'],
])('the device language %p gives the interface language %p', (languageCode, expectedLanguage) => {
  getLocales.mockReturnValue([{ languageCode }]);

  expect(createSystem().getLanguage()).toBe(expectedLanguage);
});

test.each([
  ['subscribeToForeground', 'active', 1],
  ['subscribeToForeground', 'background', 0],
  ['subscribeToBackground', 'inactive', 1],
  ['subscribeToBackground', 'background', 1],
  ['subscribeToBackground', 'active', 0],
])('%s: the app state %p causes %d call(s)', (methodName, appState, expectedCallCount) => {
  const listener = jest.fn();
  createSystem()[methodName](listener);

  AppState.addEventListener.mock.lastCall[1](appState);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

test('an intercepted back button does not reach the navigator', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const listener = jest.fn();
  createSystem().interceptBackButton(listener);

  const isHandled = addEventListener.mock.lastCall[1]();

  expect(listener).toHaveBeenCalledTimes(1);
  expect(isHandled).toBe(true);
});

test('only Android has a cloud backup quota', () => {
  expect(createSystem().cloudBackupQuotaBytes).toBe(
    { android: 25_000_000, ios: null }[Platform.OS],
  );
});

test('computeMd5 gives the hexadecimal digest', async () => {
  expect(await createSystem().computeMd5(Uint8Array.of(97))).toBe(
    '0cc175b9c0f1b6a831c399e269772661',
  );
});
