import { useIsFocused } from '@react-navigation/native';
import throttle from 'lodash/throttle';

import { useAction } from '@/hooks/useAction';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import type { BackupOperation, BackupProgress, BackupState } from '@/interfaces/backup';
import { BackupError } from '@/services/backup/BackupError';
import type { BackupOptions } from '@/services/backup/backupProgress';
import { type BackupStatus, getBackupStatus } from '@/services/backup/backupStatus';
import { createBackup } from '@/services/backup/createBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';
import type { Services } from '@/services/serviceContext';
import { setBackupState } from '@/stores/backupStore';

const PROGRESS_INTERVAL_MS = 100;

/** Shows the progress of `runOperation`, and then the state to which it resolves. */
async function runWithProgress(
  { crashReporter }: Services,
  operation: BackupOperation,
  runOperation: (options: BackupOptions) => Promise<BackupState | null>,
): Promise<void> {
  const controller = new AbortController();
  const onProgress = throttle(
    (progress: BackupProgress | null) =>
      setBackupState({
        step: 'running',
        operation,
        progress,
        cancelOperation: () => controller.abort(),
      }),
    PROGRESS_INTERVAL_MS,
  );

  function toFailedState(error: unknown): BackupState | null {
    const failure = error instanceof BackupError ? error.failure : 'unexpected';
    if (failure === 'unexpected') crashReporter.reportError(error);
    return failure === 'cancelled' ? null : { step: 'failed', operation, failure };
  }

  onProgress(null);
  const finalState = await runOperation({ signal: controller.signal, onProgress }).catch(
    toFailedState,
  );
  onProgress.cancel();
  setBackupState(finalState);
}

export function useBackupStatus(): BackupStatus | undefined {
  return useServiceQuery(['backupStatus'], getBackupStatus, { enabled: useIsFocused() }).data;
}

export function useCreateBackup(): () => void {
  const { runOnce } = useAction((services) =>
    runWithProgress(services, 'create', async (options) => {
      const backup = await createBackup(services, options);
      await services.shareSheet.shareFile(backup.uri, 'tar');
      return { step: 'unconfirmed', backup };
    }),
  );
  return runOnce;
}

export function useRestoreBackup(): () => void {
  const { runOnce } = useAction((services) =>
    // The progress starts before the pick, because the picker takes long to copy a large archive.
    runWithProgress(services, 'restore', async (options) => {
      // Any type, because a renamed archive can have lost its extension.
      const file = await services.filePicker.pickFile('*/*');
      return file && { step: 'restored', result: await restoreBackup(services, file.uri, options) };
    }),
  );
  return runOnce;
}
