import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { useRevision } from '@/hooks/receipts/useReceipt';
import type { DispatchPrompt } from '@/hooks/sending/useSending';
import { useFormat } from '@/hooks/ui/useFormat';
import type { Dispatch } from '@/interfaces/dispatch';

interface OutcomeSheetProps {
  /** The dispatches of one dialog. */
  dispatches: Dispatch[];
  onAnswer: DispatchPrompt['resolveAnswer'];
}

/** Asks what the system does not report: whether the user finished the dialog. */
export function OutcomeSheet({ dispatches, onAnswer }: OutcomeSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [dispatch] = dispatches;
  const placeName = useRevision(dispatch?.revisionId ?? '').data?.signedValues.placeName;
  if (!dispatch) return null;

  const question = dispatch.channel === 'print' ? 'printedQuestion' : 'sentQuestion';
  const count = dispatches.length;

  return (
    <ConfirmationSheet
      icon="help"
      title={t(`dispatch.${question}.title`, { count })}
      message={t('dispatch.outcomeMessage')}
      confirmAction={{ label: t(`dispatch.${question}.yes`), onPress: () => onAnswer(true) }}
      declineAction={{ label: t(`dispatch.${question}.no`), onPress: () => onAnswer(false) }}
      onClose={() => onAnswer(null)}
    >
      <AppText variant="captionStrong" isCentered>
        {(count === 1 && placeName) || t('receipts.count', { count })}
        {'\n'}
        {`${t(`dispatch.channel.${dispatch.channel}`)} · ${formatDate(dispatch.at, 'dateTime')}`}
      </AppText>
    </ConfirmationSheet>
  );
}
