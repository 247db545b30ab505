import compact from 'lodash/compact';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import { MAX_MAIL_ATTACHMENT_BYTES, MAX_MAIL_ATTACHMENT_COUNT } from '@/constants/limits';
import { listDispatches } from '@/database/dispatchRepository';
import { listRevisions } from '@/database/revisionRepository';
import { getSettings } from '@/database/settingsRepository';
import type { Revision, StoredRevision } from '@/interfaces/revision';
import type { SqlConnection } from '@/interfaces/storage';
import type { MailMessage } from '@/interfaces/systemDialogs';
import { formatDocumentDate } from '@/utils/dateFormat';
import { formatCents } from '@/utils/money';
import { getReference } from '@/utils/receiptReference';
import { isSent } from '@/utils/receiptStatus';

type MailText = Pick<MailMessage, 'subject' | 'body'>;

interface MailItem extends Revision {
  /** The latest earlier revision that was sent. */
  replacedRevision: StoredRevision | undefined;
}

/** Keeps the order. A PDF that exceeds the size limit by itself gets a mail of its own. */
export function splitIntoMails(revisions: Revision[]): Revision[][] {
  const mails: Revision[][] = [];
  for (const revision of revisions) {
    const lastMail = mails.at(-1);
    const fitsLastMail =
      lastMail &&
      lastMail.length < MAX_MAIL_ATTACHMENT_COUNT &&
      sumBy([...lastMail, revision], ({ pdfSize }) => pdfSize ?? 0) <= MAX_MAIL_ATTACHMENT_BYTES;
    if (fitsLastMail) lastMail.push(revision);
    else mails.push([revision]);
  }
  return mails;
}

function describeCorrection({ revisionNumber, replacedRevision }: MailItem): string | null {
  if (!replacedRevision) return null;
  const { signedAt } = replacedRevision;
  const date = signedAt ? ` vom ${formatDocumentDate(signedAt)}` : '';
  return `Korrektur: Fassung ${revisionNumber} ersetzt Fassung ${replacedRevision.revisionNumber}${date}.`;
}

function describeAmounts(items: MailItem[]): string {
  const totalCents = sumBy(items, ({ signedValues }) => signedValues.totalCents);
  const tipCents = sumBy(items, ({ signedValues }) => signedValues.tipCents);
  const [total, tip, paid] = [totalCents, tipCents, totalCents + tipCents].map((cents) =>
    formatCents(cents, 'de'),
  );
  return `${total} + ${tip} Trinkgeld = ${paid}`;
}

function buildSingleText(item: MailItem): MailText {
  const { mealDate, placeName } = item.signedValues;
  const date = formatDocumentDate(mealDate);
  const suffix = item.replacedRevision ? ` (Korrektur, Fassung ${item.revisionNumber})` : '';
  return {
    subject: `Bewirtungsbeleg ${date} ${placeName}${suffix}`,
    body: compact([
      `anbei erhalten Sie den Bewirtungsbeleg vom ${date} (${placeName}).`,
      describeCorrection(item),
      `Beleg ${getReference(item.receiptId)}: ${describeAmounts([item])}`,
    ]).join('\n\n'),
  };
}

function describeItem(item: MailItem): string {
  const { mealDate, placeName } = item.signedValues;
  const title = `${formatDocumentDate(mealDate)} ${placeName} (Beleg ${getReference(item.receiptId)})`;
  return compact([title, describeAmounts([item]), describeCorrection(item)]).join('\n');
}

function buildListText(items: MailItem[]): MailText {
  const dates = items.map(({ signedValues }) => signedValues.mealDate).sort();
  // The period, and not the month, so that the mails of one month have different subjects.
  const period = uniq(compact([dates[0], dates.at(-1)]))
    .map(formatDocumentDate)
    .join(' bis ');
  const suffix = items.some(({ replacedRevision }) => replacedRevision) ? ' (mit Korrektur)' : '';
  return {
    subject: `Bewirtungsbelege ${period}${suffix}`,
    body: [
      `anbei erhalten Sie ${items.length} Bewirtungsbelege:`,
      ...items.map(describeItem),
      `Summe: ${describeAmounts(items)}`,
    ].join('\n\n'),
  };
}

/** The message is always German, like the PDF. */
export async function buildMailMessage(
  sql: SqlConnection,
  revisions: Revision[],
): Promise<Omit<MailMessage, 'attachmentUris'>> {
  const receiptIds = revisions.map(({ receiptId }) => receiptId);
  const dispatches = await listDispatches(sql, receiptIds);
  const sentRevisions = (await listRevisions(sql, receiptIds)).filter(({ id }) =>
    isSent(id, dispatches),
  );
  const items = revisions.map((revision) => ({
    ...revision,
    replacedRevision: sentRevisions.find(
      ({ receiptId, revisionNumber }) =>
        receiptId === revision.receiptId && revisionNumber < revision.revisionNumber,
    ),
  }));

  const [firstItem] = items;
  if (!firstItem) throw new Error('buildMailMessage: expected at least one revision');
  const { subject, body } = items.length === 1 ? buildSingleText(firstItem) : buildListText(items);
  return {
    recipients: compact([(await getSettings(sql)).defaultEmail]),
    subject,
    body: `Guten Tag,\n\n${body}\n\nMit freundlichen Grüßen\n${firstItem.signedValues.hostName}`,
  };
}
