import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CHANNEL_ICONS } from '@/components/sending/SendTiles';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Badge, type BadgeAppearance } from '@/components/ui/Badge';
import { type Action, LinkButton } from '@/components/ui/LinkButton';
import { useDispatchProgress } from '@/hooks/sending/useDispatchProgress';
import { useDropboxStatus, useLinkDropbox } from '@/hooks/sending/useDropbox';
import type { Sending } from '@/hooks/sending/useSending';
import { useFormat } from '@/hooks/ui/useFormat';
import type { Dispatch } from '@/interfaces/dispatch';
import type { ReceiptDetail } from '@/services/receipts/receiptDetail';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/theme';

const BADGES: Record<Dispatch['status'] | 'cancelled', BadgeAppearance> = {
  pending: { tone: 'warning', icon: 'time-outline' },
  done: { tone: 'success', icon: 'checkmark' },
  failed: { tone: 'danger', icon: 'alert-circle' },
  cancelled: { tone: 'neutral', icon: 'close' },
};

interface DispatchRowProps {
  dispatch: Dispatch;
  detail: ReceiptDetail;
  sending: Sending;
}

export function DispatchRow({
  dispatch,
  detail: { currentRevision, revisions, dispatches },
  sending,
}: DispatchRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const progress = useDispatchProgress(dispatch);
  const linkStatus = useDropboxStatus() === 'expired' ? 'expired' : 'unlinked';
  const linking = useLinkDropbox();

  const { channel, error, remotePath, revisionId } = dispatch;
  const status = error === 'cancelled' ? error : dispatch.status;
  const earlierRevision = revisions.find(
    ({ id }) => id === revisionId && id !== currentRevision?.id,
  );
  const titleParts = [
    t(`dispatch.channel.${channel}`),
    earlierRevision && t('detail.revision', { revisionNumber: earlierRevision.revisionNumber }),
  ];
  const lines = [
    formatDate(dispatch.at, 'dateTime'),
    remotePath,
    error && error !== 'cancelled' && t(`dispatch.error.${error}`),
    progress && t(`dispatch.progress.${progress}`),
  ];

  function getAction(): Action | null {
    if (progress === 'needsLink')
      return { label: t(`dropbox.${linkStatus}.title`), onPress: linking.runOnce };
    if (progress === 'unconfirmed')
      return { label: t('dispatch.confirm'), onPress: () => sending.confirmDispatch(dispatch) };
    const isLatestOfChannel = dispatches.find((other) => other.channel === channel) === dispatch;
    if (status === 'failed' && isLatestOfChannel && revisionId === currentRevision?.id) {
      return {
        label: t('common.retry'),
        onPress: () => sending.sendRevisions({ channel, revisions: [currentRevision] }),
      };
    }
    return null;
  }

  const action = getAction();

  return (
    <View role="listitem" style={styles.row}>
      <Avatar icon={CHANNEL_ICONS[channel]} tone={status === 'done' ? 'success' : 'neutral'} />
      <View style={layout.fill}>
        <View accessible>
          <View style={styles.titleRow}>
            <AppText variant="bodyStrong">{compact(titleParts).join(' · ')}</AppText>
            <Badge
              label={
                status === 'done' ? t(`dispatch.done.${channel}`) : t(`dispatch.status.${status}`)
              }
              {...BADGES[status]}
            />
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
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  action: { marginVertical: -spacing.sm },
});
