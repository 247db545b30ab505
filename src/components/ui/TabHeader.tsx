import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/styles/layout';
import { sizes, spacing } from '@/styles/theme';

import { AppText } from './AppText';
import { Header } from './Header';

interface TabHeaderProps {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function TabHeader({ title, leading, trailing, children }: TabHeaderProps): ReactElement {
  return (
    <Header>
      <View style={[layout.page, styles.content]}>
        <View style={[layout.row, styles.titleRow]}>
          {leading}
          <AppText role="heading" variant="title" color="headerText" isCompact style={layout.grow}>
            {title}
          </AppText>
          {trailing}
        </View>
        {children}
      </View>
    </Header>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  titleRow: { flexWrap: 'wrap', alignContent: 'center', minHeight: sizes.touchTarget },
});
