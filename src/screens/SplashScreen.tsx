import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/ui/Logo';

/** Looks like the native splash screen, which cannot be shown again after a restart. */
export function SplashScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="progressbar" accessible aria-label={t('common.loading')} style={styles.screen}>
      <Logo size={140} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
