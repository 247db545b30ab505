import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackupReminder } from '@/components/backup/BackupReminder';
import { UploadNotice } from '@/components/sending/UploadNotice';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/theme';

/** The one notice above the receipt list. */
export function ListNotice(): ReactElement {
  return (
    <View style={layout.page}>
      <UploadNotice style={styles.notice} fallback={<BackupReminder style={styles.notice} />} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.md },
});
