import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useBreakpoints } from '@/hooks/ui/useBreakpoints';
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
  /** Shown below the message, at full width. */
  details?: ReactNode;
  /** The buttons that lead on. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  tone,
  title,
  message,
  isOnDark,
  details,
  children,
}: EmptyStateProps): ReactElement {
  const { isShort } = useBreakpoints();
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <View style={styles.illustration}>
        {typeof illustration === 'string' ? (
          <Avatar icon={illustration} tone={tone} size={isShort ? 48 : 72} />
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
      {details && <View style={styles.details}>{details}</View>}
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
    padding: spacing.lg,
    paddingTop: spacing.xxl,
  },
  illustration: { marginBottom: spacing.sm },
  message: { maxWidth: 320 },
  details: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.sm },
  actions: { gap: spacing.md, maxWidth: '100%', marginTop: spacing.md },
});
