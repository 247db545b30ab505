import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { photoLibrary } from '@/adapters/photoLibrary';

jest.mock('expo-image-picker');

const PICKED = { canceled: false, assets: [{ uri: 'file:///cache/1.heic' }] };
const CANCELLED = { canceled: true, assets: null };

test.each([
  [PICKED, 'file:///cache/1.heic'],
  [CANCELLED, null],
])('pickPhoto converts %j to %p', async (result, expectedUri) => {
  launchImageLibraryAsync.mockResolvedValue(result);

  expect(await photoLibrary.pickPhoto()).toBe(expectedUri);
});

test.each([
  [PICKED, 'file:///cache/1.heic'],
  [{ code: 'ERR_FAILED', message: 'Failed' }, null],
  [null, null],
])('getPendingPhoto converts %j to %p', async (result, expectedUri) => {
  getPendingResultAsync.mockResolvedValue(result);

  expect(await photoLibrary.getPendingPhoto()).toBe(expectedUri);
});
