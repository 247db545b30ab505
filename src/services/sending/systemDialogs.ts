import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';

import { listUnconfirmedDispatches } from '@/database/dispatchRepository';
import type { DialogChannel, Dispatch } from '@/interfaces/dispatch';
import type { Revision } from '@/interfaces/revision';
import type { DialogOutcome } from '@/interfaces/systemDialogs';
import { checkPdf } from '@/services/files/storedFiles';
import { copyToTemporaryFile } from '@/services/files/temporaryFiles';
import type { ServiceContext } from '@/services/serviceContext';
import { getMonth } from '@/utils/calendarDate';

import {
  type DispatchResult,
  recordDispatchResult,
  runDispatchAttempt,
  startDispatches,
} from './dispatches';
import { buildMailMessage } from './mailMessages';
import { concatenatePdfs, makeNamesUnique, type OutgoingPdf, zipPdfs } from './outgoingFiles';

/** With the status `pending`, the user has to be asked for the outcome of `dispatches`. */
interface DialogResult extends DispatchResult {
  dispatches: Dispatch[];
}

const RESULT_BY_OUTCOME: Record<DialogOutcome | 'noMailAccount', DispatchResult> = {
  done: { status: 'done' },
  cancelled: { status: 'failed', error: 'cancelled' },
  noMailAccount: { status: 'failed', error: 'noMailAccount' },
  unknown: { status: 'pending' },
};

function buildCollectionName(revisions: Revision[]): string {
  const months = uniq(revisions.map(({ signedValues }) => getMonth(signedValues.mealDate)));
  return ['Bewirtungsbelege', ...months].join('_');
}

async function openDialog(
  { database, fileStore, mailComposer, printer, shareSheet }: ServiceContext,
  channel: DialogChannel,
  revisions: Revision[],
  pdfs: OutgoingPdf[],
): Promise<DialogOutcome | 'noMailAccount'> {
  const copyPdf = ({ uri, fileName }: OutgoingPdf): Promise<string> =>
    copyToTemporaryFile(fileStore, uri, fileName);
  const onlyPdf = pdfs.length === 1 ? pdfs[0] : undefined;
  const name = buildCollectionName(revisions);

  switch (channel) {
    case 'email':
      return mailComposer.composeMail({
        ...(await database.read((sql) => buildMailMessage(sql, revisions))),
        attachmentUris: await Promise.all(pdfs.map(copyPdf)),
      });
    case 'print':
      return printer.printPdf(
        await (onlyPdf ? copyPdf(onlyPdf) : concatenatePdfs(fileStore, pdfs, `${name}.pdf`)),
      );
    case 'share':
      return onlyPdf
        ? shareSheet.shareFile(await copyPdf(onlyPdf), 'pdf')
        : shareSheet.shareFile(await zipPdfs(fileStore, pdfs, `${name}.zip`), 'zip');
  }
}

async function attemptDialog(
  context: ServiceContext,
  channel: DialogChannel,
  revisions: Revision[],
): Promise<DispatchResult> {
  const pdfs: OutgoingPdf[] = [];
  for (const revision of revisions) {
    const { uri, fault } = await checkPdf(context.fileStore, revision);
    if (fault) return { status: 'failed', error: fault };
    pdfs.push({ uri, fileName: revision.fileName });
  }
  return RESULT_BY_OUTCOME[await openDialog(context, channel, revisions, makeNamesUnique(pdfs))];
}

/**
 * Passes the PDFs to one mail composer, print dialog or share sheet. The dispatches are stored
 * first, so that the user can still confirm them if the system ends the app meanwhile.
 */
export async function sendThroughDialog(
  context: ServiceContext,
  channel: DialogChannel,
  revisions: Revision[],
): Promise<DialogResult> {
  if (channel === 'email' && !(await context.mailComposer.isAvailable())) {
    return { ...RESULT_BY_OUTCOME.noMailAccount, dispatches: [] };
  }
  const dispatches = await startDispatches(context, channel, revisions);
  const result = await runDispatchAttempt(context, dispatches, () =>
    attemptDialog(context, channel, revisions),
  );
  return { ...result, dispatches };
}

/** Records the user's answer for a dialog whose outcome the system did not report. */
export function confirmOutcome(
  context: ServiceContext,
  dispatches: Dispatch[],
  wasSent: boolean,
): Promise<void> {
  return recordDispatchResult(
    context,
    dispatches,
    RESULT_BY_OUTCOME[wasSent ? 'done' : 'cancelled'],
  );
}

/** Resolves to the dispatches of each dialog that awaits the user's answer, newest first. */
export async function listUnconfirmedDialogs({ database }: ServiceContext): Promise<Dispatch[][]> {
  return Object.values(groupBy(await database.read(listUnconfirmedDispatches), 'batchId'));
}
