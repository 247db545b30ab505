import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionTile } from '@/components/ui/ActionTile';
import type { ReceiptDispatch } from '@/hooks/sending/useReceiptDispatch';
import { useServices } from '@/providers/ServicesProvider';
import { layout } from '@/styles/layout';

export function SendTiles({ sendPdf, isSending }: ReceiptDispatch): ReactElement {
  const { t } = useTranslation();
  const { dropbox } = useServices();
  return (
    <View style={layout.tileRow}>
      <ActionTile
        icon="mail"
        label={t('dispatch.channel.email')}
        isPrimary
        disabled={isSending}
        onPress={() => sendPdf({ channel: 'email' })}
      />
      <ActionTile
        icon="print-outline"
        label={t('dispatch.channel.print')}
        disabled={isSending}
        onPress={() => sendPdf({ channel: 'print' })}
      />
      {dropbox && (
        <ActionTile
          icon="logo-dropbox"
          label={t('detail.saveToDropbox')}
          disabled={isSending}
          onPress={() => sendPdf({ channel: 'dropbox' })}
        />
      )}
    </View>
  );
}
