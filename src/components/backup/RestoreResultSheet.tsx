import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { Divider } from '@/components/ui/Divider';
import type { RestoreResult } from '@/interfaces/backup';
import { layout } from '@/styles/layout';

const COUNT_KEYS = [
  'addedReceiptCount',
  'updatedReceiptCount',
  'addedFileCount',
  'addedDispatchCount',
  'addedFavouriteCount',
] as const;

interface RestoreResultSheetProps {
  result: RestoreResult;
  onClose: () => void;
}

export function RestoreResultSheet({ result, onClose }: RestoreResultSheetProps): ReactElement {
  const { t } = useTranslation();
  const shownKeys = COUNT_KEYS.filter((key) => result[key] > 0);

  return (
    <ConfirmationSheet
      icon="checkmark"
      title={t('backup.restoredTitle')}
      message={shownKeys.length > 0 ? t('backup.restoredMessage') : t('backup.nothingAdded')}
      confirmAction={{ label: t('common.done'), onPress: onClose }}
      declineAction={null}
      onClose={onClose}
    >
      {shownKeys.map((key) => (
        <Fragment key={key}>
          <Divider />
          <View accessible style={layout.row}>
            <AppText style={layout.fill}>{t(`backup.result.${key}`)}</AppText>
            <AppText variant="bodyStrong">{result[key]}</AppText>
          </View>
        </Fragment>
      ))}
    </ConfirmationSheet>
  );
}
