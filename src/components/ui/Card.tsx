import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '@/styles/theme';

interface CardProps extends ViewProps {
  /** For children that have their own vertical padding. */
  hasRows?: boolean;
}

export function Card({ hasRows, style, ...viewProps }: CardProps): ReactElement {
  return <View style={[styles.card, hasRows && styles.rows, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  rows: { gap: 0, paddingVertical: 0 },
});
