import type { ReactElement, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

import { useGuardedPress } from '@/hooks/ui/useGuardedPress';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  /** Two quick taps are two actions. */
  isRepeatable?: boolean;
  onPress: () => void;
}

/** The base of every control: it has a role and shows that it is pressed or disabled. */
export function Touchable({
  style,
  disabled,
  isRepeatable,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const handlePress = useGuardedPress(onPress, isRepeatable);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
