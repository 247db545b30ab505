import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useBreakpoints } from '@/hooks/ui/useBreakpoints';
import { layout } from '@/styles/layout';
import { type ColorName, colors, radii, sizes, spacing } from '@/styles/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', border: 'accent', text: 'onAccent' },
  secondary: { background: 'surface', border: 'border', text: 'text' },
  muted: { background: 'surfaceMuted', border: 'surfaceMuted', text: 'text' },
  plain: { background: 'transparent', border: 'transparent', text: 'text' },
  danger: { background: 'danger', border: 'danger', text: 'onDanger' },
  dark: { background: 'header', border: 'header', text: 'headerText' },
  onHeader: { background: 'header', border: 'headerBorder', text: 'headerText' },
} satisfies Record<string, Record<string, ColorName>>;

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof VARIANTS;
  isSmall?: boolean;
  icon?: IconName;
  iconColor?: ColorName;
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  isSmall,
  icon,
  iconColor,
  isBusy,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { isNarrow } = useBreakpoints();
  const { background, border, text } = VARIANTS[variant];
  const largeTextVariant = isNarrow ? 'bodyStrong' : 'section';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      style={[
        styles.button,
        isSmall && styles.small,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={colors[text]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={isSmall ? 18 : 22} color={iconColor ?? text} />}
      <AppText
        variant={isSmall ? 'control' : largeTextVariant}
        color={text}
        isCentered
        isCompact
        style={layout.shrink}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    maxWidth: '100%',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.round,
  },
  small: {
    gap: 6,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
});
