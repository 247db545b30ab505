import { useState } from 'react';

import { useAction } from '@/hooks/useAction';
import type { DispatchRequest } from '@/services/sending/dispatches';
import { type DispatchPrompt, sendReceipt } from '@/services/sending/sendReceipt';

import { useDropboxStatus } from './useDropbox';

type SendRequest = Omit<DispatchRequest, 'receiptId'>;

export interface ReceiptDispatch {
  sendPdf: (request: SendRequest) => void;
  isSending: boolean;
  prompt: DispatchPrompt | null;
  setPrompt: (prompt: DispatchPrompt | null) => void;
}

export function useReceiptDispatch(receiptId: string): ReceiptDispatch {
  const [prompt, setPrompt] = useState<DispatchPrompt | null>(null);
  const { runOnce, isPending } = useAction(
    async (services, request: SendRequest) => {
      setPrompt(null);
      const nextPrompt = await sendReceipt(services, { ...request, receiptId });
      if (nextPrompt) setPrompt(nextPrompt);
    },
    { receiptId },
  );

  // The queue learns of a refused token after sendReceipt has resolved.
  const dropboxStatus = useDropboxStatus();
  const [previousStatus, setPreviousStatus] = useState(dropboxStatus);
  if (dropboxStatus !== previousStatus) {
    setPreviousStatus(dropboxStatus);
    if (previousStatus === 'linked' && dropboxStatus === 'expired')
      setPrompt({ type: 'relinkDropbox' });
  }

  return { sendPdf: runOnce, isSending: isPending, prompt, setPrompt };
}
