import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import type { DialogChannel, Dispatch, DispatchChannel } from '@/interfaces/dispatch';
import type { Revision } from '@/interfaces/revision';
import { getDropboxStatus } from '@/services/sending/dropboxAccount';
import { splitIntoMails } from '@/services/sending/mailMessages';
import {
  confirmOutcome,
  listUnconfirmedDialogs,
  sendThroughDialog,
} from '@/services/sending/systemDialogs';
import { queueUploads } from '@/services/sending/uploads';
import type { Services } from '@/services/serviceContext';
import { showToast } from '@/stores/toastStore';

import { useDropboxExpiry } from './useDropbox';

type Question =
  | { type: 'confirmOutcome'; dispatches: Dispatch[] }
  | { type: 'linkDropbox'; status: 'unlinked' | 'expired' }
  | { type: 'noMailAccount' }
  | { type: 'severalMails'; mailCount: number };

/** The answer is `null` if the user closes the sheet. */
export type DispatchPrompt = Question & { resolveAnswer: (answer: boolean | null) => void };

interface SendRequest {
  channel: DispatchChannel;
  revisions: Revision[];
}

export interface Sending {
  sendRevisions: (request: SendRequest) => void;
  /** Asks again for the outcome of the dialog to which `dispatch` belongs. */
  confirmDispatch: (dispatch: Dispatch) => void;
  /** The channel of the request in progress. */
  activeChannel: DispatchChannel | null;
  prompt: DispatchPrompt | null;
}

/** Sends one revision or many. `onSent` gets those that were sent or queued, dialog by dialog. */
export function useSending(onSent?: (revisions: Revision[]) => void): Sending {
  const { t } = useTranslation();
  const [prompt, setPrompt] = useState<DispatchPrompt | null>(null);

  function askUser(question: Question): Promise<boolean | null> {
    return new Promise<boolean | null>((resolveAnswer) =>
      setPrompt({ ...question, resolveAnswer }),
    ).finally(() => setPrompt(null));
  }

  async function askForOutcome(services: Services, dispatches: Dispatch[]): Promise<boolean> {
    const wasSent = await askUser({ type: 'confirmOutcome', dispatches });
    if (wasSent !== null) await confirmOutcome(services, dispatches, wasSent);
    return wasSent === true;
  }

  async function sendToDropbox(services: Services, revisions: Revision[]): Promise<void> {
    const status = await getDropboxStatus(services);
    if (status === 'unlinked' && !(await askUser({ type: 'linkDropbox', status }))) return;
    await queueUploads(services, revisions);
    onSent?.(revisions);
    if (status === 'expired') await askUser({ type: 'linkDropbox', status });
    else showToast(t('dropbox.queued', { count: revisions.length }));
  }

  /** Stops at the first dialog that the user does not finish. */
  async function sendThroughDialogs(
    services: Services,
    channel: DialogChannel,
    revisions: Revision[],
  ): Promise<void> {
    const batches = channel === 'email' ? splitIntoMails(revisions) : [revisions];
    if (batches.length > 1 && !(await askUser({ type: 'severalMails', mailCount: batches.length })))
      return;

    for (const [index, batch] of batches.entries()) {
      const { status, error, dispatches } = await sendThroughDialog(services, channel, batch);
      if (error === 'noMailAccount') {
        if (await askUser({ type: error }))
          await sendThroughDialogs(services, 'share', batches.slice(index).flat());
        return;
      }
      if (error && error !== 'cancelled') showToast(t(`dispatch.error.${error}`));
      const wasSent =
        status === 'pending' ? await askForOutcome(services, dispatches) : status === 'done';
      if (!wasSent) return;
      onSent?.(batch);
    }
  }

  const sending = useAction((services, { channel, revisions }: SendRequest) =>
    channel === 'dropbox'
      ? sendToDropbox(services, revisions)
      : sendThroughDialogs(services, channel, revisions),
  );

  const confirming = useAction(async (services, { id }: Dispatch) => {
    const dialogs = await listUnconfirmedDialogs(services);
    const dispatches = dialogs.find((dialog) => dialog.some((dispatch) => dispatch.id === id));
    if (dispatches) await askForOutcome(services, dispatches);
  });

  // The queue learns of a refused token after sendToDropbox has resolved.
  useDropboxExpiry(() => !prompt && askUser({ type: 'linkDropbox', status: 'expired' }));

  return {
    sendRevisions: sending.runOnce,
    confirmDispatch: confirming.runOnce,
    activeChannel: sending.isPending ? sending.variables.channel : null,
    prompt,
  };
}
