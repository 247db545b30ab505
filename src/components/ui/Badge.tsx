import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, type Tone, tones } from '@/styles/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface BadgeAppearance {
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeAppearance & { label: string }): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <AppText variant="badge" color={foreground} isCompact>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.round,
  },
});
