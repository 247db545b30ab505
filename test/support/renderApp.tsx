import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createRootComponent } from '@/App';
import { setBackupState } from '@/stores/backupStore';
import { useReceiptFilterStore } from '@/stores/receiptFilterStore';
import { clearToasts } from '@/stores/toastStore';

import { resetKeyboard } from './fakeKeyboard';
import { addCompleteReceipt, createServices } from './services';

jest.useFakeTimers();
configure({ asyncUtilTimeout: 5_000 });

let lastTapTimeMs = 0;

beforeEach(() => {
  clearToasts();
  resetKeyboard();
  setBackupState(null);
  useReceiptFilterStore.getState().clearFilter();
});

/** Resolves to the root component, without waiting for any screen. */
export async function renderRoot(adapters) {
  const Root = createRootComponent(adapters);
  render(<Root />);
  await advanceTime();
  return Root;
}

export async function renderApp(services) {
  await renderRoot(services);
  await screen.findByRole('tab', { name: 'Receipts' });
  await advanceTime();
}

/** Stores a receipt with `addReceipt`, renders the app and opens the receipt's row. */
export async function renderReceipt(addReceipt = addCompleteReceipt) {
  const services = await createServices();
  const receiptId = await addReceipt(services);
  await renderApp(services);
  await pressButtons(/^Trattoria/);
  return { services, receiptId };
}

/** The default lets queries and renders finish, but stays below the autosave's delay. */
export function advanceTime(durationMs = 200) {
  return runStep(async () => undefined, durationMs);
}

/** Runs `step` and then advances the clock. A render can start a query, hence several rounds. */
export async function runStep(step, durationMs = 200) {
  await act(async () => step());
  for (let round = 0; round < 4; round++)
    await act(() => jest.advanceTimersByTimeAsync(durationMs / 4));
}

/** Returns the last match, which is the topmost one. */
export function getButton(name) {
  return screen.getAllByRole('button', { name }).at(-1);
}

/** By default, a tap is too long after the previous one to form a double tap with it. */
function fireTap(element, { delayMs = 1_000, pageY = 0 } = {}) {
  lastTapTimeMs += delayMs;
  fireEvent.press(element, { nativeEvent: { pageX: 0, pageY }, timeStamp: lastTapTimeMs });
}

export function tapElement(element, tap?) {
  return runStep(() => fireTap(element, tap));
}

export async function pressButtons(...names) {
  for (const name of names) await tapElement(getButton(name));
}

export function pressTab(name) {
  return tapElement(screen.getByRole('tab', { name }));
}

/** Presses again before the first press has been handled. */
export function pressButtonTwice(name) {
  const button = getButton(name);
  return runStep(() => {
    fireTap(button);
    fireTap(button);
  });
}

export function turnSwitchOn(name, index = 0) {
  return runStep(() => fireEvent(screen.getAllByLabelText(name).at(index), 'valueChange', true));
}

export function fireFieldEvent(label, eventName) {
  return runStep(() => fireEvent(screen.getByLabelText(label), eventName));
}

export function typeText(label, text) {
  return runStep(() => fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text));
}

export async function drawStroke(
  points = [
    { x: 20, y: 20 },
    { x: 60, y: 90 },
    { x: 150, y: 40 },
  ],
) {
  const layout = { width: 300, height: 200 };
  fireEvent(screen.getByLabelText('Signature pad'), 'layout', { nativeEvent: { layout } });
  await advanceTime();
  await runStep(() => fireGestureHandler(getByGestureTestId('signature'), points));
}
