import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '@/styles/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ActionTileProps extends TouchableProps {
  icon: IconName;
  label: string;
  isPrimary?: boolean;
}

export function ActionTile({
  icon,
  label,
  isPrimary,
  ...touchableProps
}: ActionTileProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      style={[styles.tile, isPrimary && styles.primary]}
      {...touchableProps}
    >
      <Icon name={icon} size={22} />
      <AppText variant="tile" isCentered isCompact>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
  primary: { backgroundColor: colors.accent },
});
