import { createBackup } from '@/services/backup/createBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';

export function buildBackupOptions(overrides = {}) {
  return { signal: new AbortController().signal, onProgress: () => undefined, ...overrides };
}

/** Resolves to the bytes of a backup. */
export async function createArchive(services, options = {}) {
  return services.fileStore.getContent(
    (await createBackup(services, buildBackupOptions(options))).uri,
  );
}

export function restoreArchive(services, archive, options = {}) {
  return restoreBackup(
    services,
    services.fileStore.addTemporaryFile(archive, 'Sicherung (1)'),
    buildBackupOptions(options),
  );
}
