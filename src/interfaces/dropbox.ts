import type { PermanentUploadError, TransientUploadError } from './dispatch';

export type LinkResult =
  | { outcome: 'linked'; accountId: string; accountName: string }
  | { outcome: 'cancelled' }
  | { outcome: 'failed' };

export type UploadResult =
  | { outcome: 'done'; remotePath: string }
  | { outcome: 'transientFailure'; error: TransientUploadError; retryAfterMs?: number }
  | { outcome: 'permanentFailure'; error: PermanentUploadError }
  | { outcome: 'unauthorized' };

export interface DropboxClient {
  /** Signs in through the system browser and stores the refresh token. */
  linkAccount(): Promise<LinkResult>;
  /** Deletes the stored token, also when offline. Does not wait for its revocation. */
  unlinkAccount(): Promise<void>;
  /** `false` if no token is readable, which includes the time after an `unauthorized` upload. */
  hasToken(): Promise<boolean>;
  /**
   * Never overwrites: the result's `remotePath` differs from the argument if another file has that
   * path. Repeating a call files no second copy. An abort results in a transient failure.
   */
  uploadFile(remotePath: string, bytes: Uint8Array, signal: AbortSignal): Promise<UploadResult>;
}
