import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { fieldStyles } from '@/components/ui/fieldStyles';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { useReceiptFormContext } from '@/hooks/editor/useReceiptForm';
import { useFormat } from '@/hooks/ui/useFormat';
import { useServices } from '@/providers/ServicesProvider';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/theme';
import { getToday, parseCalendarDate } from '@/utils/calendarDate';

import { FieldAnchor } from './FieldAnchor';

interface DateFieldProps {
  /** The day on which a picture of the bill was taken. */
  photoDate: string | null;
}

export function DateField({ photoDate }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { datePicker } = useServices();
  const { control, getValues, setValue } = useReceiptFormContext();
  const {
    field: { ref, value: date, onChange },
    fieldState: { error, invalid },
  } = useController({ control, name: 'mealDate' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const text =
    date === getToday()
      ? t('editor.today', { date: formatDate(date, 'date') })
      : formatDate(date, 'weekdayDate');

  const isDateUntouched = date === getValues('dateEnteredOn');

  function selectDate(selectedDate: string): void {
    // The month wheel of iOS also selects a date, with the same day of the month.
    if (parseCalendarDate(selectedDate).getDate() !== parseCalendarDate(date).getDate())
      setIsSheetOpen(false);
    setValue('dateEnteredOn', getToday());
    onChange(selectedDate);
  }

  function openPicker(): void {
    if (datePicker.presentation === 'inline') setIsSheetOpen(true);
    else datePicker.openDialog({ date, maximumDate: getToday(), onSelect: selectDate });
  }

  return (
    <FieldAnchor fields={['mealDate']}>
      <Touchable
        ref={ref}
        aria-label={`${t('fields.date')}: ${text}`}
        onPress={openPicker}
        style={[fieldStyles.box, invalid && fieldStyles.invalidBox]}
      >
        <Icon name="calendar-outline" color="mutedText" />
        <AppText style={layout.fill}>{text}</AppText>
      </Touchable>
      <FieldError error={error} />
      {isDateUntouched && photoDate !== null && photoDate < date && (
        <Button
          variant="muted"
          isSmall
          icon="image-outline"
          label={t('editor.usePhotoDate', { date: formatDate(photoDate, 'date') })}
          onPress={() => selectDate(photoDate)}
        />
      )}
      {isSheetOpen && datePicker.presentation === 'inline' && (
        <Sheet title={t('editor.mealDate')} onClose={() => setIsSheetOpen(false)}>
          <ScrollView contentContainerStyle={styles.calendar}>
            <datePicker.Calendar date={date} maximumDate={getToday()} onSelect={selectDate} />
          </ScrollView>
        </Sheet>
      )}
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  calendar: { alignItems: 'center', paddingBottom: spacing.lg },
});
