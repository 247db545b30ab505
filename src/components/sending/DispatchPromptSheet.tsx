import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { useLinkDropbox } from '@/hooks/sending/useDropbox';
import type { DispatchPrompt } from '@/hooks/sending/useSending';

import { OutcomeSheet } from './OutcomeSheet';

export function DispatchPromptSheet({
  prompt,
}: {
  prompt: DispatchPrompt | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const acceptPrompt = (): void => prompt?.resolveAnswer(true);
  const closePrompt = (): void => prompt?.resolveAnswer(null);
  const linking = useLinkDropbox(acceptPrompt);

  switch (prompt?.type) {
    case undefined:
      return null;
    case 'confirmOutcome':
      return <OutcomeSheet dispatches={prompt.dispatches} onAnswer={prompt.resolveAnswer} />;
    case 'noMailAccount':
      return (
        <ConfirmationSheet
          icon="mail-outline"
          tone="warning"
          title={t('dispatch.error.noMailAccount')}
          message={t('dispatch.noMailMessage')}
          confirmAction={{ label: t('dispatch.channel.share'), onPress: acceptPrompt }}
          onClose={closePrompt}
        />
      );
    case 'severalMails':
      return (
        <ConfirmationSheet
          icon="mail-outline"
          title={t('dispatch.severalMailsTitle', { mailCount: prompt.mailCount })}
          message={t('dispatch.severalMailsMessage')}
          confirmAction={{ label: t('dispatch.openFirstMail'), onPress: acceptPrompt }}
          onClose={closePrompt}
        />
      );
    case 'linkDropbox':
      return (
        <ConfirmationSheet
          icon="logo-dropbox"
          title={t(`dropbox.${prompt.status}.title`)}
          message={t(`dropbox.${prompt.status}.message`)}
          confirmAction={{ label: t(`dropbox.${prompt.status}.action`), onPress: linking.runOnce }}
          isBusy={linking.isPending}
          onClose={closePrompt}
        />
      );
  }
}
