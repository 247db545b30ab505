import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DispatchHistory } from '@/components/detail/DispatchHistory';
import { DispatchPromptSheet } from '@/components/detail/DispatchPromptSheet';
import { EditWarningSheet } from '@/components/detail/EditWarningSheet';
import { PdfViewer } from '@/components/detail/PdfViewer';
import { SendTiles } from '@/components/detail/SendTiles';
import { DeleteReceiptButton } from '@/components/receipts/DeleteReceiptButton';
import { StatusBadge } from '@/components/receipts/StatusBadge';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenLoader } from '@/components/ui/ScreenLoader';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StackHeader } from '@/components/ui/StackHeader';
import { useReceiptDispatch } from '@/hooks/sending/useReceiptDispatch';
import { useBreakpoints } from '@/hooks/ui/useBreakpoints';
import { useFormat } from '@/hooks/ui/useFormat';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/providers/ServicesProvider';
import { findReceiptDetail, type ReceiptDetail } from '@/services/receipts/receiptDetail';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/theme';

function DetailContent({ receipt, dispatches, pdfFileUri }: ReceiptDetail): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { formatDate } = useFormat();
  const { isWide } = useBreakpoints();
  const receiptDispatch = useReceiptDispatch(receipt.id);
  const [isEditSheetOpen, setIsEditSheetOpen] = useState(false);
  const [isPdfDamaged, setIsPdfDamaged] = useState(false);
  const uri = isPdfDamaged ? null : pdfFileUri;
  const hasBottomBar = uri !== null && !isWide;
  const editAction = { label: t('common.edit'), onPress: () => setIsEditSheetOpen(true) };

  // The page itself does not scroll, because the PDF view handles its own scroll gestures.
  return (
    <>
      <StackHeader
        title={receipt.placeName}
        subtitle={formatDate(receipt.mealDate, 'date')}
        badge={<StatusBadge status={receipt.status} />}
        actions={
          <>
            <IconButton icon="pencil" {...editAction} />
            <DeleteReceiptButton receiptId={receipt.id} />
          </>
        }
      />
      <View
        style={[
          layout.page,
          isWide && layout.twoColumnPage,
          styles.page,
          !hasBottomBar && { marginBottom: insets.bottom },
        ]}
      >
        <Card style={styles.pdfCard}>
          {uri ? (
            <PdfViewer
              uri={uri}
              onError={() => setIsPdfDamaged(true)}
              onExpand={() => navigation.navigate('Pdf', { uri, title: receipt.placeName })}
            />
          ) : (
            <EmptyState
              illustration="document-outline"
              tone="warning"
              title={t('detail.missingTitle')}
              message={t('detail.missingMessage')}
            >
              <Button icon="pencil" {...editAction} />
            </EmptyState>
          )}
        </Card>
        <View style={isWide ? styles.sideColumn : styles.historyBelow}>
          {uri && isWide && (
            <>
              <SectionTitle title={t('detail.send')} />
              <Card>
                <SendTiles {...receiptDispatch} />
              </Card>
            </>
          )}
          {(uri !== null || dispatches.length > 0) && (
            <DispatchHistory
              dispatches={dispatches}
              revisionNumber={receipt.revisionNumber}
              receiptDispatch={receiptDispatch}
            />
          )}
        </View>
      </View>
      {hasBottomBar && (
        <BottomBar>
          <SendTiles {...receiptDispatch} />
        </BottomBar>
      )}
      <DispatchPromptSheet {...receiptDispatch} />
      {isEditSheetOpen && (
        <EditWarningSheet receiptId={receipt.id} onClose={() => setIsEditSheetOpen(false)} />
      )}
    </>
  );
}

export function DetailScreen({ route }: ScreenProps<'Detail'>): ReactElement {
  const { receiptId } = route.params;
  const services = useServices();
  const query = useQuery({
    queryKey: ['receiptDetail', receiptId],
    queryFn: () => findReceiptDetail(services, receiptId),
  });
  return <ScreenLoader query={query}>{(detail) => <DetailContent {...detail} />}</ScreenLoader>;
}

const styles = StyleSheet.create({
  page: { flex: 1, paddingBottom: spacing.lg },
  pdfCard: { flex: 4, marginTop: spacing.lg, padding: 0 },
  sideColumn: { flex: 3 },
  historyBelow: { maxHeight: '46%' },
});
