import { createStore, type StoreApi } from 'zustand';

interface UploadQueueState {
  isConnected: boolean;
  /** The dispatch whose request is in flight. */
  activeDispatchId: string | null;
}

export type UploadQueueStore = StoreApi<UploadQueueState>;

export function createUploadQueueStore(): UploadQueueStore {
  return createStore<UploadQueueState>(() => ({ isConnected: true, activeDispatchId: null }));
}
