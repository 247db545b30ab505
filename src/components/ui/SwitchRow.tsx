import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { colors, sizes, spacing } from '@/styles/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The label toggles too, so that the whole row is a touch target. */
export function SwitchRow({ label, isOn, onChange }: SwitchRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Touchable aria-hidden tabIndex={-1} onPress={() => onChange(!isOn)} style={styles.label}>
        <AppText>{label}</AppText>
      </Touchable>
      <Switch
        aria-label={label}
        value={isOn}
        onValueChange={onChange}
        trackColor={{ false: colors.controlBorder, true: colors.accentStrong }}
        thumbColor={colors.surface}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.xs },
  label: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
});
