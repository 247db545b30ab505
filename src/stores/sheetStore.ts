import { create } from 'zustand';

interface SheetState {
  /** The ids of the open sheets. The last one is on top. */
  openIds: string[];
  addSheet: (id: string) => void;
  removeSheet: (id: string) => void;
}

export const useSheetStore = create<SheetState>((set) => ({
  openIds: [],
  addSheet: (id) => set(({ openIds }) => ({ openIds: [...openIds, id] })),
  removeSheet: (id) =>
    set(({ openIds }) => ({ openIds: openIds.filter((openId) => openId !== id) })),
}));
