import isEqual from 'lodash/isEqual';
import { useEffect, useState } from 'react';

import { useServices } from '@/providers/ServicesProvider';
import { extractEntry, saveEntry } from '@/services/receipts/drafts';
import { type Autosaver, createAutosaver } from '@/utils/autosaver';

import type { ReceiptForm } from './useReceiptForm';

export interface Autosave {
  autosaver: Autosaver;
  hasSaveFailed: boolean;
}

/** Saves the form shortly after each change, and at once when the app goes to the background. */
export function useAutosave({ getValues, subscribe }: ReceiptForm): Autosave {
  const services = useServices();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  async function saveValues(): Promise<boolean> {
    const receiptId = getValues('id');
    try {
      await saveEntry(services, receiptId, getValues());
      setHasSaveFailed(false);
      return true;
    } catch (error) {
      services.crashReporter.reportError(error, { receiptId });
      setHasSaveFailed(true);
      return false;
    }
  }
  const [autosaver] = useState(() => createAutosaver(saveValues));

  useEffect(() => {
    let previousEntry = extractEntry(getValues());
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        const entry = extractEntry(values);
        if (!isEqual(entry, previousEntry)) autosaver.scheduleSave();
        previousEntry = entry;
      },
    });
  }, [autosaver, getValues, subscribe]);

  useEffect(
    () => services.system.subscribeToBackground(autosaver.flushChanges),
    [services, autosaver],
  );

  return { autosaver, hasSaveFailed };
}
