import pick from 'lodash/pick';

import { MAX_FOREIGN_AMOUNT_CENTS } from '@/constants/limits';
import { deleteRemovedPages } from '@/database/billPageRepository';
import { getReceipt } from '@/database/receiptRepository';
import { insertRevision, listFileNames, listRevisions } from '@/database/revisionRepository';
import type { CheckedBillPage } from '@/interfaces/bill';
import type { Receipt } from '@/interfaces/models';
import type { SignedValues } from '@/interfaces/revision';
import type { SqlConnection } from '@/interfaces/storage';
import { assemblePdf, type Attachment } from '@/pdf/assemblePdf';
import { buildFormHtml, type FormContent } from '@/pdf/buildFormHtml';
import { buildFileNamePrefix, buildPdfFileName } from '@/pdf/buildPdfFileName';
import { listFailingFields } from '@/schemas/receiptSchema';
import { listCheckedPages } from '@/services/bill/pages';
import { saveReusableValues } from '@/services/favourites/reusableValues';
import { deleteUnreferencedFiles, storeFiles } from '@/services/files/storedFiles';
import { writeTemporaryBytes } from '@/services/files/temporaryFiles';
import type { ServiceContext } from '@/services/serviceContext';
import { withReceiptLock } from '@/services/withReceiptLock';
import { toLocalTimestamp } from '@/utils/calendarDate';
import { parseAmount } from '@/utils/money';
import { getReceiptDirectory } from '@/utils/receiptPaths';
import { isEditable } from '@/utils/receiptStatus';

import { updateDraft } from './updateReceipt';

export interface Signature {
  signatureSvg: string;
  signingCity: string;
}

/** `pageNumber` counts the bill's attachments from 1. */
export interface SigningProgress {
  pageNumber: number;
  pageCount: number;
}

type ProgressListener = (progress: SigningProgress) => void;

function buildSignedValues(
  receipt: Receipt,
  pages: CheckedBillPage[],
  signingCity: string,
): SignedValues {
  const foreignCents = parseAmount(receipt.foreignAmountText, MAX_FOREIGN_AMOUNT_CENTS).cents;
  return {
    ...pick(
      receipt,
      'mealDate',
      'placeName',
      'placeAddress',
      'occasion',
      'hostName',
      'hostCompany',
      'guests',
    ),
    totalCents: receipt.totalCents ?? 0,
    tipCents: receipt.tipCents ?? 0,
    foreignAmount: foreignCents ? { cents: foreignCents, currency: receipt.foreignCurrency } : null,
    signingCity,
    billPaths: pages.map(({ path }) => path),
  };
}

async function createPdf(
  { fileStore, pdfRenderer }: ServiceContext,
  content: FormContent,
  pages: CheckedBillPage[],
  onProgress?: ProgressListener,
): ReturnType<typeof assemblePdf> {
  const formUri = await pdfRenderer.renderPdf(
    buildFormHtml(content, pdfRenderer.usesCssPageMargins),
  );
  const attachments = pages.map(({ kind, uri }, index): Attachment => ({
    kind,
    readBytes() {
      if (!uri) throw new Error(`createPdf: the page at index=${index} is not ready`);
      onProgress?.({ pageNumber: index + 1, pageCount: pages.length });
      return fileStore.readBytes(uri);
    },
  }));
  return assemblePdf(await fileStore.readBytes(formUri), attachments, content);
}

async function chooseFileName(sql: SqlConnection, content: FormContent): Promise<string> {
  const prefix = buildFileNamePrefix(content.signedValues);
  return buildPdfFileName(prefix, content, await listFileNames(sql, prefix));
}

/**
 * Stores the next revision with its PDF. Does nothing if the receipt is signed already. It holds the
 * lock while it renders, so that the receipt cannot differ from its PDF.
 */
export const signReceipt = withReceiptLock(
  async (
    context,
    receiptId: string,
    { signatureSvg, signingCity }: Signature,
    onProgress?: ProgressListener,
  ): Promise<'signed' | 'incomplete'> => {
    const { database, fileStore, system } = context;
    const receipt = await database.read((sql) => getReceipt(sql, receiptId));
    if (!isEditable(receipt.status)) return 'signed';
    const pages = await listCheckedPages(context, receiptId);
    if (
      listFailingFields(
        receipt,
        pages.map(({ state }) => state),
      ).length > 0
    )
      return 'incomplete';

    const facts = {
      receiptId,
      revisionNumber: receipt.revisionNumber + 1,
      signedAt: toLocalTimestamp(new Date()),
      signedValues: buildSignedValues(receipt, pages, signingCity),
    };
    const [previousRevision] = await database.read((sql) => listRevisions(sql, [receiptId]));
    const content = {
      ...facts,
      signatureSvg,
      previousRevision,
      createdAtLocal: receipt.createdAtLocal,
    };
    const { bytes, pageCount } = await createPdf(context, content, pages, onProgress);

    const id = system.createUuid();
    const fileName = await database.read((sql) => chooseFileName(sql, content));
    const pdfUri = `${getReceiptDirectory(receiptId)}/${id}/${fileName}`;
    const temporaryUri = await writeTemporaryBytes(fileStore, null, bytes);
    await storeFiles(context, [{ temporaryUri, path: pdfUri }], async (sql) => {
      await insertRevision(
        sql,
        { ...facts, id, pdfUri, fileName, pageCount, pdfSize: bytes.length },
        signatureSvg,
      );
      await updateDraft(sql, receiptId, {
        currentRevisionId: id,
        revisionNumber: facts.revisionNumber,
      });
      await saveReusableValues(sql, system, receiptId);
      await deleteRemovedPages(sql);
    });
    await deleteUnreferencedFiles(context);
    return 'signed';
  },
);
