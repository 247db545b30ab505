/** `unknown`: the system does not report whether the user finished or cancelled. */
export type DialogOutcome = 'done' | 'cancelled' | 'unknown';

export interface MailMessage {
  recipients: string[];
  subject: string;
  body: string;
  /** Each attachment gets the name of its file. */
  attachmentUris: string[];
}

export interface MailComposer {
  isAvailable(): Promise<boolean>;
  composeMail(message: MailMessage): Promise<DialogOutcome | 'noMailAccount'>;
}

export type SharedFileType = 'pdf' | 'zip' | 'tar';

export interface ShareSheet {
  shareFile(uri: string, type: SharedFileType): Promise<DialogOutcome>;
}

export interface Printer {
  printPdf(uri: string): Promise<DialogOutcome>;
}
