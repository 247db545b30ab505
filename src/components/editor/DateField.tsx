import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { fieldStyles } from '@/components/ui/fieldStyles';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { SheetFooter } from '@/components/ui/SheetFooter';
import { Touchable } from '@/components/ui/Touchable';
import { useReceiptFormContext } from '@/hooks/editor/useReceiptForm';
import { useFormat } from '@/hooks/ui/useFormat';
import { useServices } from '@/providers/ServicesProvider';
import { layout } from '@/styles/layout';
import { getToday } from '@/utils/calendarDate';

export function DateField(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { datePicker } = useServices();
  const {
    field: { ref, value: date, onChange },
    fieldState: { error, invalid },
  } = useController({ control: useReceiptFormContext().control, name: 'mealDate' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const text =
    date === getToday()
      ? t('editor.today', { date: formatDate(date, 'date') })
      : formatDate(date, 'weekdayDate');

  function openPicker(): void {
    if (datePicker.presentation === 'inline') setIsSheetOpen(true);
    else datePicker.openDialog({ date, maximumDate: getToday(), onSelect: onChange });
  }

  return (
    <View style={fieldStyles.field}>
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
      {isSheetOpen && datePicker.presentation === 'inline' && (
        <Sheet title={t('editor.mealDate')} onClose={() => setIsSheetOpen(false)}>
          <ScrollView contentContainerStyle={styles.calendar}>
            <datePicker.Calendar date={date} maximumDate={getToday()} onSelect={onChange} />
          </ScrollView>
          <SheetFooter>
            <Button label={t('common.done')} onPress={() => setIsSheetOpen(false)} />
          </SheetFooter>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { alignItems: 'center' },
});
