import mapValues from 'lodash/mapValues';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  type ColorName,
  colors,
  MAX_COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  typography,
} from '@/styles/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
  /** Limits enlargement, for text in a container that cannot scroll. */
  isCompact?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isCompact,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      style={[variantStyles[variant], colorStyles[color], isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const variantStyles = StyleSheet.create(typography);
const colorStyles = StyleSheet.create(mapValues(colors, (color) => ({ color })));

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
