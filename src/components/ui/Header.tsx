import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '@/styles/theme';

export function Header({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>{children}</View>;
}

const styles = StyleSheet.create({
  header: {
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.header,
  },
});
