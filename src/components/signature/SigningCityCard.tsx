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

interface SigningCityCardProps {
  signing: Signing;
  /** Shows only the town's field, to leave room for notes. */
  isCompact: boolean;
}

/** The values of the PDF's "Ort, Datum" line. */
export function SigningCityCard({
  signing: { form, saveCity, isSigning },
  isCompact,
}: SigningCityCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const fieldOptions = useFieldOptions()('signingCity');

  const cityField = (
    <TextField
      {...fieldOptions}
      form={form}
      name="signingCity"
      isLabelVisible={!isCompact}
      prefix={
        isCompact && (
          <AppText variant="captionStrong" isCompact aria-hidden>
            {t('signature.cityPrefix')}
          </AppText>
        )
      }
      readOnly={isSigning}
      onChangeText={saveCity}
      returnKeyType="done"
    />
  );
  if (isCompact) return cityField;

  return (
    <Card style={styles.card}>
      <View style={layout.fill}>{cityField}</View>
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
