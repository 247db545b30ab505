import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardSheet } from '@/components/ui/DiscardSheet';
import type { Autosave } from '@/hooks/editor/useAutosave';
import { useReceiptFormContext } from '@/hooks/editor/useReceiptForm';
import { useAction } from '@/hooks/useAction';
import { saveReusableValues } from '@/services/favourites/favourites';
import { discardUntouchedDraft } from '@/services/receipts/drafts';
import type { ServiceContext } from '@/services/serviceContext';
import { clearToasts, showToast } from '@/stores/toastStore';

/** Saves when the user leaves the editor, and asks first if saving is known to fail. */
export function LeaveHandler({ autosaver, hasSaveFailed }: Autosave): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useReceiptFormContext();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  async function saveAndCleanUp(services: ServiceContext): Promise<void> {
    if (await autosaver.flushChanges()) {
      await discardUntouchedDraft(services, form.getValues('id'));
    } else if (!hasSaveFailed) {
      offerRetry();
    }
  }

  function offerRetry(): void {
    showToast(t('editor.saveFailed'), {
      label: t('common.retry'),
      onPress: async () => {
        if (!(await autosaver.flushChanges())) offerRetry();
      },
    });
  }

  const { mutate: finishEditing } = useAction(saveAndCleanUp);

  // It does not wait for the receipt's save, so that the next new draft already gets the host.
  const { mutate: saveForReuse } = useAction((services) =>
    saveReusableValues(services, form.getValues(), form.getValues('favouriteToggles')),
  );

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        // A pending Undo would act on a form that no longer exists.
        clearToasts();
        saveForReuse();
        finishEditing();
      }),
    [navigation, saveForReuse, finishEditing],
  );

  usePreventRemove(hasSaveFailed, async ({ data }) => {
    if (await autosaver.flushChanges()) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  if (!blockedAction) return null;
  return (
    <DiscardSheet
      onDiscard={() => {
        autosaver.discardChanges();
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
