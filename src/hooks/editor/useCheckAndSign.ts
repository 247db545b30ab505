import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { type ActionResult, useAction } from '@/hooks/useAction';
import { describeMissingFields } from '@/i18n/describeMissingFields';
import { type CheckedField, listFailingFields } from '@/schemas/receiptSchema';
import { listCheckedPages, waitForPages } from '@/services/bill/pages';
import { clearToasts } from '@/stores/toastStore';

import { useEditorParams } from './useEditorParams';
import { useReceiptFormContext } from './useReceiptForm';

export interface CheckOptions {
  saveNow: () => Promise<boolean>;
  scrollToField: (field: CheckedField) => void;
}

/** The action of "Check & sign". It stays pending while it waits for the bill's pages. */
export function useCheckAndSign({ saveNow, scrollToField }: CheckOptions): ActionResult {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useReceiptFormContext();
  const { receiptId } = useEditorParams();

  function showFirstError(failingFields: CheckedField[]): void {
    const [firstField = 'bill'] = failingFields;
    scrollToField(firstField);
    if (firstField !== 'bill') form.setFocus(firstField);
    AccessibilityInfo.announceForAccessibility(describeMissingFields(t, failingFields));
  }

  return useAction(
    async (services) => {
      // A closing keyboard scrolls on every frame, which would override the scroll to an error.
      await KeyboardController.dismiss();
      await waitForPages(services);
      const pages = await listCheckedPages(services, receiptId);
      if (!navigation.isFocused()) return;

      // Shows the messages of all fields.
      await form.handleSubmit(() => undefined)();
      const failingFields = listFailingFields(
        form.getValues(),
        pages.map(({ state }) => state),
      );
      if (failingFields.length > 0) return showFirstError(failingFields);

      // A pending Undo must not change the receipt after its summary is shown.
      clearToasts();
      if (await saveNow()) navigation.navigate('Signature', { receiptId });
    },
    { receiptId },
  );
}
