import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Logo } from '@/components/ui/Logo';
import { layout } from '@/styles/layout';

interface FatalErrorScreenProps {
  cause: 'crash' | 'databaseError' | 'newerFormat';
  onRestart: () => void;
}

export function FatalErrorScreen({ cause, onRestart }: FatalErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={layout.fill}>
      <EmptyState
        illustration={<Logo size={88} />}
        title={t(`errors.${cause}Title`)}
        message={t(`errors.${cause}Message`)}
        isOnDark
      >
        {cause !== 'newerFormat' && (
          <Button label={t('errors.restart')} icon="refresh" onPress={onRestart} />
        )}
      </EmptyState>
    </SafeAreaView>
  );
}
