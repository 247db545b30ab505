import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { datePicker } from '@/adapters/datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the options that reach the library: of a dialog on Android, of a component on iOS. */
function openPicker(onSelect?) {
  const options = { date: '2027-01-01', maximumDate: '2027-01-08', onSelect };
  if (Platform.OS === 'android') {
    datePicker.openDialog(options);
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }
  render(<datePicker.Calendar {...options} />);
  return screen.root.props;
}

test('the dates are passed as local midnight', () => {
  expect(openPicker()).toMatchObject({
    value: new Date(2027, 0, 1),
    maximumDate: new Date(2027, 0, 8),
  });
});

test('a selection shortly after midnight keeps its local date', () => {
  const onSelect = jest.fn();

  openPicker(onSelect).onValueChange({}, new Date('2027-01-01T00:30:00+01:00'));

  expect(onSelect).toHaveBeenCalledWith('2027-01-01');
});
