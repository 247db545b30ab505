import { env } from '@/config/env';
import type { Adapters } from '@/interfaces/adapters';

import { camera } from './camera';
import { contactPicker } from './contactPicker';
import { startCrashReporter } from './crashReporter';
import { datePicker } from './datePicker';
import { PRODUCTION_API_CONFIG } from './dropbox/api';
import { createDropboxClient } from './dropbox/dropboxClient';
import { filePicker } from './filePicker';
import { fileStore } from './fileStore';
import { imageProcessor } from './imageProcessor';
import { mailComposer } from './mailComposer';
import { createNetworkMonitor } from './networkMonitor';
import { pdfRenderer } from './pdfRenderer';
import { PdfView } from './PdfView';
import { photoLibrary } from './photoLibrary';
import { printer } from './printer';
import { shareSheet } from './shareSheet';
import { openSqlConnection, sqlSnapshots } from './sqlite';
import { createSystem } from './system';

export function createDeviceAdapters(): Adapters {
  // The order matters: see createNetworkMonitor.
  const networkMonitor = createNetworkMonitor();
  const crashReporter = startCrashReporter(env.bugsnagApiKey);
  const { dropboxAppKey } = env;

  return {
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
    dropbox: dropboxAppKey ? createDropboxClient(dropboxAppKey, PRODUCTION_API_CONFIG) : null,
    networkMonitor,
    crashReporter,
    system: createSystem(),
  };
}
