import { printAsync } from 'expo-print';
import { Platform } from 'react-native';

import type { Printer } from '@/interfaces/systemDialogs';

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const printer: Printer = {
  async printPdf(uri) {
    try {
      await printAsync({ uri });
      // Android resolves as soon as the dialog opens.
      return Platform.OS === 'android' ? 'unknown' : 'done';
    } catch (error) {
      if (isCancellation(error)) return 'cancelled';
      throw error;
    }
  },
};
