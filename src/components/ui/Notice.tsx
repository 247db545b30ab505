import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { layout } from '@/styles/layout';
import { colors, radii, sizes, spacing, tones } from '@/styles/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { type Action, LinkButton } from './LinkButton';
import { Touchable } from './Touchable';

const ICONS = {
  warning: 'bulb-outline',
  info: 'information-circle-outline',
  danger: 'alert-circle',
  success: 'checkmark-circle-outline',
} satisfies Record<string, IconName>;

interface NoticeProps {
  tone: keyof typeof ICONS;
  icon?: IconName;
  message: string;
  /** Beside the message, or below it if both do not fit. */
  action?: Action;
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  tone,
  icon = ICONS[tone],
  message,
  action,
  onDismiss,
  style,
}: NoticeProps): ReactElement {
  const { t } = useTranslation();
  const { foreground, background } = tones[tone];
  useAnnouncement(message);

  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[layout.row, styles.notice, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} color={foreground} />
      <View style={styles.content}>
        <AppText variant="caption" color={foreground} style={styles.message}>
          {message}
        </AppText>
        {action && <LinkButton {...action} color={foreground} style={styles.action} />}
      </View>
      {onDismiss && (
        <Touchable
          aria-label={t('common.dismiss')}
          onPress={onDismiss}
          style={[layout.centered, styles.dismissButton]}
        >
          <Icon name="close" size={18} color={foreground} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.input },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
  action: { marginVertical: -spacing.md },
  dismissButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -spacing.md,
    marginLeft: -spacing.sm,
  },
});
