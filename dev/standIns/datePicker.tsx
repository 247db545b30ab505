import type { ReactElement } from 'react';

import type { DatePicker, DatePickerOptions } from '@/interfaces/capture';
import { colors, fonts, radii, spacing } from '@/styles/theme';

function Calendar({ date, maximumDate, onSelect }: DatePickerOptions): ReactElement {
  return (
    <input
      type="date"
      aria-label="Calendar"
      defaultValue={date}
      min="2000-01-01"
      max={maximumDate}
      required
      onChange={({ target }) => target.validity.valid && onSelect(target.value)}
      style={{
        margin: spacing.lg,
        padding: spacing.lg,
        border: `1px solid ${colors.border}`,
        borderRadius: radii.input,
        font: `22px ${fonts.regular}`,
      }}
    />
  );
}

export const datePicker: DatePicker = { presentation: 'inline', Calendar };
