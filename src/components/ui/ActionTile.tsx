import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { layout } from '@/styles/layout';
import { colors, radii, spacing } from '@/styles/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ActionTileProps extends TouchableProps {
  icon: IconName;
  label: string;
  variant?: 'primary' | 'onDark';
  isBusy?: boolean;
}

export function ActionTile({
  icon,
  label,
  variant,
  isBusy,
  style,
  ...touchableProps
}: ActionTileProps): ReactElement {
  const color = variant === 'onDark' ? 'headerText' : 'text';

  return (
    <Touchable
      aria-label={label}
      style={[styles.tile, variant && styles[variant], style]}
      {...touchableProps}
    >
      <View style={[layout.centered, styles.icon]}>
        {isBusy ? (
          <ActivityIndicator color={colors[color]} aria-hidden />
        ) : (
          <Icon name={icon} size={22} color={color} />
        )}
      </View>
      <AppText variant="tile" color={color} isCentered isCompact>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
  icon: { height: 24 },
  primary: { backgroundColor: colors.accent },
  onDark: { backgroundColor: colors.headerControl },
});
