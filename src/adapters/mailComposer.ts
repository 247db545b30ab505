import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';
import { Platform } from 'react-native';

import type { MailComposer } from '@/interfaces/handover';

export const mailComposer: MailComposer = {
  isAvailable: () => isAvailableAsync(),

  async composeMail({ attachmentUri, ...message }) {
    try {
      const { status } = await composeAsync({ ...message, attachments: [attachmentUri] });
      // Android resolves composeAsync with status "sent" even after a cancel.
      if (Platform.OS === 'android') return 'unknown';
      return status === MailComposerStatus.SENT ? 'done' : 'cancelled';
    } catch (error) {
      // Android has no error code for a missing mail app.
      if (!(await isAvailableAsync())) return 'noMailAccount';
      throw error;
    }
  },
};
