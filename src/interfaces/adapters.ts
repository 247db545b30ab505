import type {
  Camera,
  ContactPicker,
  DatePicker,
  FilePicker,
  ImageProcessor,
  PhotoLibrary,
} from './capture';
import type { DropboxClient } from './dropbox';
import type { PdfRenderer, PdfView } from './pdf';
import type { FileStore, SqlConnection, SqlSnapshots } from './storage';
import type { CrashReporter, NetworkMonitor, System } from './system';
import type { MailComposer, Printer, ShareSheet } from './systemDialogs';

/** All device and network I/O. An entry point passes an implementation to `App`. */
export interface Adapters {
  openSqlConnection: () => Promise<SqlConnection>;
  sqlSnapshots: SqlSnapshots;
  fileStore: FileStore;
  filePicker: FilePicker;
  camera: Camera;
  photoLibrary: PhotoLibrary;
  imageProcessor: ImageProcessor;
  contactPicker: ContactPicker;
  datePicker: DatePicker;
  pdfRenderer: PdfRenderer;
  PdfView: PdfView;
  mailComposer: MailComposer;
  shareSheet: ShareSheet;
  printer: Printer;
  /** `null` in a build without a Dropbox app key. */
  dropbox: DropboxClient | null;
  networkMonitor: NetworkMonitor;
  crashReporter: CrashReporter;
  system: System;
}
