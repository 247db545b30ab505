/** `unknown`: the system does not report whether the user finished or cancelled. */
export type HandoverOutcome = 'done' | 'cancelled' | 'unknown';

export interface MailMessage {
  recipients: string[];
  subject: string;
  body: string;
  /** The attachment gets the name of this file. */
  attachmentUri: string;
}

export interface MailComposer {
  isAvailable(): Promise<boolean>;
  composeMail(message: MailMessage): Promise<HandoverOutcome | 'noMailAccount'>;
}

export interface ShareSheet {
  sharePdf(uri: string): Promise<HandoverOutcome>;
}

export interface Printer {
  printPdf(uri: string): Promise<HandoverOutcome>;
}
