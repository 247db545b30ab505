import {
  getPendingResultAsync,
  type ImagePickerAsset,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { z } from 'zod';

import type { LibraryPicture, PhotoLibrary } from '@/interfaces/capture';

type PickerResult = Awaited<ReturnType<typeof getPendingResultAsync>>;

/** EXIF has the camera's local time as "2026:12:03 20:41:07", or zeros if its clock was not set. */
function parseExifDate({ exif }: ImagePickerAsset): string | null {
  const date = String(exif?.DateTimeOriginal).slice(0, 'YYYY:MM:DD'.length).replaceAll(':', '-');
  return z.iso.date().safeParse(date).data ?? null;
}

function listPictures(result: PickerResult): LibraryPicture[] {
  const assets = result && 'assets' in result ? result.assets : null;
  return (assets ?? []).map((asset) => ({
    uri: asset.uri,
    isPicture: asset.width > 0,
    takenOn: parseExifDate(asset),
  }));
}

export const photoLibrary: PhotoLibrary = {
  // The system picker needs no photo library permission.
  pickPictures: (maxCount) =>
    launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      exif: true,
    }).then(listPictures),
  getPendingPictures: () => getPendingResultAsync().then(listPictures),
};
