import compact from 'lodash/compact';
import omit from 'lodash/omit';
import uniq from 'lodash/uniq';

import { MAX_BILL_PAGE_COUNT, MAX_BILL_PDF_BYTES } from '@/constants/limits';
import { getNextPosition, listBillPages, saveBillPage } from '@/database/billPageRepository';
import { getSettings } from '@/database/settingsRepository';
import type { BillPage, PageRefusal } from '@/interfaces/bill';
import type { LibraryPicture, Photo, PickedFile } from '@/interfaces/capture';
import type { FileStore } from '@/interfaces/storage';
import { findPdfRefusal } from '@/pdf/findPdfRefusal';
import { storeFiles } from '@/services/files/storedFiles';
import { getFileSize } from '@/services/files/temporaryFiles';
import { updateDraft } from '@/services/receipts/updateReceipt';
import type { ServiceContext } from '@/services/serviceContext';
import { changeSettings } from '@/services/settings';
import { withReceiptLock } from '@/services/withReceiptLock';
import { isJpeg, isTruncatedJpeg } from '@/utils/jpeg';
import { NO_EDIT } from '@/utils/pictureEdit';
import { cleanText } from '@/utils/text';

import { buildPagePath, startPreparation } from './preparePages';

interface NewPage extends Partial<Pick<BillPage, 'pendingEdit' | 'originalName' | 'takenOn'>> {
  kind: BillPage['kind'];
  temporaryUri: string;
  extension: string;
}

async function countFreePages({ database }: ServiceContext, receiptId: string): Promise<number> {
  return MAX_BILL_PAGE_COUNT - (await database.read((sql) => listBillPages(sql, receiptId))).length;
}

/** Stores the originals at once, so that they survive the end of the app, and then prepares them. */
const appendBillPages = withReceiptLock(
  async (context, receiptId: string, newPages: NewPage[]): Promise<PageRefusal[]> => {
    const { system } = context;
    const files = newPages
      .slice(0, await countFreePages(context, receiptId))
      .map(({ extension, ...page }) => ({
        ...page,
        id: system.createUuid(),
        path: buildPagePath(system, receiptId, extension),
      }));

    await storeFiles(context, files, async (sql, storedFiles) => {
      for (const file of storedFiles) {
        await saveBillPage(sql, {
          receiptId,
          position: await getNextPosition(sql, receiptId),
          state: file.pendingEdit ? 'preparing' : 'ready',
          pendingEdit: null,
          interruptionCount: 0,
          originalName: null,
          takenOn: null,
          removedAt: null,
          ...omit(file, 'temporaryUri'),
        });
      }
      await updateDraft(sql, receiptId);
    });

    for (const { id, pendingEdit } of files) if (pendingEdit) startPreparation(context, id);
    return files.length < newPages.length ? ['tooManyPages'] : [];
  },
);

export function addPhoto(
  context: ServiceContext,
  receiptId: string,
  { uri, edit }: Photo,
): Promise<PageRefusal[]> {
  return appendBillPages(context, receiptId, [
    { kind: 'picture', temporaryUri: uri, extension: 'jpg', pendingEdit: edit },
  ]);
}

async function inspectPicture(
  fileStore: FileStore,
  { uri, isPicture, takenOn }: LibraryPicture,
): Promise<NewPage | PageRefusal> {
  if (!isPicture) return 'notPicture';
  const bytes = await fileStore.readBytes(uri);
  if (isTruncatedJpeg(bytes)) return 'pictureDamaged';
  return {
    kind: 'picture',
    temporaryUri: uri,
    extension: isJpeg(bytes) ? 'jpg' : 'img',
    pendingEdit: NO_EDIT,
    takenOn,
  };
}

async function inspectPdf(
  fileStore: FileStore,
  { uri, name }: PickedFile,
): Promise<NewPage | PageRefusal> {
  if ((await getFileSize(fileStore, uri)) > MAX_BILL_PDF_BYTES) return 'pdfTooLarge';
  const refusal = await findPdfRefusal(await fileStore.readBytes(uri));
  return (
    refusal ?? { kind: 'pdf', temporaryUri: uri, extension: 'pdf', originalName: cleanText(name) }
  );
}

/** Adds the usable files, and resolves to the reasons for refusing the others. */
function addFiles<FileType>(
  context: ServiceContext,
  receiptId: string,
  files: FileType[],
  inspectFile: (fileStore: FileStore, file: FileType) => Promise<NewPage | PageRefusal>,
): Promise<PageRefusal[]> {
  return context.billMutex.runExclusive(async () => {
    const newPages: NewPage[] = [];
    const refusals: PageRefusal[] = [];
    for (const file of files) {
      const result = await inspectFile(context.fileStore, file);
      if (typeof result === 'string') refusals.push(result);
      else newPages.push(result);
    }
    if (newPages.length > 0)
      refusals.push(...(await appendBillPages(context, receiptId, newPages)));
    return uniq(refusals);
  });
}

/** Resolves to `null` on cancel. */
export async function addLibraryPictures(
  context: ServiceContext,
  receiptId: string,
): Promise<PageRefusal[] | null> {
  await changeSettings(context, { pendingPhotoReceiptId: receiptId });
  const pictures = await context.photoLibrary.pickPictures(
    await countFreePages(context, receiptId),
  );
  return pictures.length > 0 ? addFiles(context, receiptId, pictures, inspectPicture) : null;
}

export async function addPdf(context: ServiceContext, receiptId: string): Promise<PageRefusal[]> {
  const file = await context.filePicker.pickFile('application/pdf');
  return addFiles(context, receiptId, compact([file]), inspectPdf);
}

/** Adds the pictures that the user picked after Android had destroyed the app. */
export async function recoverPickedPictures(context: ServiceContext): Promise<void> {
  const pictures = await context.photoLibrary.getPendingPictures();
  if (pictures.length === 0) return;
  const { pendingPhotoReceiptId } = await context.database.read(getSettings);
  if (pendingPhotoReceiptId)
    await addFiles(context, pendingPhotoReceiptId, pictures, inspectPicture);
}
