import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EditorBody } from '@/components/editor/EditorBody';
import { DeleteReceiptButton } from '@/components/receipts/DeleteReceiptButton';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { Notice } from '@/components/ui/Notice';
import { ScreenLoader } from '@/components/ui/ScreenLoader';
import { StackHeader } from '@/components/ui/StackHeader';
import { useEditorParams } from '@/hooks/editor/useEditorParams';
import { useEditorSaving } from '@/hooks/editor/useEditorSaving';
import { useReceiptForm } from '@/hooks/editor/useReceiptForm';
import { useInitialReceipt } from '@/hooks/receipts/useReceipt';
import type { Receipt } from '@/interfaces/models';
import type { ScreenProps } from '@/navigation/routes';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/theme';
import { isCorrection } from '@/utils/receiptStatus';

function Editor({ initialReceipt }: { initialReceipt: Receipt }): ReactElement {
  const { t } = useTranslation();
  const { receiptId, isNew } = useEditorParams();
  const form = useReceiptForm(initialReceipt);
  const { saveState, saveNow, discardPrompt } = useEditorSaving(receiptId, form);
  const editTitle = isCorrection(initialReceipt) ? t('receipts.correction') : t('editor.editTitle');

  return (
    <FormProvider {...form}>
      <StackHeader
        title={isNew ? t('receipts.new') : editTitle}
        subtitle={t(`editor.saveState.${saveState}`)}
        actions={<DeleteReceiptButton receiptId={receiptId} />}
      />
      {saveState === 'failed' && (
        <View style={[layout.page, styles.saveError]}>
          <Notice
            tone="danger"
            message={t('editor.saveFailed')}
            action={{ label: t('common.retry'), onPress: saveNow }}
          />
        </View>
      )}
      <EditorBody initialReceipt={initialReceipt} saveNow={saveNow} />
      {discardPrompt && <DiscardSheet {...discardPrompt} />}
    </FormProvider>
  );
}

export function EditorScreen({ route }: ScreenProps<'Editor'>): ReactElement {
  const query = useInitialReceipt(route.params.receiptId);

  return (
    <ScreenLoader query={query}>{(receipt) => <Editor initialReceipt={receipt} />}</ScreenLoader>
  );
}

const styles = StyleSheet.create({
  saveError: { paddingVertical: spacing.sm },
});
