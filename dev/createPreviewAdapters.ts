import { filePicker } from '@/adapters/filePicker';
import { imageProcessor } from '@/adapters/imageProcessor';
import { createNetworkMonitor } from '@/adapters/networkMonitor';
import { photoLibrary } from '@/adapters/photoLibrary';
import { openSqlConnection } from '@/adapters/sqlite';
import type { Adapters } from '@/interfaces/adapters';

import { getOption } from './options';
import { seedDatabase } from './seed/seedDatabase';
import { camera } from './standIns/camera';
import { datePicker } from './standIns/datePicker';
import { dropbox } from './standIns/dropbox';
import { fileStore } from './standIns/fileStore';
import { pdfRenderer, PdfView } from './standIns/pdf';
import { sqlSnapshots } from './standIns/sqlSnapshots';
import { createPreviewSystem } from './standIns/system';
import { contactPicker, mailComposer, printer, shareSheet } from './standIns/systemDialogs';

export function createPreviewAdapters(): Adapters {
  const adapters: Adapters = {
    openSqlConnection,
    sqlSnapshots,
    fileStore,
    filePicker,
    camera,
    photoLibrary,
    imageProcessor,
    contactPicker,
    datePicker,
    pdfRenderer,
    PdfView,
    mailComposer,
    shareSheet,
    printer,
    dropbox: getOption('dropbox') === 'unavailable' ? null : dropbox,
    networkMonitor: createNetworkMonitor(),
    crashReporter: { reportError: (error, context) => console.warn('Reported:', error, context) },
    system: createPreviewSystem(),
  };
  const seedName = getOption('seed');
  return seedName
    ? { ...adapters, openSqlConnection: () => seedDatabase(adapters, seedName) }
    : adapters;
}
