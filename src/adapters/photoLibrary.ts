import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoLibrary } from '@/interfaces/capture';

type PickerResult = Awaited<ReturnType<typeof getPendingResultAsync>>;

function getPhotoUri(result: PickerResult): string | null {
  return result && 'assets' in result ? (result.assets?.[0]?.uri ?? null) : null;
}

export const photoLibrary: PhotoLibrary = {
  // The system picker needs no photo library permission.
  pickPhoto: () => launchImageLibraryAsync({ mediaTypes: 'images' }).then(getPhotoUri),
  getPendingPhoto: () => getPendingResultAsync().then(getPhotoUri),
};
