import * as SecureStore from 'expo-secure-store';

const KEY = 'dropboxRefreshToken';

const OPTIONS: SecureStore.SecureStoreOptions = {
  // On Android, Bugsnag's use of the default service can make other entries unreadable.
  keychainService: 'tischbeleg.dropbox',
  // Keeps the token out of iOS backups and device transfers.
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** An unreadable entry counts as absent. Android throws for one after a reinstall. */
export function readRefreshToken(): Promise<string | null> {
  return SecureStore.getItemAsync(KEY, OPTIONS).catch(() => null);
}

export function saveRefreshToken(refreshToken: string): Promise<void> {
  return SecureStore.setItemAsync(KEY, refreshToken, OPTIONS);
}

export function deleteRefreshToken(): Promise<void> {
  return SecureStore.deleteItemAsync(KEY, OPTIONS);
}
