import { lockAsync, OrientationLock } from 'expo-screen-orientation';

import { lockPhoneOrientation } from '@/adapters/orientation';

jest.mock('expo-device', () => ({ DeviceType: { PHONE: 'phone' } }));
jest.mock('expo-screen-orientation');

test.each([
  ['phone', [[OrientationLock.PORTRAIT_UP]]],
  ['tablet', []],
])('a %s gets the orientation locks %j', async (deviceType, expectedCalls) => {
  lockAsync.mockClear();
  jest.requireMock('expo-device').deviceType = deviceType;

  await lockPhoneOrientation();

  expect(lockAsync.mock.calls).toEqual(expectedCalls);
});
