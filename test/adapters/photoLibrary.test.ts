import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { photoLibrary } from '@/adapters/photoLibrary';

jest.mock('expo-image-picker');

const ASSET = { uri: 'file:///cache/1.heic', width: 3024 };
const PICTURE = { uri: ASSET.uri, isPicture: true, takenOn: null };

function pickAssets(assets, maxCount = 10) {
  launchImageLibraryAsync.mockResolvedValue({ canceled: !assets, assets });
  return photoLibrary.pickPictures(maxCount);
}

test('a cancel gives no picture', async () => {
  expect(await pickAssets(null)).toEqual([]);
});

test('the picker allows as many pictures as the bill has room for', async () => {
  await pickAssets(null, 7);

  expect(launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
    allowsMultipleSelection: true,
    selectionLimit: 7,
  });
});

test.each([
  [{ DateTimeOriginal: '2026:12:03 20:41:07' }, '2026-12-03'],
  [{ DateTimeOriginal: '0000:00:00 00:00:00' }, null],
  [null, null],
])('the EXIF data %j gives the day %p', async (exif, takenOn) => {
  expect(await pickAssets([{ ...ASSET, exif }])).toEqual([{ ...PICTURE, takenOn }]);
});

test('a file whose width Android reports as -1 is no picture', async () => {
  expect(await pickAssets([{ ...ASSET, width: -1 }])).toMatchObject([{ isPicture: false }]);
});

test.each([
  [{ canceled: false, assets: [ASSET] }, [PICTURE]],
  [{ code: 'ERR_FAILED', message: 'Failed' }, []],
  [null, []],
])('getPendingPictures converts %j to %j', async (result, expectedPictures) => {
  getPendingResultAsync.mockResolvedValue(result);

  expect(await photoLibrary.getPendingPictures()).toEqual(expectedPictures);
});
