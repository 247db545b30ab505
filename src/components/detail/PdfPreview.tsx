import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PageThumbnail } from '@/components/bill/PageThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { LinkButton } from '@/components/ui/LinkButton';
import { Touchable } from '@/components/ui/Touchable';
import { useBillPages } from '@/hooks/bill/useBillPages';
import { useBreakpoints } from '@/hooks/ui/useBreakpoints';
import type { Revision } from '@/interfaces/revision';
import { PAGE_SIZE } from '@/pdf/pageLayout';
import { useServices } from '@/providers/ServicesProvider';
import { layout } from '@/styles/layout';
import { colors, spacing } from '@/styles/theme';
import { getReference } from '@/utils/receiptReference';

const MAX_THUMBNAIL_COUNT = 2;

interface PdfPreviewProps {
  revision: Revision;
  uri: string;
  onError: () => void;
}

/** A phone shows the first page beside the bill. A tablet has room to scroll through all pages. */
export function PdfPreview({
  revision: { id, receiptId, revisionNumber, pageCount },
  uri,
  onError,
}: PdfPreviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isWide } = useBreakpoints();
  const { PdfView } = useServices();
  const { data: pages = [] } = useBillPages(receiptId);
  const thumbnailPages = pages
    .filter(({ state }) => state === 'ready')
    .slice(0, MAX_THUMBNAIL_COUNT);
  const openViewer = (): void => navigation.navigate('Pdf', { revisionId: id, isReplaced: false });
  const facts = compact([
    getReference(receiptId),
    revisionNumber > 1 && t('detail.revision', { revisionNumber }),
    pageCount && t('detail.pageCount', { count: pageCount }),
  ]);

  return (
    <Card style={[styles.card, isWide && layout.fill]}>
      {isWide ? (
        <View role="group" aria-label={t('detail.pdf')} style={layout.fill}>
          <PdfView uri={uri} onError={onError} />
        </View>
      ) : (
        <Touchable aria-label={t('detail.pdf')} onPress={openViewer} style={styles.pages}>
          <View style={styles.firstPage}>
            <PdfView uri={uri} isFirstPageOnly onError={onError} />
          </View>
          {thumbnailPages.length > 0 && (
            <View style={styles.thumbnails}>
              {thumbnailPages.map((page) => (
                <View key={page.id} style={styles.thumbnail}>
                  <PageThumbnail page={page} />
                </View>
              ))}
            </View>
          )}
        </Touchable>
      )}
      <View style={[layout.row, styles.footer]}>
        <AppText variant="caption" color="mutedText" style={layout.fill}>
          {facts.join(' · ')}
        </AppText>
        <LinkButton icon="expand" label={t('detail.openPdf')} onPress={openViewer} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  pages: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    backgroundColor: colors.border,
  },
  firstPage: {
    width: '62%',
    aspectRatio: PAGE_SIZE.width / PAGE_SIZE.height,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  thumbnails: { justifyContent: 'center', width: '31%', gap: spacing.sm },
  thumbnail: { flex: 1, maxHeight: '66%' },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 2,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
