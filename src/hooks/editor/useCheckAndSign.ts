import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useAction } from '@/hooks/useAction';
import { describeMissingFields } from '@/i18n/describeMissingFields';
import { CHECKED_FIELDS, type CheckedField } from '@/schemas/receiptSchema';
import { findBillPhoto } from '@/services/bill/photos';
import { saveReusableValues } from '@/services/favourites/favourites';
import { clearToasts } from '@/stores/toastStore';
import type { Autosaver } from '@/utils/autosaver';

import type { ReceiptForm } from './useReceiptForm';

/** Returns the handler of "Check & sign". */
export function useCheckAndSign(
  form: ReceiptForm,
  autosaver: Autosaver,
  scrollToField: (field: CheckedField) => void,
): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const receiptId = form.getValues('id');

  function showFirstError(errors: object): void {
    const failingFields = CHECKED_FIELDS.filter((field) => field in errors);
    const [firstField] = failingFields;
    if (!firstField) return;
    scrollToField(firstField);
    form.setFocus(firstField);
    AccessibilityInfo.announceForAccessibility(describeMissingFields(t, failingFields));
  }

  async function openSignature(): Promise<void> {
    // A pending Undo must not change the receipt after its summary is shown.
    clearToasts();
    // Also without changes, because a receipt that was reverted to a draft becomes complete here.
    autosaver.scheduleSave();
    if (await autosaver.flushChanges()) navigation.navigate('Signature', { receiptId });
  }

  const { runOnce } = useAction(
    async (services) => {
      // A closing keyboard scrolls on every frame, which would override the scroll to an error.
      await KeyboardController.dismiss();
      await saveReusableValues(services, form.getValues(), form.getValues('favouriteToggles'));
      form.setValue('billPhotoUri', (await findBillPhoto(services, receiptId)).uri);
      await form.handleSubmit(openSignature, showFirstError)();
    },
    { receiptId },
  );
  return runOnce;
}
