import { fireEvent, screen, within } from '@testing-library/react-native';
import { Keyboard, ScrollView, View } from 'react-native';

import { KEYBOARD_ANIMATION_MS, openKeyboard } from '../support/fakeKeyboard';
import { advanceTime, pressButtons, renderReceipt, runStep, typeText } from '../support/renderApp';
import { addFavourite } from '../support/services';

afterEach(() => jest.restoreAllMocks());

describe('"Check & sign" with an open keyboard and no address', () => {
  const { measureLayout } = View.prototype;
  const { scrollTo } = ScrollView.prototype;

  beforeEach(async () => {
    await renderReceipt();
    await typeText('Place address', '');
    await runStep(openKeyboard);
    measureLayout.mockImplementation((_parent, onMeasure) => onMeasure(0, 500));
    scrollTo.mockClear();
    await pressButtons('Check & sign');
  });

  test('scrolls only after the keyboard has closed', async () => {
    expect(scrollTo).not.toHaveBeenCalled();

    await advanceTime(KEYBOARD_ANIMATION_MS);

    expect(scrollTo).toHaveBeenCalledTimes(1);
  });

  test('scrolls to the field and not to its section', async () => {
    await advanceTime(KEYBOARD_ANIMATION_MS);

    const target = screen.UNSAFE_root.find(
      ({ instance }) => instance === measureLayout.mock.contexts.at(-1),
    );
    expect(within(target).getByLabelText('Place address')).toBeVisible();
    expect(within(target).queryByLabelText('Place name')).toBeNull();
  });
});

test('a tapped occasion is in its field before the keyboard is dismissed', async () => {
  const { services } = await renderReceipt();
  await runStep(() => addFavourite(services, 'occasion', 'Jahresplanung Einkauf'));
  await runStep(() => fireEvent(screen.getByLabelText('Occasion'), 'focus'));
  await typeText('Occasion', 'Jahrespl');
  const dismiss = jest
    .spyOn(Keyboard, 'dismiss')
    .mockImplementation(() => screen.getByLabelText('Occasion').props.value);

  await pressButtons('Jahresplanung Einkauf');

  expect(dismiss.mock.results).toMatchObject([{ value: 'Jahresplanung Einkauf' }]);
});

test('the button above the number pad has the interface language', async () => {
  const { services } = await renderReceipt();
  services.system.getLanguage.mockReturnValue('de');
  await runStep(services.system.enterForeground);

  expect(screen.getByLabelText('Rechnungsbetrag')).toHaveProp(
    'inputAccessoryViewButtonLabel',
    'Weiter',
  );
  expect(screen.getByLabelText('Trinkgeld')).toHaveProp('inputAccessoryViewButtonLabel', 'Fertig');
});
