import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { Signing } from '@/hooks/receipts/useSignReceipt';
import { layout } from '@/styles/layout';
import { radii, spacing } from '@/styles/theme';
import { type Drawing, isSignature } from '@/utils/signature';

import { SignaturePad } from './SignaturePad';

interface SigningAreaProps {
  signerName: string;
  signing: Signing;
  /** Shown above the pad. As children, they do not re-render while the user draws. */
  children: ReactNode;
}

/** The pad with its Clear and Confirm buttons. */
export function SigningArea({ signerName, signing, children }: SigningAreaProps): ReactElement {
  const { t } = useTranslation();
  const { confirmSignature, isSigning, progress, failure } = signing;
  const [drawing, setDrawing] = useState<Drawing | null>(null);
  const strokes = drawing?.strokes ?? [];

  return (
    <>
      <View style={[layout.page, styles.page]}>
        {/* The pad is not in the scroll view, which would take over its strokes. */}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          persistentScrollbar
          style={styles.details}
          contentContainerStyle={layout.stack}
        >
          {children}
        </ScrollView>
        <SignaturePad
          signerName={signerName}
          drawing={drawing}
          isEnabled={!isSigning}
          onChange={setDrawing}
        />
      </View>
      <BottomBar>
        {isSigning && progress && progress.pageCount > 1 && (
          <ProgressBar
            label={t('signature.creatingPdf')}
            fraction={progress.pageNumber / progress.pageCount}
          />
        )}
        {failure && <Notice tone="danger" message={t(`signature.${failure}`)} />}
        <View style={[layout.buttonRow, styles.buttons]}>
          {!isSigning && (
            <Button
              variant="secondary"
              label={t('signature.clear')}
              disabled={!drawing}
              onPress={() => setDrawing(null)}
            />
          )}
          <Button
            label={isSigning ? t('signature.creatingPdf') : t('signature.confirm')}
            isBusy={isSigning}
            disabled={!isSignature(strokes)}
            onPress={() => confirmSignature(strokes)}
            style={layout.grow}
          />
        </View>
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  // The margin keeps the pad clear of Android's edge back gesture, which apps cannot turn off.
  page: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.xxl, paddingVertical: spacing.md },
  details: { flexGrow: 0, borderRadius: radii.input },
  buttons: { paddingHorizontal: spacing.sm },
});
