import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { PdfViewer } from '@/components/ui/PdfViewer';
import type { CheckedBillPage } from '@/interfaces/bill';
import { layout } from '@/styles/layout';
import { colors } from '@/styles/theme';
import { NO_EDIT } from '@/utils/pictureEdit';

import { ZoomablePicture } from './ZoomablePicture';

interface PageContentProps {
  page: CheckedBillPage;
  pageNumber: number;
  isBeingEdited: boolean;
}

/** The page viewer's picture or PDF, or the reason why there is none. */
export function PageContent({
  page: { kind, state, uri },
  pageNumber,
  isBeingEdited,
}: PageContentProps): ReactElement {
  const { t } = useTranslation();
  const [hasViewFailed, setHasViewFailed] = useState(false);

  if (isBeingEdited || state === 'preparing') {
    return (
      <ActivityIndicator
        size="large"
        color={colors.accent}
        aria-label={t('bill.preparing')}
        style={layout.fill}
      />
    );
  }
  if (!uri || hasViewFailed) {
    const fault = state === 'ready' ? 'fileDamaged' : state;
    return (
      <EmptyState
        illustration="alert-circle-outline"
        tone="danger"
        title={t('bill.faultTitle')}
        message={t(`bill.fault.${fault}`, { pageNumber })}
        isOnDark
      />
    );
  }
  if (kind === 'pdf') return <PdfViewer uri={uri} onError={() => setHasViewFailed(true)} />;
  return <ZoomablePicture uri={uri} edit={NO_EDIT} />;
}
