import { shareAsync } from 'expo-sharing';
import { Dimensions } from 'react-native';

import type { SharedFileType, ShareSheet } from '@/interfaces/systemDialogs';

const TYPE_OPTIONS: Record<SharedFileType, { mimeType: string; UTI: string }> = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  tar: { mimeType: 'application/x-tar', UTI: 'public.tar-archive' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

export const shareSheet: ShareSheet = {
  async shareFile(uri, type) {
    const { width, height } = Dimensions.get('window');
    await shareAsync(uri, {
      ...TYPE_OPTIONS[type],
      // The iPad popover needs a position.
      anchor: { x: width / 2, y: height / 2 },
    });
    // shareAsync resolves without a value after both sharing and cancelling.
    return 'unknown';
  },
};
