import { MAX_BILL_PAGE_COUNT } from '@/constants/limits';
import { findBillPage, listBillPages, saveBillPage } from '@/database/billPageRepository';
import type { BillPage, CheckedBillPage } from '@/interfaces/bill';
import type { FileStore, SqlConnection } from '@/interfaces/storage';
import { buildSlug } from '@/pdf/buildPdfFileName';
import { checkStoredFile } from '@/services/files/storedFiles';
import { copyToTemporaryFile } from '@/services/files/temporaryFiles';
import { updateDraft } from '@/services/receipts/updateReceipt';
import type { ServiceContext } from '@/services/serviceContext';
import { withReceiptLock } from '@/services/withReceiptLock';

async function checkPage(fileStore: FileStore, page: BillPage): Promise<CheckedBillPage> {
  if (page.state === 'preparing') return { ...page, uri: null };
  const { uri, fault } = await checkStoredFile(fileStore, page);
  return { ...page, state: fault ?? page.state, uri: page.state === 'ready' ? uri : null };
}

export function listCheckedPages(
  { database, fileStore }: ServiceContext,
  receiptId: string,
): Promise<CheckedBillPage[]> {
  // Within one read, so that no commit replaces a file between the query and its check.
  return database.read(async (sql) =>
    Promise.all((await listBillPages(sql, receiptId)).map((page) => checkPage(fileStore, page))),
  );
}

/** Resolves once no page is being checked, prepared or edited. */
export async function waitForPages({ billMutex, receiptMutex }: ServiceContext): Promise<void> {
  // The holder of the receipt lock can be about to start a preparation.
  await receiptMutex.waitForUnlock();
  await billMutex.waitForUnlock();
}

/** Rejects if the page's receipt is signed. Does nothing if the page was deleted. */
export async function updatePage(
  sql: SqlConnection,
  pageId: string,
  changes: Partial<BillPage>,
): Promise<void> {
  const page = await findBillPage(sql, pageId);
  if (!page) return;
  await saveBillPage(sql, { ...page, ...changes });
  await updateDraft(sql, page.receiptId);
}

type PageKey = Pick<BillPage, 'id' | 'receiptId'>;

/** Swaps the page with its predecessor (`offset` -1) or its successor (1). */
export const movePage = withReceiptLock(
  ({ database }, { id, receiptId }: PageKey, offset: -1 | 1): Promise<void> =>
    database.write(async (sql) => {
      const pages = await listBillPages(sql, receiptId);
      const index = pages.findIndex((page) => page.id === id);
      const [page, neighbour] = [pages[index], pages[index + offset]];
      if (!page || !neighbour) return;
      await updatePage(sql, page.id, { position: neighbour.position });
      await updatePage(sql, neighbour.id, { position: page.position });
    }),
);

export const removePage = withReceiptLock(({ database }, { id }: PageKey): Promise<void> =>
  database.write((sql) => updatePage(sql, id, { removedAt: new Date().toISOString() })),
);

export const undoPageRemoval = withReceiptLock(
  ({ database }, { id, receiptId }: PageKey): Promise<'tooManyPages' | null> =>
    database.write(async (sql) => {
      if ((await listBillPages(sql, receiptId)).length >= MAX_BILL_PAGE_COUNT)
        return 'tooManyPages';
      await updatePage(sql, id, { removedAt: null });
      return null;
    }),
);

/** Shares the original of a PDF bill. That is not a dispatch of the receipt. */
export async function sharePdfPage(
  { fileStore, shareSheet }: ServiceContext,
  { uri, originalName }: CheckedBillPage,
): Promise<void> {
  if (!uri) return;
  const stem = buildSlug((originalName ?? '').replace(/\.pdf$/i, ''));
  await shareSheet.shareFile(await copyToTemporaryFile(fileStore, uri, `${stem}.pdf`), 'pdf');
}
