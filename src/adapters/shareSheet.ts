import { shareAsync } from 'expo-sharing';
import { Dimensions } from 'react-native';

import type { ShareSheet } from '@/interfaces/handover';

export const shareSheet: ShareSheet = {
  async sharePdf(uri) {
    const { width, height } = Dimensions.get('window');
    await shareAsync(uri, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
      // The iPad popover points to the centre, where the dialog that offered sharing was.
      anchor: { x: width / 2, y: height / 2 },
    });
    // shareAsync resolves without a value after both sharing and cancelling.
    return 'unknown';
  },
};
