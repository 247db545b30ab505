import type { ReactElement } from 'react';

import { DispatchHistory } from '@/components/detail/DispatchHistory';
import { EarlierRevisions } from '@/components/detail/EarlierRevisions';
import { DispatchPromptSheet } from '@/components/sending/DispatchPromptSheet';
import { useReceiptDetail } from '@/hooks/receipts/useReceipt';
import { useSending } from '@/hooks/sending/useSending';

/** Keeps the history and the earlier versions reachable while a receipt is being corrected. */
export function CorrectionRecords({ receiptId }: { receiptId: string }): ReactElement | null {
  const { data: detail } = useReceiptDetail(receiptId);
  const sending = useSending();
  if (!detail) return null;

  return (
    <>
      <DispatchHistory detail={detail} sending={sending} />
      <EarlierRevisions detail={detail} />
      <DispatchPromptSheet prompt={sending.prompt} />
    </>
  );
}
