import debounce from 'lodash/debounce';

const DEBOUNCE_MS = 400;
const MAX_WAIT_MS = 2_000;

export interface Autosaver {
  scheduleSave(): void;
  /** Saves at once if there are unsaved changes. Resolves to `false` if that fails. */
  flushChanges(): Promise<boolean>;
  discardChanges(): void;
}

/** `saveChanges` resolves to `false` on failure, after which the next flush calls it again. */
export function createAutosaver(saveChanges: () => Promise<boolean>): Autosaver {
  let hasUnsavedChanges = false;
  let latestSave = Promise.resolve(true);
  const flushLater = debounce(flushChanges, DEBOUNCE_MS, { maxWait: MAX_WAIT_MS });

  function flushChanges(): Promise<boolean> {
    flushLater.cancel();
    if (hasUnsavedChanges) {
      hasUnsavedChanges = false;
      latestSave = saveChanges().then((isSaved) => {
        if (!isSaved) hasUnsavedChanges = true;
        return isSaved;
      });
    }
    return latestSave;
  }

  return {
    flushChanges,
    scheduleSave() {
      hasUnsavedChanges = true;
      void flushLater();
    },
    discardChanges() {
      flushLater.cancel();
      hasUnsavedChanges = false;
      latestSave = Promise.resolve(true);
    },
  };
}
