import { create } from 'zustand';

import type { BackupState } from '@/interfaces/backup';

/** What the backup sheet shows. It is global, because a restore replaces the screen that began it. */
export const useBackupStore = create<{ state: BackupState | null }>(() => ({ state: null }));

export function setBackupState(state: BackupState | null): void {
  useBackupStore.setState({ state });
}
