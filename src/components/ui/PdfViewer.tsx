import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PdfViewProps } from '@/interfaces/pdf';
import { useServices } from '@/providers/ServicesProvider';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/theme';

import { AppText } from './AppText';

/** All pages of a PDF, with the current page's number below them. */
export function PdfViewer({ uri, onError }: Pick<PdfViewProps, 'uri' | 'onError'>): ReactElement {
  const { t } = useTranslation();
  const { PdfView } = useServices();
  const [pageLabel, setPageLabel] = useState('');

  return (
    <View role="group" aria-label={t('detail.pdf')} style={layout.fill}>
      <View style={layout.fill}>
        <PdfView
          uri={uri}
          onPageChange={(pageNumber, pageCount) =>
            setPageLabel(t('common.pageOf', { pageNumber, pageCount }))
          }
          onError={onError}
        />
      </View>
      <AppText
        variant="caption"
        color="headerMutedText"
        isCentered
        isCompact
        style={styles.pageLabel}
      >
        {pageLabel}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pageLabel: { minHeight: 36, padding: spacing.sm },
});
