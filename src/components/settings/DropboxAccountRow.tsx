import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useLinkDropbox } from '@/hooks/sending/useDropbox';
import { useAction } from '@/hooks/useAction';
import { type DropboxStatus, unlinkDropbox } from '@/services/sending/dropboxAccount';
import { spacing } from '@/styles/theme';

interface DropboxAccountRowProps {
  status: Exclude<DropboxStatus, 'unavailable'>;
  accountName: string;
}

export function DropboxAccountRow({ status, accountName }: DropboxAccountRowProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const linking = useLinkDropbox();
  const unlinking = useAction(async (services) => {
    await unlinkDropbox(services);
    setIsSheetOpen(false);
  });
  const hasAccount = status !== 'unlinked';

  return (
    <>
      <ListRow
        leading={<Avatar icon="logo-dropbox" />}
        overline={t('dropbox.account')}
        title={hasAccount ? accountName : t('dropbox.notLinked')}
        isTitleMuted={!hasAccount}
        trailing={
          hasAccount && (
            <Button
              variant="muted"
              isSmall
              label={t('dropbox.unlink')}
              onPress={() => setIsSheetOpen(true)}
            />
          )
        }
      />
      {status !== 'linked' && (
        <View style={styles.link}>
          {status === 'expired' && <Notice tone="danger" message={t('dropbox.expired.message')} />}
          <Button
            isSmall
            label={linking.isPending ? t('dropbox.linking') : t(`dropbox.${status}.action`)}
            isBusy={linking.isPending}
            onPress={linking.runOnce}
          />
        </View>
      )}
      {isSheetOpen && (
        <ConfirmationSheet
          icon="logo-dropbox"
          tone="danger"
          title={t('dropbox.unlinkTitle')}
          message={t('dropbox.unlinkMessage')}
          confirmAction={{ label: t('dropbox.unlink'), onPress: unlinking.runOnce }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: { gap: spacing.md, paddingBottom: spacing.md },
});
