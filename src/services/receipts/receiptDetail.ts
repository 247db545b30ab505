import { isRevisionBackedUp } from '@/database/backup/backedUpRevisionRepository';
import { listDispatches } from '@/database/dispatchRepository';
import { findReceipt } from '@/database/receiptRepository';
import { findRevision, listRevisions } from '@/database/revisionRepository';
import type { Dispatch } from '@/interfaces/dispatch';
import type { Receipt } from '@/interfaces/models';
import type { Revision, StoredRevision } from '@/interfaces/revision';
import type { FileStore } from '@/interfaces/storage';
import { type CheckedFile, checkPdf } from '@/services/files/storedFiles';
import type { ServiceContext } from '@/services/serviceContext';

export interface CheckedRevision extends Revision {
  pdfFile: CheckedFile;
}

export interface ReceiptDetail {
  receipt: Receipt;
  /** `null` while the receipt is editable. */
  currentRevision: CheckedRevision | null;
  /** All revisions, the latest first. */
  revisions: StoredRevision[];
  dispatches: Dispatch[];
  /** Whether a backup holds the latest revision. */
  isBackedUp: boolean;
}

/** Resolves to `null` for a revision that has no PDF. */
export async function checkRevision(
  fileStore: FileStore,
  revision?: StoredRevision | null,
): Promise<CheckedRevision | null> {
  return revision?.signedValues
    ? { ...revision, pdfFile: await checkPdf(fileStore, revision) }
    : null;
}

export async function findCheckedRevision(
  { database, fileStore }: ServiceContext,
  revisionId: string,
): Promise<CheckedRevision | null> {
  return checkRevision(fileStore, await database.read((sql) => findRevision(sql, revisionId)));
}

/** Resolves to `null` if the receipt was deleted. */
export function findReceiptDetail(
  { database, fileStore }: ServiceContext,
  receiptId: string,
): Promise<ReceiptDetail | null> {
  return database.read(async (sql) => {
    const receipt = await findReceipt(sql, receiptId);
    if (!receipt) return null;
    const revisions = await listRevisions(sql, [receiptId]);
    const [latestRevision] = revisions;
    return {
      receipt,
      currentRevision: await checkRevision(
        fileStore,
        revisions.find(({ id }) => id === receipt.currentRevisionId),
      ),
      revisions,
      dispatches: await listDispatches(sql, [receiptId]),
      isBackedUp:
        latestRevision !== undefined && (await isRevisionBackedUp(sql, latestRevision.id)),
    };
  });
}
