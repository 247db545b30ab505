import { countReceiptsWithoutBackup } from '@/database/backup/backedUpRevisionRepository';
import { getSettings, updateSettings } from '@/database/settingsRepository';
import type { ServiceContext } from '@/services/serviceContext';

const REMINDER_RECEIPT_COUNT = 10;

export interface BackupStatus {
  lastBackupAt: string | null;
  /** The signed receipts whose current revision is in no backup. */
  missingCount: number;
  isReminderDue: boolean;
}

export function getBackupStatus({ database }: ServiceContext): Promise<BackupStatus> {
  return database.read(async (sql) => {
    const { lastBackupAt, dismissedReminderCount } = await getSettings(sql);
    const missingCount = await countReceiptsWithoutBackup(sql);
    return {
      lastBackupAt,
      missingCount,
      isReminderDue: missingCount >= dismissedReminderCount + REMINDER_RECEIPT_COUNT,
    };
  });
}

/** The reminder returns after another `REMINDER_RECEIPT_COUNT` receipts. */
export function dismissBackupReminder({ database }: ServiceContext): Promise<void> {
  return database.write(async (sql) =>
    updateSettings(sql, { dismissedReminderCount: await countReceiptsWithoutBackup(sql) }),
  );
}
