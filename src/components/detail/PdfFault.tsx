import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import type { FileFault } from '@/interfaces/storage';

interface PdfFaultProps {
  fault: FileFault;
  isOnDark?: boolean;
}

export function PdfFault({ fault, isOnDark }: PdfFaultProps): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      illustration="document-outline"
      tone="warning"
      title={t('detail.faultTitle')}
      message={t('detail.faultMessage', { cause: t(`dispatch.error.${fault}`) })}
      isOnDark={isOnDark}
    />
  );
}
