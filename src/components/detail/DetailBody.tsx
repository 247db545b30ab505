import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MealSummary } from '@/components/receipts/MealSummary';
import { DispatchPromptSheet } from '@/components/sending/DispatchPromptSheet';
import { SendTiles } from '@/components/sending/SendTiles';
import { UploadNotice } from '@/components/sending/UploadNotice';
import { BottomBar } from '@/components/ui/BottomBar';
import { Card } from '@/components/ui/Card';
import { useSending } from '@/hooks/sending/useSending';
import { useBreakpoints } from '@/hooks/ui/useBreakpoints';
import type { CheckedFile } from '@/services/files/storedFiles';
import type { CheckedRevision, ReceiptDetail } from '@/services/receipts/receiptDetail';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/theme';

import { DispatchHistory } from './DispatchHistory';
import { EarlierRevisions } from './EarlierRevisions';
import { PdfFault } from './PdfFault';
import { PdfPreview } from './PdfPreview';

interface DetailBodyProps {
  detail: ReceiptDetail;
  revision: CheckedRevision;
}

export function DetailBody({ detail, revision }: DetailBodyProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { isWide } = useBreakpoints();
  const sending = useSending();
  const [hasViewFailed, setHasViewFailed] = useState(false);
  const pdfFile: CheckedFile = hasViewFailed
    ? { uri: null, fault: 'fileDamaged' }
    : revision.pdfFile;
  const { signedValues } = revision;

  const preview = pdfFile.fault ? (
    <Card style={isWide && layout.fill}>
      <PdfFault fault={pdfFile.fault} />
    </Card>
  ) : (
    <PdfPreview revision={revision} uri={pdfFile.uri} onError={() => setHasViewFailed(true)} />
  );

  return (
    <>
      <View
        style={[
          layout.fill,
          isWide && [layout.page, layout.twoColumnPage, styles.columns],
          pdfFile.fault && { marginBottom: insets.bottom },
        ]}
      >
        {isWide && <View style={styles.previewColumn}>{preview}</View>}
        <ScrollView style={layout.fill} contentContainerStyle={[layout.page, layout.scrollContent]}>
          <View style={layout.stack}>
            {detail.dispatches.some(
              ({ channel, status }) => channel === 'dropbox' && status !== 'done',
            ) && <UploadNotice />}
            <Card>
              <MealSummary values={signedValues} foreignAmount={signedValues.foreignAmount} />
            </Card>
            {!isWide && preview}
          </View>
          <DispatchHistory detail={detail} sending={sending} />
          <EarlierRevisions detail={detail} />
        </ScrollView>
      </View>
      {!pdfFile.fault && (
        <BottomBar>
          <SendTiles revisions={[revision]} sending={sending} />
        </BottomBar>
      )}
      <DispatchPromptSheet prompt={sending.prompt} />
    </>
  );
}

const styles = StyleSheet.create({
  // The scroll view's page has its own horizontal padding.
  columns: { gap: 0, paddingRight: spacing.sm },
  previewColumn: { width: '54%', paddingVertical: spacing.lg },
});
