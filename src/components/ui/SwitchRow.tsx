import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useSlideStyle } from '@/hooks/ui/useSlideStyle';
import { layout } from '@/styles/layout';
import { colors, radii, sizes, spacing } from '@/styles/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

export interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so that it is one large touch target. */
export function SwitchRow({ label, isOn, onChange }: SwitchRowProps): ReactElement {
  const slideStyle = useSlideStyle(isOn ? THUMB_TRAVEL : 0);
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[layout.row, styles.row]}
    >
      <AppText style={layout.fill}>{label}</AppText>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, slideStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, marginVertical: -spacing.xs },
  track: {
    padding: 2,
    paddingRight: 2 + THUMB_TRAVEL,
    borderRadius: radii.round,
    backgroundColor: colors.controlBorder,
  },
  activeTrack: { backgroundColor: colors.accentStrong },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
});
