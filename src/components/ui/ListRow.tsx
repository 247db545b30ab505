import type { ReactElement, ReactNode } from 'react';
import {
  type AccessibilityProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { layout } from '@/styles/layout';
import { sizes, spacing } from '@/styles/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface ListRowProps extends AccessibilityProps {
  leading: ReactNode;
  /** A label above the title, which is then a value and takes one line. */
  overline?: string;
  title: string;
  isTitleMuted?: boolean;
  subtitle?: string;
  warning?: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}

function Caption({ text }: { text?: string }): ReactElement | null {
  if (!text) return null;
  return (
    <AppText variant="caption" color="mutedText" numberOfLines={3}>
      {text}
    </AppText>
  );
}

export function ListRow({
  leading,
  overline,
  title,
  isTitleMuted,
  subtitle,
  warning,
  trailing,
  style,
  onPress,
  ...touchableProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={layout.fill}>
        <Caption text={overline} />
        <AppText
          variant={isTitleMuted ? 'body' : 'bodyStrong'}
          color={isTitleMuted ? 'mutedText' : 'text'}
          numberOfLines={overline ? 1 : 3}
        >
          {title}
        </AppText>
        <Caption text={subtitle} />
        {warning !== undefined && (
          <AppText variant="captionStrong" color="danger">
            {warning}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;

  const label = [overline, title, subtitle].filter(Boolean).join(', ');
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.row, style]} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: 10,
  },
});
