import type { UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import { getReceipt } from '@/database/receiptRepository';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import type { Receipt } from '@/interfaces/models';
import {
  type CheckedRevision,
  findCheckedRevision,
  findReceiptDetail,
  type ReceiptDetail,
} from '@/services/receipts/receiptDetail';
import { getSigningPreview, type SigningPreview } from '@/services/receipts/signingPreview';

/** Reads the receipt once for each mount. From then on, the editor's form has the values. */
export function useInitialReceipt(receiptId: string): UseQueryResult<Receipt> {
  return useServiceQuery(
    ['initialReceipt', useId()],
    ({ database }) => database.read((sql) => getReceipt(sql, receiptId)),
    { staleTime: 'static' },
  );
}

export function useSigningPreview(receiptId: string): UseQueryResult<SigningPreview> {
  return useServiceQuery(
    ['signingPreview', useId()],
    (services) => getSigningPreview(services, receiptId),
    { staleTime: 'static' },
  );
}

/** Not shared between screens, so that the detail screen never starts with the editor's result. */
export function useReceiptDetail(receiptId: string): UseQueryResult<ReceiptDetail | null> {
  return useServiceQuery(['receiptDetail', useId()], (services) =>
    findReceiptDetail(services, receiptId),
  );
}

export function useRevision(revisionId: string): UseQueryResult<CheckedRevision | null> {
  return useServiceQuery(['revision', revisionId], (services) =>
    findCheckedRevision(services, revisionId),
  );
}
