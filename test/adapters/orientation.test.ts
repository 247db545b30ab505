import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';

import { lockPhoneOrientation } from '@/adapters/orientation';

import { PHONE_SCREEN, setScreenSize, TABLET_SCREEN } from '../support/platform';

jest.mock('expo-screen-orientation');

let unsubscribe;

beforeEach(() => jest.clearAllMocks());
afterEach(() => unsubscribe());

test.each([
  [PHONE_SCREEN, [[OrientationLock.PORTRAIT_UP]]],
  [TABLET_SCREEN, []],
])('the screen %j gets the orientation locks %j', (screenSize, expectedCalls) => {
  setScreenSize(screenSize);

  unsubscribe = lockPhoneOrientation();

  expect(lockAsync.mock.calls).toEqual(expectedCalls);
});

test('opening a foldable device removes the lock', () => {
  setScreenSize(PHONE_SCREEN);
  unsubscribe = lockPhoneOrientation();

  setScreenSize(TABLET_SCREEN);

  expect(unlockAsync).toHaveBeenCalledTimes(1);
});
