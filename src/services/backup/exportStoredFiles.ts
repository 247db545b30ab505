import type { Adapters } from '@/interfaces/adapters';
import { getToday } from '@/utils/calendarDate';
import { RECEIPTS_DIRECTORY, toOverflowPath, toRecordedPath } from '@/utils/receiptPaths';

import { writeTar } from './writeTar';

/** expo-sqlite's directory in the document directory. */
const DATABASE_DIRECTORY = 'SQLite';

/** Shares all stored files as they are. It is for a database that cannot be opened. */
export async function exportStoredFiles(adapters: Adapters): Promise<void> {
  const { fileStore, shareSheet } = adapters;
  await fileStore.deleteTemporaryFiles();

  const uri = await writeTar(
    adapters,
    `Tischbeleg_Export_${getToday()}.tar`,
    async ({ addFile }) => {
      for (const directory of [
        RECEIPTS_DIRECTORY,
        toOverflowPath(RECEIPTS_DIRECTORY),
        DATABASE_DIRECTORY,
      ]) {
        for (const path of await fileStore.listFiles(directory)) {
          const file = await fileStore.findFile(path);
          if (file) await addFile(toRecordedPath(path), file.uri);
        }
      }
    },
  );
  await shareSheet.shareFile(uri, 'tar');
}
