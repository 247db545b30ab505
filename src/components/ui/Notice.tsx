import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { layout } from '@/styles/layout';
import { colors, radii, spacing, tones } from '@/styles/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { type Action, LinkButton } from './LinkButton';

const ICONS = {
  warning: 'bulb-outline',
  info: 'information-circle-outline',
  danger: 'alert-circle',
} satisfies Record<string, IconName>;

interface NoticeProps {
  tone: keyof typeof ICONS;
  message: string;
  action?: Action;
}

export function Notice({ tone, message, action }: NoticeProps): ReactElement {
  const { foreground, background } = tones[tone];
  useAnnouncement(message);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[
        styles.notice,
        tone === 'danger' && styles.alert,
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon name={ICONS[tone]} color={foreground} />
      <View style={layout.fill}>
        <AppText variant="caption" color={foreground}>
          {message}
        </AppText>
        {action && <LinkButton {...action} color={foreground} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radii.input },
  alert: { borderWidth: 1, borderColor: colors.danger },
  action: { marginTop: -spacing.xs, marginBottom: -spacing.md },
});
