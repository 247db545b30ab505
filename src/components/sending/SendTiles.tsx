import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionTile } from '@/components/ui/ActionTile';
import type { IconName } from '@/components/ui/Icon';
import type { Sending } from '@/hooks/sending/useSending';
import type { DispatchChannel } from '@/interfaces/dispatch';
import type { Revision } from '@/interfaces/revision';
import { useServices } from '@/providers/ServicesProvider';
import { layout } from '@/styles/layout';

export const CHANNEL_ICONS: Record<DispatchChannel, IconName> = {
  email: 'mail-outline',
  print: 'print-outline',
  dropbox: 'logo-dropbox',
  share: 'share-outline',
};

interface SendTilesProps {
  revisions: Revision[];
  sending: Sending;
}

export function SendTiles({
  revisions,
  sending: { sendRevisions, activeChannel },
}: SendTilesProps): ReactElement {
  const { t } = useTranslation();
  const { dropbox } = useServices();
  const channels = compact<DispatchChannel>(['email', 'print', dropbox && 'dropbox', 'share']);

  return (
    <View style={layout.tileRow}>
      {channels.map((channel) => (
        <ActionTile
          key={channel}
          icon={CHANNEL_ICONS[channel]}
          label={
            channel === 'dropbox' ? t('detail.saveToDropbox') : t(`dispatch.channel.${channel}`)
          }
          variant={channel === 'email' ? 'primary' : undefined}
          isBusy={channel === activeChannel}
          disabled={revisions.length === 0 || activeChannel !== null}
          onPress={() => sendRevisions({ channel, revisions })}
          style={channel === 'dropbox' && styles.wideTile}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  wideTile: { flexGrow: 1.45 },
});
