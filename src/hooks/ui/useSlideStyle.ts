import type { ViewStyle } from 'react-native';
import { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/styles/theme';

/** Animates a view to `offsetX`. Reanimated skips the animation under Reduce Motion. */
export function useSlideStyle(offsetX: number): ReturnType<typeof useAnimatedStyle<ViewStyle>> {
  return useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateX: withTiming(offsetX, { duration: ANIMATION_DURATION_MS }) }],
  }));
}
