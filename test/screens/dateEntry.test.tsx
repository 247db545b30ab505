import { screen } from '@testing-library/react-native';

import { pressButtons, renderApp, runStep } from '../support/renderApp';
import { addDraft, createServices } from '../support/services';

const Calendar = jest.fn(() => null);

beforeEach(async () => {
  const services = await createServices();
  services.datePicker = { presentation: 'inline', Calendar };
  await addDraft(services, { mealDate: '2025-03-07' });
  await renderApp(services);
  await pressButtons(/^Trattoria/, /^Date/);
});

function selectDate(date) {
  return runStep(() => Calendar.mock.lastCall[0].onSelect(date));
}

test('the calendar closes when a day is picked', async () => {
  await selectDate('2025-03-05');

  expect(screen.queryByText('Date of the meal')).toBeNull();
});

test('the calendar stays open when only the month changes', async () => {
  await selectDate('2025-02-07');

  expect(screen.getByText('Date of the meal')).toBeOnTheScreen();
});
