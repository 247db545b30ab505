import type { Camera, ContactPicker, DatePicker, ImageProcessor, PhotoLibrary } from './capture';
import type { DropboxClient } from './dropbox';
import type { MailComposer, Printer, ShareSheet } from './handover';
import type { PdfRenderer, PdfView } from './pdf';
import type { FileStore, SqlConnection } from './storage';
import type { CrashReporter, NetworkMonitor, System } from './system';

/** All device and network I/O. An entry point passes an implementation to `App`. */
export interface Adapters {
  openSqlConnection: () => Promise<SqlConnection>;
  fileStore: FileStore;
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
