import type { BackupFailure } from '@/interfaces/backup';

/** Ends a backup or a restore for a reason that the user is told. */
export class BackupError extends Error {
  override name = 'BackupError';

  constructor(readonly failure: BackupFailure) {
    super(`failure=${failure}`);
  }
}
