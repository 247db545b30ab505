import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Badge, type BadgeAppearance } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import { type Action, LinkButton } from '@/components/ui/LinkButton';
import { useDispatchProgress } from '@/hooks/sending/useDispatchProgress';
import type { ReceiptDispatch } from '@/hooks/sending/useReceiptDispatch';
import { useFormat } from '@/hooks/ui/useFormat';
import type { Dispatch, DispatchChannel } from '@/interfaces/models';
import { spacing } from '@/styles/theme';

const CHANNEL_ICONS: Record<DispatchChannel, IconName> = {
  email: 'mail-outline',
  print: 'print-outline',
  share: 'share-outline',
  dropbox: 'logo-dropbox',
};

const BADGES: Record<Dispatch['status'] | 'cancelled', BadgeAppearance> = {
  pending: { tone: 'warning', icon: 'time-outline' },
  done: { tone: 'success', icon: 'checkmark' },
  failed: { tone: 'danger', icon: 'alert-circle' },
  cancelled: { tone: 'neutral', icon: 'close' },
};

interface DispatchRowProps {
  dispatch: Dispatch;
  isCurrentRevision: boolean;
  receiptDispatch: ReceiptDispatch;
}

export function DispatchRow({
  dispatch,
  isCurrentRevision,
  receiptDispatch,
}: DispatchRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { sendPdf, setPrompt } = receiptDispatch;
  const { id, channel, error, remotePath, revisionNumber } = dispatch;
  const progress = useDispatchProgress(dispatch);
  const status = error === 'cancelled' ? error : dispatch.status;

  const lines = [
    formatDate(dispatch.at, 'dateTime'),
    !isCurrentRevision && t('dispatch.revision', { revisionNumber }),
    remotePath,
    error && error !== 'cancelled' && t(`dispatch.error.${error}`),
    progress && t(`dispatch.progress.${progress}`),
  ];

  function getAction(): Action | null {
    if (progress === 'needsLink') {
      return {
        label: t('dropbox.expired.action'),
        onPress: () => setPrompt({ type: 'relinkDropbox' }),
      };
    }
    if (status === 'pending' && channel !== 'dropbox') {
      return {
        label: t('dispatch.confirm'),
        onPress: () => setPrompt({ type: 'confirmOutcome', dispatchId: id, channel }),
      };
    }
    if (status === 'failed' && isCurrentRevision) {
      return {
        label: t('common.retry'),
        onPress: () => sendPdf({ channel, retriedDispatchId: id }),
      };
    }
    return null;
  }
  const action = getAction();

  return (
    <View role="listitem" style={styles.row}>
      <Avatar icon={CHANNEL_ICONS[channel]} tone="neutral" />
      <View style={styles.content}>
        <View accessible>
          <View style={styles.titleRow}>
            <AppText variant="bodyStrong">{t(`dispatch.channel.${channel}`)}</AppText>
            <Badge label={t(`dispatch.status.${status}`)} {...BADGES[status]} />
          </View>
          {compact(lines).map((line) => (
            <AppText key={line} variant="caption" color="mutedText">
              {line}
            </AppText>
          ))}
        </View>
        {action && <LinkButton {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: 10 },
  content: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  action: { marginVertical: -spacing.sm },
});
