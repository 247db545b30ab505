import { getLocales } from 'expo-localization';
import { AppState, BackHandler } from 'react-native';

import { createSystem } from '@/adapters/system';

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
