import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DatePicker, DatePickerOptions } from '@/interfaces/capture';
import { colors } from '@/styles/theme';
import { parseCalendarDate, toCalendarDate } from '@/utils/calendarDate';

interface NativeOptions {
  mode: 'date';
  value: Date;
  maximumDate: Date;
  onValueChange: (event: unknown, instant: Date) => void;
}

function toNativeOptions({ date, maximumDate, onSelect }: DatePickerOptions): NativeOptions {
  return {
    mode: 'date',
    value: parseCalendarDate(date),
    maximumDate: parseCalendarDate(maximumDate),
    onValueChange: (_event, instant) => onSelect(toCalendarDate(instant)),
  };
}

function Calendar(options: DatePickerOptions): ReactElement {
  return (
    <DateTimePicker
      {...toNativeOptions(options)}
      display="inline"
      themeVariant="light"
      accentColor={colors.accentText}
    />
  );
}

// On Android the component would reopen its dialog whenever a handler's identity changes.
function openDialog(options: DatePickerOptions): void {
  DateTimePickerAndroid.open(toNativeOptions(options));
}

export const datePicker: DatePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', openDialog }
    : { presentation: 'inline', Calendar };
