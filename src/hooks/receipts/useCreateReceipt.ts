import { useNavigation } from '@react-navigation/native';

import { useAction } from '@/hooks/useAction';
import { createDraft } from '@/services/receipts/drafts';
import { useReceiptFilterStore } from '@/stores/receiptFilterStore';

/** Returns a function that creates a draft and opens it in the editor. */
export function useCreateReceipt(): () => void {
  const navigation = useNavigation();
  const clearFilter = useReceiptFilterStore((state) => state.clearFilter);
  const { runOnce } = useAction(async (services) => {
    // The second tap of a double tap can arrive while the editor is already opening.
    if (!navigation.isFocused()) return;
    const receiptId = await createDraft(services);
    // Back from the editor leads to a list that shows the new receipt.
    clearFilter();
    navigation.navigate('Tabs', { screen: 'Receipts' });
    navigation.navigate('Editor', { receiptId, isNew: true });
  });
  return runOnce;
}
