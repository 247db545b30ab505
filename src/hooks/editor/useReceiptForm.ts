import { zodResolver } from '@hookform/resolvers/zod';
import { useFormContext, type UseFormReturn } from 'react-hook-form';

import { useValidatedForm } from '@/hooks/ui/useValidatedForm';
import type { Receipt, ReceiptEntry } from '@/interfaces/models';
import { receiptSchema } from '@/schemas/receiptSchema';
import { extractEntry } from '@/services/receipts/drafts';

export type ReceiptForm = UseFormReturn<ReceiptEntry>;

export function useReceiptForm(receipt: Receipt): ReceiptForm {
  return useValidatedForm<ReceiptEntry>({
    resolver: zodResolver(receiptSchema),
    shouldFocusError: false,
    defaultValues: extractEntry(receipt),
  });
}

export function useReceiptFormContext(): ReceiptForm {
  return useFormContext<ReceiptEntry>();
}
