import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBreakpoints } from '@/hooks/ui/useBreakpoints';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/theme';

import { AppText } from './AppText';
import { Header } from './Header';
import { IconButton } from './IconButton';

interface StackHeaderProps {
  title?: string;
  subtitle?: string;
  badge?: ReactNode;
  actions?: ReactNode;
}

export function StackHeader({ title, subtitle, badge, actions }: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isNarrow } = useBreakpoints();
  return (
    <Header>
      <View style={[layout.row, styles.content]}>
        <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant={isNarrow ? 'section' : 'heading'}
            color="headerText"
            numberOfLines={1}
            isCompact
          >
            {title}
          </AppText>
          <View style={styles.subtitleRow}>
            {subtitle !== undefined && (
              <AppText variant="caption" color="headerMutedText" isCompact>
                {subtitle}
              </AppText>
            )}
            {badge}
          </View>
        </View>
        {actions}
      </View>
    </Header>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  titles: { flex: 1, paddingLeft: spacing.xs },
  subtitleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
});
