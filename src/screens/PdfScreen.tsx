import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PdfFault } from '@/components/detail/PdfFault';
import { DispatchPromptSheet } from '@/components/sending/DispatchPromptSheet';
import { DarkScreen } from '@/components/ui/DarkScreen';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { PdfViewer } from '@/components/ui/PdfViewer';
import { useRevision } from '@/hooks/receipts/useReceipt';
import { useSending } from '@/hooks/sending/useSending';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/styles/theme';

export function PdfScreen({ route }: ScreenProps<'Pdf'>): ReactElement {
  const { t } = useTranslation();
  const { revisionId, isReplaced } = route.params;
  const { data: revision } = useRevision(revisionId);
  const { sendRevisions, prompt } = useSending();
  const [hasViewFailed, setHasViewFailed] = useState(false);
  if (!revision) return <DarkScreen title="">{null}</DarkScreen>;

  const { pdfFile, revisionNumber, signedValues } = revision;
  const uri = hasViewFailed ? null : pdfFile.uri;

  return (
    <DarkScreen
      title={isReplaced ? t('detail.revision', { revisionNumber }) : signedValues.placeName}
      action={
        uri && (
          <IconButton
            icon="share-outline"
            label={t('dispatch.channel.share')}
            onPress={() => sendRevisions({ channel: 'share', revisions: [revision] })}
          />
        )
      }
    >
      {isReplaced && (
        <Notice
          tone="warning"
          icon="time-outline"
          message={t('detail.replaced')}
          style={styles.notice}
        />
      )}
      {uri ? (
        <PdfViewer uri={uri} onError={() => setHasViewFailed(true)} />
      ) : (
        <PdfFault fault={pdfFile.fault ?? 'fileDamaged'} isOnDark />
      )}
      <DispatchPromptSheet prompt={prompt} />
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  notice: { margin: spacing.md, marginTop: 0 },
});
