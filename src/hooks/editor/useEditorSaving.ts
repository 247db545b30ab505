import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import debounce from 'lodash/debounce';
import isEqual from 'lodash/isEqual';
import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReceiptEntry } from '@/interfaces/models';
import { useServices } from '@/providers/ServicesProvider';
import { extractEntry, finishEditing, saveEntry } from '@/services/receipts/drafts';
import { clearToasts, showToast } from '@/stores/toastStore';

import type { ReceiptForm } from './useReceiptForm';

const DEBOUNCE_MS = 400;
const MAX_WAIT_MS = 2_000;

interface EditorSaving {
  saveState: 'saved' | 'saving' | 'failed';
  /** Resolves to `false` if saving fails. */
  saveNow: () => Promise<boolean>;
  /** Set while the user is asked whether to leave without the changes that cannot be saved. */
  discardPrompt: { onDiscard: () => void; onClose: () => void } | null;
}

/** Saves shortly after each change, and at once on going to the background and on leaving. */
export function useEditorSaving(
  receiptId: string,
  { getValues, subscribe }: ReceiptForm,
): EditorSaving {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const [saveState, setSaveState] = useState<EditorSaving['saveState']>('saved');
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  const saveValues = useCallback(async (): Promise<boolean> => {
    const entry = extractEntry(getValues());
    try {
      await saveEntry(services, receiptId, entry);
      setSaveState(isEqual(entry, extractEntry(getValues())) ? 'saved' : 'saving');
      return true;
    } catch (error) {
      services.crashReporter.reportError(error, { receiptId });
      setSaveState('failed');
      return false;
    }
  }, [getValues, receiptId, services]);

  const saveLater = useMemo(
    () => debounce(saveValues, DEBOUNCE_MS, { maxWait: MAX_WAIT_MS }),
    [saveValues],
  );

  const saveNow = useCallback(() => {
    saveLater.cancel();
    return saveValues();
  }, [saveLater, saveValues]);

  /** Does not delay the navigation. `entry` is `null` to discard the unsaved changes. */
  function leaveEditor(entry: ReceiptEntry | null): void {
    saveLater.cancel();
    // A pending Undo would act on a form that no longer exists.
    clearToasts();
    finishEditing(services, receiptId, entry).catch((error: unknown) => {
      services.crashReporter.reportError(error, { receiptId });
      if (entry)
        showToast(t('editor.saveFailed'), {
          label: t('common.retry'),
          onPress: () => leaveEditor(entry),
        });
    });
  }

  useEffect(() => {
    let previousEntry = extractEntry(getValues());
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        if (isEqual(extractEntry(values), previousEntry)) return;
        previousEntry = extractEntry(values);
        setSaveState((state) => (state === 'failed' ? state : 'saving'));
        void saveLater();
      },
    });
  }, [getValues, saveLater, subscribe]);

  useEffect(() => services.system.subscribeToBackground(saveLater.flush), [services, saveLater]);

  const leaveUnlessFailed = useEffectEvent(
    () => saveState !== 'failed' && leaveEditor(getValues()),
  );
  useEffect(() => navigation.addListener('beforeRemove', () => leaveUnlessFailed()), [navigation]);

  function continueLeaving(action: NavigationAction): void {
    leaveEditor(null);
    navigation.dispatch(action);
  }

  usePreventRemove(saveState === 'failed', async ({ data: { action } }) => {
    if (await saveNow()) continueLeaving(action);
    else setBlockedAction(action);
  });

  return {
    saveState,
    saveNow,
    discardPrompt: blockedAction && {
      onDiscard: () => continueLeaving(blockedAction),
      onClose: () => setBlockedAction(null),
    },
  };
}
