import { create } from 'zustand';

interface FocusState {
  /** The form field that was focused last. A blur does not reset it. */
  lastFocusedName: string | null;
}

export const useFocusStore = create<FocusState>(() => ({ lastFocusedName: null }));
