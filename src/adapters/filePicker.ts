import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '@/interfaces/capture';

export const filePicker: FilePicker = {
  async pickFile(mimeType) {
    // Without the copy, Android returns a content URI whose handle garbage collection can close.
    const { assets } = await getDocumentAsync({ type: mimeType, copyToCacheDirectory: true });
    const [asset] = assets ?? [];
    return asset ? { uri: asset.uri, name: asset.name } : null;
  },
};
