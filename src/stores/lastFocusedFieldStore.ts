import { create } from 'zustand';

const useLastFocusedFieldStore = create<{ fieldName: string }>(() => ({ fieldName: '' }));

export function setLastFocusedField(fieldName: string): void {
  useLastFocusedFieldStore.setState({ fieldName });
}

/** True from the focus of one of `fieldNames` until another text field gets the focus. */
export function useWasFocusedLast(fieldNames: readonly string[]): boolean {
  return useLastFocusedFieldStore(({ fieldName }) => fieldNames.includes(fieldName));
}
