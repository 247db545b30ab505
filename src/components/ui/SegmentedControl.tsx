import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useLayoutSize } from '@/hooks/ui/useLayoutSize';
import { useSlideStyle } from '@/hooks/ui/useSlideStyle';
import { colors, radii, sizes } from '@/styles/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  values,
  selectedValue,
  getLabel,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const [trackSize, measureTrack] = useLayoutSize();
  const segmentWidth = trackSize.width / values.length;
  const slideStyle = useSlideStyle(segmentWidth * values.indexOf(selectedValue));
  return (
    <View style={styles.control}>
      <View role="tablist" style={styles.track} onLayout={measureTrack}>
        <Animated.View style={[styles.indicator, { width: segmentWidth }, slideStyle]} />
        {values.map((value) => (
          <Touchable
            key={value}
            role="tab"
            aria-selected={value === selectedValue}
            onPress={() => onSelect(value)}
            style={styles.segment}
          >
            <AppText
              variant={value === selectedValue ? 'bodyStrong' : 'body'}
              numberOfLines={1}
              isCompact
            >
              {getLabel(value)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { padding: 3, borderRadius: radii.round, backgroundColor: colors.surface },
  track: { flexDirection: 'row' },
  indicator: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
});
