import { create } from 'zustand';

export const KEYBOARD_ANIMATION_MS = 250;

export const useFakeKeyboardState = create(() => ({ isVisible: false, height: 0 }));

export function openKeyboard() {
  useFakeKeyboardState.setState({ isVisible: true, height: 300 });
}

/** Like `KeyboardController.dismiss`, it resolves once the closing animation has ended. */
export async function dismissFakeKeyboard() {
  if (!useFakeKeyboardState.getState().isVisible) return;
  await new Promise((resolve) => setTimeout(resolve, KEYBOARD_ANIMATION_MS));
  resetKeyboard();
}

export function resetKeyboard() {
  useFakeKeyboardState.setState(useFakeKeyboardState.getInitialState());
}
