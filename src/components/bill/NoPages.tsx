import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { fieldStyles } from '@/components/ui/fieldStyles';
import { LinkButton } from '@/components/ui/LinkButton';
import type { PageSource } from '@/hooks/bill/usePageSources';
import { useReceiptFormContext } from '@/hooks/editor/useReceiptForm';
import { asValidationKey } from '@/schemas/fields';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/theme';

interface NoPagesProps {
  onSelect: (source: PageSource) => void;
}

export function NoPages({ onSelect }: NoPagesProps): ReactElement {
  const { t } = useTranslation();
  const { isSubmitted } = useFormState({ control: useReceiptFormContext().control });

  return (
    <>
      <View
        style={[
          layout.centered,
          styles.box,
          fieldStyles.dashedBox,
          isSubmitted && fieldStyles.invalidBox,
        ]}
      >
        <Button
          variant="dark"
          icon="camera"
          iconColor="accent"
          label={t('bill.source.camera')}
          onPress={() => onSelect('camera')}
          style={styles.cameraButton}
        />
        <View style={styles.links}>
          <LinkButton
            color="text"
            label={t('bill.source.library')}
            onPress={() => onSelect('library')}
          />
          <LinkButton color="text" label={t('bill.source.pdf')} onPress={() => onSelect('pdf')} />
        </View>
      </View>
      {isSubmitted && (
        <FieldError error={{ type: 'required', message: asValidationKey('billMissing') }} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, paddingHorizontal: spacing.sm },
  cameraButton: { marginTop: spacing.lg, paddingHorizontal: spacing.lg },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xxl,
  },
});
