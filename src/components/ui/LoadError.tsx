import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function LoadError({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="alert-circle-outline"
      tone="warning"
      title={t('errors.loadTitle')}
      message={t('errors.loadMessage')}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
