const MAX_BLOCKING_MS = 50;

/** Returns a function for long loops. It lets the UI run if it has not run for a while. */
export function createYielder(): () => Promise<void> {
  let resumedAtMs = performance.now();
  return async () => {
    if (performance.now() - resumedAtMs < MAX_BLOCKING_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    resumedAtMs = performance.now();
  };
}
