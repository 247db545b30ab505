import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, colors, radii, sizes } from '@/styles/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  onHeader: { background: 'headerControl', foreground: 'headerText' },
  muted: { background: 'surfaceMuted', foreground: 'text' },
  plain: { background: 'transparent', foreground: 'mutedText' },
} satisfies Record<string, Record<string, ColorName>>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  variant?: keyof typeof VARIANTS;
  onPress: () => void;
}

export function IconButton({
  icon,
  label,
  variant = 'onHeader',
  onPress,
}: IconButtonProps): ReactElement {
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={22} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
