import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@/styles/layout';
import { colors, sizes, spacing } from '@/styles/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface DarkScreenProps {
  title: string;
  action?: ReactNode;
  /** Defaults to leaving the screen. */
  onClose?: () => void;
  children: ReactNode;
}

/** The frame of the camera and of the full-screen viewers. */
export function DarkScreen({ title, action, onClose, children }: DarkScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={styles.header}>
        <IconButton icon="close" label={t('common.close')} onPress={onClose ?? navigation.goBack} />
        <AppText
          role="heading"
          variant="section"
          color="headerText"
          isCentered
          isCompact
          numberOfLines={1}
          style={layout.fill}
        >
          {title}
        </AppText>
        <View style={styles.action}>{action}</View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.header },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.md },
  action: { width: sizes.touchTarget },
});
