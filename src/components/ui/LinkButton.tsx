import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, sizes, spacing } from '@/styles/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
}

interface LinkButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
}

export function LinkButton({
  label,
  icon,
  color = 'accentText',
  style,
  ...touchableProps
}: LinkButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} style={[styles.link, style]} {...touchableProps}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="captionStrong" color={color} isCompact>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});
