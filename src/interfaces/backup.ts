export type BackupOperation = 'create' | 'restore';

export type BackupFailure =
  'cancelled' | 'damaged' | 'newerFormat' | 'noSpace' | 'notBackup' | 'unsafePath';

export interface BackupProgress {
  phase: 'writing' | 'verifying' | 'merging';
  doneCount: number;
  receiptCount: number;
}

export interface ArchiveInfo {
  createdAt: string;
  receiptCount: number;
}

export interface Backup extends ArchiveInfo {
  /** A temporary file. */
  uri: string;
  revisionIds: string[];
  /** The files that are missing or damaged on the device. */
  omittedFileCount: number;
}

export interface RestoreResult {
  addedReceiptCount: number;
  updatedReceiptCount: number;
  addedFileCount: number;
  addedDispatchCount: number;
  addedFavouriteCount: number;
}

export type BackupState =
  | {
      step: 'running';
      operation: BackupOperation;
      progress: BackupProgress | null;
      cancelOperation: () => void;
    }
  | { step: 'unconfirmed'; backup: Backup }
  | { step: 'restored'; result: RestoreResult }
  | {
      step: 'failed';
      operation: BackupOperation;
      failure: Exclude<BackupFailure, 'cancelled'> | 'unexpected';
    };
