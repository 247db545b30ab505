import { create } from 'zustand';

import type { ReceiptFilter, ReceiptStatus } from '@/interfaces/models';

interface ReceiptFilterState extends ReceiptFilter {
  setQuery: (query: string) => void;
  setStatus: (status: ReceiptStatus | null) => void;
  clearFilter: () => void;
}

const EMPTY_FILTER: ReceiptFilter = { query: '', status: null };

export const useReceiptFilterStore = create<ReceiptFilterState>((set) => ({
  ...EMPTY_FILTER,
  setQuery: (query) => set({ query }),
  setStatus: (status) => set({ status }),
  clearFilter: () => set(EMPTY_FILTER),
}));

export function isFilterActive({ query, status }: ReceiptFilter): boolean {
  return query !== '' || status !== null;
}
