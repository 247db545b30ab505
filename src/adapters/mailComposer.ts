import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';
import { Platform } from 'react-native';

import type { MailComposer } from '@/interfaces/systemDialogs';

export const mailComposer: MailComposer = {
  isAvailable: () => isAvailableAsync(),

  async composeMail({ attachmentUris, ...message }) {
    try {
      const { status } = await composeAsync({ ...message, attachments: attachmentUris });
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
