import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/styles/layout';
import { sizes, spacing } from '@/styles/theme';

import { AppText } from './AppText';

interface SectionTitleProps {
  title: string;
  trailing?: ReactNode;
}

export function SectionTitle({ title, trailing }: SectionTitleProps): ReactElement {
  return (
    <View style={[layout.row, styles.row]}>
      <AppText role="heading" variant="section" style={layout.fill}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, marginTop: spacing.sm, paddingHorizontal: spacing.xs },
});
