import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EditorBody } from '@/components/editor/EditorBody';
import { LeaveHandler } from '@/components/editor/LeaveHandler';
import { DeleteReceiptButton } from '@/components/receipts/DeleteReceiptButton';
import { Notice } from '@/components/ui/Notice';
import { ScreenLoader } from '@/components/ui/ScreenLoader';
import { StackHeader } from '@/components/ui/StackHeader';
import { getReceipt } from '@/database/receiptRepository';
import { useAutosave } from '@/hooks/editor/useAutosave';
import { useReceiptForm } from '@/hooks/editor/useReceiptForm';
import type { Receipt } from '@/interfaces/models';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/providers/ServicesProvider';
import { isValidPerson } from '@/schemas/favouriteSchema';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/theme';

interface EditorProps {
  initialReceipt: Receipt;
  isNew?: boolean;
}

function Editor({ initialReceipt, isNew }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const { id, hostName, hostCompany } = initialReceipt;
  const form = useReceiptForm(initialReceipt);
  const { autosaver, hasSaveFailed } = useAutosave(form);

  return (
    <FormProvider {...form}>
      <StackHeader
        title={isNew ? t('receipts.new') : t('editor.editTitle')}
        subtitle={hasSaveFailed ? t('editor.notSaved') : t('editor.saved')}
        actions={<DeleteReceiptButton receiptId={id} onDeleted={autosaver.discardChanges} />}
      />
      {hasSaveFailed && (
        <View style={[layout.page, styles.saveError]}>
          <Notice
            tone="danger"
            message={t('editor.saveFailed')}
            action={{ label: t('common.retry'), onPress: autosaver.flushChanges }}
          />
        </View>
      )}
      <EditorBody
        autosaver={autosaver}
        hasHostFields={!isValidPerson({ name: hostName, company: hostCompany })}
      />
      <LeaveHandler autosaver={autosaver} hasSaveFailed={hasSaveFailed} />
    </FormProvider>
  );
}

export function EditorScreen({ route }: ScreenProps<'Editor'>): ReactElement {
  const { receiptId, isNew } = route.params;
  const { database } = useServices();
  const query = useQuery({
    queryKey: ['initialReceipt', route.key],
    queryFn: () => database.read((sql) => getReceipt(sql, receiptId)),
    // From here on, the form holds the current values.
    staleTime: 'static',
  });
  return (
    <ScreenLoader query={query}>
      {(receipt) => <Editor initialReceipt={receipt} isNew={isNew} />}
    </ScreenLoader>
  );
}

const styles = StyleSheet.create({
  saveError: { paddingVertical: spacing.sm },
});
