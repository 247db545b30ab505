import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/styles/theme';

import { Divider } from './Divider';

export interface CellPosition {
  isFirst: boolean;
  isLast: boolean;
}

interface CardCellProps extends CellPosition {
  children: ReactNode;
}

/** Consecutive cells of a virtualized list look like one `Card`. */
export function CardCell({ isFirst, isLast, children }: CardCellProps): ReactElement {
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider isInset />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { backgroundColor: colors.surface, overflow: 'hidden' },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
