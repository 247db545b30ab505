import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Logo } from '@/components/ui/Logo';
import { Notice } from '@/components/ui/Notice';
import type { Adapters } from '@/interfaces/adapters';
import { exportStoredFiles } from '@/services/backup/exportStoredFiles';
import { layout } from '@/styles/layout';

interface FatalErrorScreenProps {
  adapters: Adapters;
  cause: 'crash' | 'databaseError' | 'newerFormat';
  onRestart: () => void;
}

/** It runs without the services, and so without `useAction` and toasts. */
export function FatalErrorScreen({
  adapters,
  cause,
  onRestart,
}: FatalErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  const [exportState, setExportState] = useState<'idle' | 'running' | 'failed'>('idle');

  async function exportFiles(): Promise<void> {
    setExportState('running');
    try {
      await exportStoredFiles(adapters);
      setExportState('idle');
    } catch (error) {
      adapters.crashReporter.reportError(error);
      setExportState('failed');
    }
  }

  return (
    <SafeAreaView style={layout.fill}>
      <EmptyState
        illustration={<Logo size={88} />}
        title={t(`errors.${cause}Title`)}
        message={t(`errors.${cause}Message`)}
        details={
          exportState === 'failed' && <Notice tone="danger" message={t('errors.actionFailed')} />
        }
        isOnDark
      >
        {cause !== 'newerFormat' && (
          <Button label={t('errors.restart')} icon="refresh" onPress={onRestart} />
        )}
        <Button
          variant="onHeader"
          icon="share-outline"
          label={t('errors.exportFiles')}
          isBusy={exportState === 'running'}
          disabled={exportState === 'running'}
          onPress={exportFiles}
        />
      </EmptyState>
    </SafeAreaView>
  );
}
