import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useCreateReceipt } from '@/hooks/receipts/useCreateReceipt';
import { layout } from '@/styles/layout';
import { colors, radii, spacing } from '@/styles/theme';

const TABS = [
  { name: 'Receipts', icon: 'receipt', labelKey: 'receipts.title' },
  { name: 'Favourites', icon: 'star', labelKey: 'favourites.title' },
  { name: 'Settings', icon: 'settings', labelKey: 'settings.title' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const createReceipt = useCreateReceipt();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={[layout.page, styles.content]}>
        <View role="tablist" style={styles.tabs}>
          {TABS.map(({ name, icon, labelKey }) => {
            const isSelected = state.routeNames[state.index] === name;
            const color = isSelected ? 'accent' : 'headerText';
            return (
              <Touchable
                key={name}
                role="tab"
                aria-label={t(labelKey)}
                aria-selected={isSelected}
                onPress={() => navigation.navigate(name)}
                style={styles.tab}
              >
                <Icon name={isSelected ? icon : `${icon}-outline`} size={26} color={color} />
                <AppText variant="badge" color={color} numberOfLines={1} isCompact>
                  {t(labelKey)}
                </AppText>
              </Touchable>
            );
          })}
        </View>
        <Touchable aria-label={t('receipts.new')} onPress={createReceipt} style={styles.addButton}>
          <Icon name="add" size={34} color="onAccent" />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.header },
  content: { flexDirection: 'row', gap: spacing.xs, paddingLeft: spacing.sm },
  tabs: { flex: 1, flexDirection: 'row' },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  addButton: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -spacing.xl,
    borderWidth: 3,
    borderColor: colors.header,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
