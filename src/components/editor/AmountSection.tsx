import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SMALL_INVOICE_LIMIT_CENTS } from '@/constants/limits';
import { useReceiptFormContext } from '@/hooks/editor/useReceiptForm';
import { useBreakpoints } from '@/hooks/ui/useBreakpoints';
import { useFormat } from '@/hooks/ui/useFormat';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/theme';
import { parseOptionalAmount } from '@/utils/money';

import { AmountField } from './AmountField';

export function AmountSection(): ReactElement {
  const { t } = useTranslation();
  const { formatCents } = useFormat();
  const { control, setFocus, trigger } = useReceiptFormContext();
  const [totalText, tipText] = useWatch({ control, name: ['totalText', 'tipText'] });
  const { errors } = useFormState({ control, name: ['totalText', 'tipText'] });
  const totalCents = parseOptionalAmount(totalText).cents;
  const tipCents = parseOptionalAmount(tipText).cents;
  const { isNarrow } = useBreakpoints();
  const needsSmallType =
    isNarrow || totalText.length > '999.99'.length || tipText.length > '99.99'.length;

  return (
    <>
      <SectionTitle title={t('editor.amount')} />
      <Card>
        <View style={styles.fields}>
          <View style={styles.total}>
            <AmountField
              name="totalText"
              isSmall={needsSmallType}
              label={t('editor.total')}
              // The tip's upper limit is the total.
              onChangeText={() => errors.tipText && void trigger('tipText')}
              returnKeyType="next"
              onSubmitEditing={() => setFocus('tipText')}
            />
          </View>
          <View style={styles.tip}>
            <AmountField
              name="tipText"
              isSmall={needsSmallType}
              label={t('editor.tip')}
              returnKeyType="done"
            />
          </View>
        </View>
        <FieldError error={errors.totalText} />
        <FieldError error={errors.tipText} />
        <View accessible style={layout.row}>
          <AppText color="mutedText" style={layout.fill}>
            {t('editor.sum')}
          </AppText>
          <AppText variant="section">
            {totalCents === null || tipCents === null ? '–' : formatCents(totalCents + tipCents)}
          </AppText>
        </View>
        {(totalCents ?? 0) > SMALL_INVOICE_LIMIT_CENTS && (
          <Notice tone="warning" message={t('editor.hostOnBillHint')} />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  total: { flex: 5 },
  tip: { flex: 4 },
});
