import * as portal from '@gorhom/portal';
import { screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';
import Toast from 'react-native-toast-message';

import { openKeyboard } from '../support/fakeKeyboard';
import { pressButtons, renderReceipt, runStep, typeText } from '../support/renderApp';

jest.mock('@gorhom/portal', () => {
  const actual = jest.requireActual('@gorhom/portal');
  return { ...actual, Portal: jest.fn((props) => <actual.Portal {...props} />) };
});

beforeEach(() => renderReceipt());

test('a sheet is visible to screen readers from its first render', async () => {
  portal.Portal.mockClear();

  await pressButtons('Add manually');

  const [[{ children: firstBackdrop }]] = portal.Portal.mock.calls;
  expect(firstBackdrop.props['aria-hidden']).toBe(false);
});

test('a sheet that another one covers is hidden from screen readers', async () => {
  await pressButtons('Add manually');
  await typeText('Name', 'Lena');

  await pressButtons('Close');

  expect(screen.queryByLabelText('Name')).toBeNull();
});

test.each([
  ['the keyboard', () => runStep(openKeyboard)],
  ['a sheet', () => pressButtons('Add manually')],
])('a toast moves to the top when %s opens', async (_description, openOverlay) => {
  const show = jest.spyOn(Toast, 'show');
  await pressButtons('Remove Dr. Anna Müller');
  expect(show.mock.lastCall[0].position).toBe('bottom');

  await openOverlay();

  expect(show.mock.lastCall[0].position).toBe('top');
});

test('the signature screen is a card without a back gesture', async () => {
  await pressButtons('Check & sign');

  const nativeScreens = screen.UNSAFE_getAllByType(ScreenStackItem);
  expect(nativeScreens.at(-1).props).toMatchObject({
    stackPresentation: 'push',
    gestureEnabled: false,
  });
});
