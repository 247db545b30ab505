import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/styles/theme';

export function SheetFooter({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
});
