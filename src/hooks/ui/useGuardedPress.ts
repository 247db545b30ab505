import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { lastTapStore, type Tap } from '@/stores/lastTapStore';
import { sizes } from '@/styles/theme';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Half a touch target, so that a tap on a neighbouring control is not a repeat. */
const DOUBLE_TAP_RADIUS = sizes.touchTarget / 2;

function isRepeat(tap: Tap, lastTap: Tap): boolean {
  return (
    Math.abs(tap.timeMs - lastTap.timeMs) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) < DOUBLE_TAP_RADIUS
  );
}

/**
 * Returns a press handler that ignores the second tap of a double tap, which would hit whatever the
 * first one moved under the finger. An `isRepeatable` control accepts its own second tap.
 */
export function useGuardedPress(
  onPress: () => void,
  isRepeatable = false,
): (event: GestureResponderEvent) => void {
  const controlId = useId();

  return ({ nativeEvent, timeStamp }) => {
    // The event's time, because handling the first tap can delay the handler of the second.
    const tap = { controlId, x: nativeEvent.pageX, y: nativeEvent.pageY, timeMs: timeStamp };
    const { lastTap } = lastTapStore.getState();
    const isIntended = isRepeatable && lastTap?.controlId === controlId;
    if (lastTap && isRepeat(tap, lastTap) && !isIntended) return;

    lastTapStore.setState({ lastTap: tap });
    onPress();
  };
}
