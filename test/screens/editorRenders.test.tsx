import * as BillSection from '@/components/bill/BillSection';
import * as EuroAmountFields from '@/components/editor/EuroAmountFields';
import * as OccasionSection from '@/components/editor/OccasionSection';
import * as ParticipantsSection from '@/components/editor/ParticipantsSection';
import * as PlaceSection from '@/components/editor/PlaceSection';

import { advanceTime, renderReceipt, typeText } from '../support/renderApp';

const SECTION_MODULES = {
  BillSection,
  EuroAmountFields,
  OccasionSection,
  ParticipantsSection,
  PlaceSection,
};

const renderSpies = Object.entries(SECTION_MODULES).map(([name, module]) =>
  jest.spyOn(module, name).mockName(name),
);

test.each([
  ['Place name', 'Café', 'PlaceSection'],
  ['Place address', 'Uferweg 2', 'PlaceSection'],
  ['Occasion', 'Messe', 'OccasionSection'],
  ['Bill total', '99', 'EuroAmountFields'],
])('typing in %p and saving %p re-renders only %s', async (label, text, expectedSection) => {
  await renderReceipt();
  renderSpies.forEach((spy) => spy.mockClear());

  await typeText(label, text);
  await advanceTime(1_000);

  const calledSpies = renderSpies.filter((spy) => spy.mock.calls.length > 0);
  expect(calledSpies.map((spy) => spy.getMockName())).toEqual([expectedSection]);
});
