import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/styles/theme';

export function Divider({ isInset }: { isInset?: boolean }): ReactElement {
  return <View style={[styles.divider, isInset && styles.inset]} />;
}

const styles = StyleSheet.create({
  divider: { height: 1, backgroundColor: colors.divider },
  inset: { marginHorizontal: spacing.lg },
});
