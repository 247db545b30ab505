import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/providers/ServicesProvider';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/theme';

interface PdfViewerProps {
  uri: string;
  onError: () => void;
  /** Makes the page indicator a button. */
  onExpand?: () => void;
}

export function PdfViewer({ uri, onError, onExpand }: PdfViewerProps): ReactElement {
  const { t } = useTranslation();
  const { PdfView } = useServices();
  const [pageLabel, setPageLabel] = useState<string | null>(null);
  return (
    <View role="group" aria-label={t('detail.pdf')} style={layout.fill}>
      <PdfView
        uri={uri}
        onPageChange={(pageNumber, pageCount) =>
          setPageLabel(t('detail.page', { pageNumber, pageCount }))
        }
        onError={onError}
      />
      <View style={styles.indicator}>
        {onExpand ? (
          <Button
            variant="dark"
            isSmall
            icon="expand"
            label={pageLabel ?? t('detail.fullScreen')}
            aria-label={[t('detail.fullScreen'), pageLabel].filter(Boolean).join(', ')}
            onPress={onExpand}
          />
        ) : (
          pageLabel && <Badge tone="inverse" label={pageLabel} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
