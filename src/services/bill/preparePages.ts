import pTimeout from 'p-timeout';

import { findBillPage } from '@/database/billPageRepository';
import { addUnreferencedPaths } from '@/database/unreferencedPathRepository';
import type { BillPage, PictureEdit } from '@/interfaces/bill';
import type { PreparedPicture } from '@/interfaces/capture';
import type { System } from '@/interfaces/system';
import { checkStoredFile, deleteUnreferencedFiles, storeFiles } from '@/services/files/storedFiles';
import type { ServiceContext } from '@/services/serviceContext';
import { withReceiptLock } from '@/services/withReceiptLock';
import { getReceiptDirectory } from '@/utils/receiptPaths';

import { updatePage } from './pages';

/** A stalled conversion must not block later pages and the check forever. */
const CONVERSION_TIMEOUT_MS = 60_000;

export function buildPagePath(system: System, receiptId: string, extension: string): string {
  return `${getReceiptDirectory(receiptId)}/bill-${system.createUuid()}.${extension}`;
}

const changePage = withReceiptLock(
  ({ database }, pageId: string, changes: Partial<BillPage>): Promise<void> =>
    database.write((sql) => updatePage(sql, pageId, changes)),
);

const replacePicture = withReceiptLock(
  async (context, page: BillPage, picture: PreparedPicture): Promise<void> => {
    const path = buildPagePath(context.system, page.receiptId, picture.extension);
    await storeFiles(context, [{ temporaryUri: picture.uri, path }], async (sql, [file]) => {
      await updatePage(sql, page.id, { path, size: file?.size, state: 'ready', pendingEdit: null });
      await addUnreferencedPaths(sql, [page.path]);
    });
    await deleteUnreferencedFiles(context);
  },
);

/**
 * Applies `edit`, or else the page's pending edit. The conversion runs without the receipt lock, so
 * that it never delays an autosave. Resolves to `false` if the picture cannot be decoded.
 */
async function convertPicture(
  context: ServiceContext,
  pageId: string,
  edit?: PictureEdit,
): Promise<boolean> {
  const page = await context.database.read((sql) => findBillPage(sql, pageId));
  const appliedEdit = edit ?? page?.pendingEdit;
  if (!page || !appliedEdit) return true;

  const { uri } = await checkStoredFile(context.fileStore, page);
  const picture = uri
    ? await pTimeout(context.imageProcessor.preparePicture(uri, appliedEdit), {
        milliseconds: CONVERSION_TIMEOUT_MS,
      })
    : null;
  if (picture) await replacePicture(context, page, picture);
  return picture !== null;
}

/** Prepares a stored original in the background. A failure becomes the state of the page. */
export function startPreparation(context: ServiceContext, pageId: string): void {
  async function preparePage(): Promise<void> {
    try {
      if (!(await convertPicture(context, pageId)))
        await changePage(context, pageId, { state: 'unreadable' });
    } catch (error) {
      await changePage(context, pageId, { state: 'failed' });
      throw error;
    }
  }

  context.billMutex.runExclusive(preparePage).catch(context.crashReporter.reportError);
}

export const retryPreparation = withReceiptLock(async (context, pageId: string): Promise<void> => {
  const page = await context.database.read((sql) => findBillPage(sql, pageId));
  if (!page?.pendingEdit) return;
  await context.database.write((sql) => updatePage(sql, pageId, { state: 'preparing' }));
  startPreparation(context, pageId);
});

/** Each page is resumed once, because its picture can be what ended the app. */
export async function resumePreparations(
  context: ServiceContext,
  pages: BillPage[],
): Promise<void> {
  for (const { id, interruptionCount } of pages) {
    const state = interruptionCount === 0 ? 'preparing' : 'failed';
    await changePage(context, id, { state, interruptionCount: interruptionCount + 1 });
    if (state === 'preparing') startPreparation(context, id);
  }
}

/** Edits apply in order, each to the result of the previous one. A failure changes nothing. */
export function editPicture(
  context: ServiceContext,
  pageId: string,
  edit: PictureEdit,
): Promise<void> {
  return context.billMutex.runExclusive(async () => {
    if (!(await convertPicture(context, pageId, edit)))
      throw new Error(`editPicture: decoding failed (pageId=${pageId})`);
  });
}
