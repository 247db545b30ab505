import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/styles/theme';

import { AppText } from './AppText';
import { Avatar } from './Avatar';
import type { IconName } from './Icon';

interface EmptyStateProps {
  illustration: IconName | ReactElement;
  tone?: Tone;
  title: string;
  message: string;
  isOnDark?: boolean;
  /** The buttons that lead on. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  tone,
  title,
  message,
  isOnDark,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <View style={styles.illustration}>
        {typeof illustration === 'string' ? (
          <Avatar icon={illustration} tone={tone} size={72} />
        ) : (
          illustration
        )}
      </View>
      <AppText role="heading" variant="heading" color={isOnDark ? 'headerText' : 'text'} isCentered>
        {title}
      </AppText>
      <AppText color={isOnDark ? 'headerMutedText' : 'mutedText'} isCentered style={styles.message}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
  },
  illustration: { marginBottom: spacing.sm },
  message: { maxWidth: 320 },
  actions: { gap: spacing.md, maxWidth: '100%', marginTop: spacing.md },
});
