import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/**
 * Returns a function that hides the keyboard once the pending render is committed. A blur in the
 * same tick as a new value would let iOS replace that value with its pending autocorrection.
 */
export function useDeferredKeyboardDismiss(): () => void {
  const [requestCount, setRequestCount] = useState(0);

  useEffect(() => {
    if (requestCount === 0) return;
    const frameId = requestAnimationFrame(() => Keyboard.dismiss());
    return () => cancelAnimationFrame(frameId);
  }, [requestCount]);

  return () => setRequestCount((count) => count + 1);
}
