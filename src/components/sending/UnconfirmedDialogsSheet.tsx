import { type ReactElement, useState } from 'react';

import { useUnconfirmedDialogs } from '@/hooks/sending/useUnconfirmedDialogs';
import { useAction } from '@/hooks/useAction';
import { confirmOutcome } from '@/services/sending/systemDialogs';

import { OutcomeSheet } from './OutcomeSheet';

/** Repeats the questions that were open when the app ended. Closing it postpones all of them. */
export function UnconfirmedDialogsSheet(): ReactElement | null {
  const dialogs = useUnconfirmedDialogs();
  const [dialogIndex, setDialogIndex] = useState(0);
  const dispatches = dialogs[dialogIndex] ?? [];

  const { runOnce: recordAnswer } = useAction(async (services, wasSent: boolean | null) => {
    if (wasSent === null) return setDialogIndex(dialogs.length);
    await confirmOutcome(services, dispatches, wasSent);
    setDialogIndex(dialogIndex + 1);
  });

  return dispatches.length > 0 ? (
    <OutcomeSheet key={dialogIndex} dispatches={dispatches} onAnswer={recordAnswer} />
  ) : null;
}
