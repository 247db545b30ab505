import type { FileFault } from './storage';

/** Channels that pass the PDF to a system dialog. */
export type DialogChannel = 'email' | 'print' | 'share';
export type DispatchChannel = DialogChannel | 'dropbox';

export type TransientUploadError = 'network' | 'rateLimited' | 'server';
export type PermanentUploadError = 'insufficientSpace' | 'invalidPath' | 'noPermission' | 'refused';

type DispatchFailure =
  | TransientUploadError
  | PermanentUploadError
  | FileFault
  | 'noMailAccount'
  | 'otherAccount'
  | 'unexpected';

export interface Dispatch {
  id: string;
  receiptId: string;
  revisionId: string;
  channel: DispatchChannel;
  status: 'pending' | 'done' | 'failed';
  error: DispatchFailure | 'cancelled' | null;
  /** When the dialog was opened, or when the upload was queued or, once it is done, finished. */
  at: string;
  /** Shared by the dispatches that one action started. */
  batchId: string;
  /** The account to which the user agreed to upload. `null` after a restore. */
  dropboxAccountId: string | null;
  remotePath: string | null;
  attemptCount: number;
  nextAttemptAt: string | null;
  /** The delay that ends at `nextAttemptAt`. */
  retryDelayMs: number;
  /** When the user dismissed the notice about this upload. */
  dismissedAt: string | null;
}

export interface UploadSummary {
  pendingCount: number;
  /** The pending uploads whose notice was not dismissed. */
  undismissedPendingCount: number;
  /** The pending uploads that were not queued for the linked account. */
  otherAccountCount: number;
  failedCount: number;
  latestFailure: DispatchFailure | null;
}
