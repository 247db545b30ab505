import { getReceipt } from '@/database/receiptRepository';
import { getSettings } from '@/database/settingsRepository';
import type { HandoverOutcome, MailMessage } from '@/interfaces/handover';
import type { HandoverChannel } from '@/interfaces/models';
import type { ServiceContext } from '@/services/serviceContext';
import { formatDate } from '@/utils/dateFormat';

import {
  type DispatchRequest,
  type DispatchResult,
  findPdfFile,
  recordDispatchResult,
  runDispatchAttempt,
  startDispatch,
} from './dispatches';

export type HandoverRequest = DispatchRequest<HandoverChannel>;

/** What the user has to be asked after a handover. */
export type HandoverPrompt =
  | { type: 'noMailAccount' }
  | { type: 'confirmOutcome'; dispatchId: string; channel: HandoverChannel };

const RESULT_BY_OUTCOME: Record<HandoverOutcome | 'noMailAccount', DispatchResult> = {
  done: { status: 'done' },
  cancelled: { status: 'failed', error: 'cancelled' },
  noMailAccount: { status: 'failed', error: 'noMailAccount' },
  unknown: { status: 'pending' },
};

/** The message is always German, like the PDF. */
async function buildMailMessage(
  { database }: ServiceContext,
  receiptId: string,
  attachmentUri: string,
): Promise<MailMessage> {
  const { defaultEmail } = await database.read(getSettings);
  const receipt = await database.read((sql) => getReceipt(sql, receiptId));
  const date = formatDate(receipt.mealDate, 'numericDate', 'de');
  return {
    recipients: defaultEmail ? [defaultEmail] : [],
    subject: `Bewirtungsbeleg ${date} ${receipt.placeName}`,
    body: [
      'Guten Tag,',
      `anbei erhalten Sie den Bewirtungsbeleg vom ${date} (${receipt.placeName}).`,
      `Mit freundlichen Grüßen\n${receipt.hostName}`,
    ].join('\n\n'),
    attachmentUri,
  };
}

async function openSystemDialog(
  context: ServiceContext,
  { receiptId, channel }: HandoverRequest,
  pdfUri: string,
): Promise<HandoverOutcome | 'noMailAccount'> {
  switch (channel) {
    case 'email':
      return context.mailComposer.composeMail(await buildMailMessage(context, receiptId, pdfUri));
    case 'print':
      return context.printer.printPdf(pdfUri);
    case 'share':
      return context.shareSheet.sharePdf(pdfUri);
  }
}

/**
 * Hands the PDF to the mail composer, the print dialog or the share sheet. The dispatch is stored
 * first, so that the user can still confirm it if the system ends the app meanwhile.
 */
export async function handOverPdf(
  context: ServiceContext,
  request: HandoverRequest,
): Promise<HandoverPrompt | null> {
  const { receiptId, channel } = request;
  if (channel === 'email' && !(await context.mailComposer.isAvailable())) {
    return { type: 'noMailAccount' };
  }

  const dispatch = await startDispatch(context, request);
  const { status, error } = await runDispatchAttempt(context, dispatch, async () => {
    const pdfFile = await findPdfFile(context, receiptId);
    if (!pdfFile) return { status: 'failed', error: 'fileMissing' };
    return RESULT_BY_OUTCOME[await openSystemDialog(context, request, pdfFile.uri)];
  });

  if (error === 'noMailAccount') return { type: 'noMailAccount' };
  return status === 'pending' ? { type: 'confirmOutcome', dispatchId: dispatch.id, channel } : null;
}

/** Records the user's answer for a handover whose outcome the system did not report. */
export function confirmHandover(
  context: ServiceContext,
  dispatchId: string,
  outcome: 'done' | 'cancelled',
): Promise<void> {
  return recordDispatchResult(context, dispatchId, RESULT_BY_OUTCOME[outcome]);
}
