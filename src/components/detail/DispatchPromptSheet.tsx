import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { useLinkDropbox } from '@/hooks/sending/useDropbox';
import type { ReceiptDispatch } from '@/hooks/sending/useReceiptDispatch';
import { useAction } from '@/hooks/useAction';
import { confirmHandover } from '@/services/sending/handover';

export function DispatchPromptSheet({
  prompt,
  setPrompt,
  sendPdf,
}: ReceiptDispatch): ReactElement | null {
  const { t } = useTranslation();

  function closePrompt(): void {
    setPrompt(null);
  }

  const linking = useLinkDropbox(() => {
    closePrompt();
    if (prompt?.type === 'linkDropbox') sendPdf(prompt.request);
  });
  const { runOnce: answerQuestion } = useAction(async (services, outcome: 'done' | 'cancelled') => {
    if (prompt?.type === 'confirmOutcome')
      await confirmHandover(services, prompt.dispatchId, outcome);
    closePrompt();
  });

  if (!prompt) return null;
  if (prompt.type === 'noMailAccount') {
    return (
      <ConfirmationSheet
        icon="mail-outline"
        tone="warning"
        title={t('dispatch.error.noMailAccount')}
        message={t('dispatch.noMailMessage')}
        confirmAction={{
          label: t('dispatch.sharePdf'),
          onPress: () => sendPdf({ channel: 'share' }),
        }}
        onClose={closePrompt}
      />
    );
  }
  if (prompt.type === 'confirmOutcome') {
    const question = prompt.channel === 'print' ? 'printedQuestion' : 'sentQuestion';
    return (
      <ConfirmationSheet
        icon="help"
        title={t(`dispatch.${question}.title`)}
        message={t('dispatch.outcomeMessage')}
        confirmAction={{
          label: t(`dispatch.${question}.yes`),
          onPress: () => answerQuestion('done'),
        }}
        declineAction={{
          label: t(`dispatch.${question}.no`),
          onPress: () => answerQuestion('cancelled'),
        }}
        onClose={closePrompt}
      />
    );
  }
  const status = prompt.type === 'linkDropbox' ? 'unlinked' : 'expired';
  return (
    <ConfirmationSheet
      icon="logo-dropbox"
      title={t(`dropbox.${status}.title`)}
      message={t(`dropbox.${status}.message`)}
      confirmAction={{ label: t(`dropbox.${status}.action`), onPress: linking.runOnce }}
      isBusy={linking.isPending}
      onClose={closePrompt}
    />
  );
}
