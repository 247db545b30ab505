import type { DispatchChannel } from './dispatch';
import type { Language } from './models';

export type Unsubscribe = () => void;

export interface NetworkMonitor {
  /** Calls `listener` with the current state soon after subscribing, then on every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
  /** Reads the state from the system again. */
  isConnected(): Promise<boolean>;
}

export interface ErrorContext {
  receiptId?: string;
  channel?: DispatchChannel;
}

export interface CrashReporter {
  /** Never throws. */
  reportError(error: unknown, context?: ErrorContext): void;
}

export interface System {
  appVersion: string;
  /** Android changes the language without restarting the app. */
  getLanguage(): Language;
  /** Keeps a phone in portrait orientation. The lock belongs to the current Android activity. */
  lockPhoneOrientation(): Unsubscribe;
  /** The size above which the system stops its cloud backup of the app, if there is one. */
  cloudBackupQuotaBytes: number | null;
  createUuid(): string;
  /** Resolves to the hexadecimal digest. */
  computeMd5(bytes: Uint8Array): Promise<string>;
  hideSplashScreen(): void;
  openAppSettings(): Promise<void>;
  playSuccessHaptic(): Promise<void>;
  subscribeToForeground(listener: () => void): Unsubscribe;
  /** Calls `listener` when the app stops being active, after which the system may end it. */
  subscribeToBackground(listener: () => void): Unsubscribe;
  /** Calls `listener` in place of the navigator's handler for Android's back button. */
  interceptBackButton(listener: () => void): Unsubscribe;
}
