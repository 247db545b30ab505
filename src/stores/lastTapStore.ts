import { createStore } from 'zustand';

import type { Point } from '@/interfaces/geometry';

export interface Tap extends Point {
  controlId: string;
  timeMs: number;
}

export const lastTapStore = createStore<{ lastTap: Tap | null }>(() => ({ lastTap: null }));
