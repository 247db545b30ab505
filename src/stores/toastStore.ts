import { create } from 'zustand';

interface ToastContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** The last toast is the visible one. Those before it have an action that is still available. */
const useToastStore = create<{ toasts: ToastContent[] }>(() => ({ toasts: [] }));

export function useVisibleToast(): ToastContent | undefined {
  return useToastStore(({ toasts }) => toasts.at(-1));
}

export function showToast(message: string, action?: ToastContent['action']): void {
  useToastStore.setState(({ toasts }) => ({
    toasts: [...toasts.filter((toast) => toast.action), { message, action }],
  }));
}

/** Shows the toast that the visible one replaced, so that several removals can be undone in turn. */
export function popToast(): void {
  useToastStore.setState(({ toasts }) => ({ toasts: toasts.slice(0, -1) }));
}

export function clearToasts(): void {
  useToastStore.setState({ toasts: [] });
}
