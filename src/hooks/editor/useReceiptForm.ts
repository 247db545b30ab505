import { zodResolver } from '@hookform/resolvers/zod';
import {
  type FieldPath,
  type FieldPathValue,
  type Resolver,
  useForm,
  useFormContext,
  type UseFormReturn,
} from 'react-hook-form';

import type { Receipt, ReceiptEntry } from '@/interfaces/models';
import { receiptSchema } from '@/schemas/receiptSchema';
import type { FavouriteToggles } from '@/services/favourites/favourites';
import { extractEntry } from '@/services/receipts/drafts';

export interface ReceiptFormValues extends ReceiptEntry {
  id: string;
  /** Only for the completeness check: `attachPhoto` stores the photo, the autosave does not. */
  billPhotoUri: string | null;
  favouriteToggles: FavouriteToggles;
}

export type ReceiptForm = UseFormReturn<ReceiptFormValues>;

// The schema covers a subset of the values. With raw, the resolver passes all of them on.
const resolver = zodResolver(receiptSchema, undefined, {
  raw: true,
}) as unknown as Resolver<ReceiptFormValues>;

export function useReceiptForm(receipt: Receipt): ReceiptForm {
  return useForm<ReceiptFormValues>({
    resolver,
    shouldFocusError: false,
    defaultValues: {
      ...extractEntry(receipt),
      id: receipt.id,
      billPhotoUri: receipt.billPhotoUri,
      favouriteToggles: { place: false, occasion: false, guestIds: [] },
    },
  });
}

export function useReceiptFormContext(): ReceiptForm {
  return useFormContext<ReceiptFormValues>();
}

/** Sets a value that the user did not type, and updates the field's error if it shows one. */
export function setFieldValue<Name extends FieldPath<ReceiptFormValues>>(
  form: ReceiptForm,
  name: Name,
  value: FieldPathValue<ReceiptFormValues, Name>,
): void {
  form.setValue(name, value, { shouldValidate: form.getFieldState(name).invalid });
}
