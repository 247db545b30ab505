import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { TextField } from '@/components/ui/TextField';
import { useReceiptFormContext } from '@/hooks/editor/useReceiptForm';
import { layout } from '@/styles/layout';
import { MAX_COMPACT_FONT_SCALE, spacing, typography } from '@/styles/theme';

import { AmountField } from './AmountField';
import { FieldAnchor } from './FieldAnchor';

export function ForeignAmountFields(): ReactElement {
  const { t } = useTranslation();
  const form = useReceiptFormContext();
  const { errors } = useFormState({
    control: form.control,
    name: ['foreignAmountText', 'foreignCurrency'],
  });

  return (
    <FieldAnchor fields={['foreignAmountText', 'foreignCurrency']}>
      <View style={styles.fields}>
        <View style={layout.fill}>
          <AmountField
            name="foreignAmountText"
            variant="section"
            label={t('editor.foreignAmount')}
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('foreignCurrency')}
          />
        </View>
        <View style={styles.currency}>
          <TextField
            form={form}
            name="foreignCurrency"
            label={t('editor.currency')}
            isLabelVisible
            isErrorTextHidden
            placeholder="CHF"
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('totalText')}
            style={styles.currencyInput}
          />
        </View>
      </View>
      <FieldError error={errors.foreignAmountText} />
      <FieldError error={errors.foreignCurrency} />
      <AppText variant="caption" color="mutedText">
        {t('editor.foreignHint')}
      </AppText>
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  currency: { width: 84 },
  currencyInput: { fontSize: typography.section.fontSize },
});
