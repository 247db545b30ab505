import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { fieldStyles } from '@/components/ui/fieldStyles';
import { TextField } from '@/components/ui/TextField';
import { useFieldOptions } from '@/components/ui/useFieldOptions';
import type { Signing } from '@/hooks/receipts/useSignReceipt';
import { useFormat } from '@/hooks/ui/useFormat';
import { layout } from '@/styles/layout';
import { sizes } from '@/styles/theme';
import { getToday } from '@/utils/calendarDate';

/** The values of the PDF's "Ort, Datum" line. */
export function SigningCityCard({ form, saveCity, isSigning }: Signing): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const getFieldOptions = useFieldOptions();
  return (
    <Card style={styles.card}>
      <View style={layout.fill}>
        <TextField
          {...getFieldOptions('signingCity')}
          form={form}
          name="signingCity"
          isLabelVisible
          readOnly={isSigning}
          onChangeText={saveCity}
          returnKeyType="done"
        />
      </View>
      <View accessible style={fieldStyles.field}>
        <AppText variant="captionStrong">{t('fields.date')}</AppText>
        <View style={styles.date}>
          <AppText isCompact>{formatDate(getToday(), 'date')}</AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  date: { justifyContent: 'center', minHeight: sizes.input },
});
