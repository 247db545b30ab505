import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/styles/layout';
import { colors, radii, spacing } from '@/styles/theme';

import { Card } from './Card';

const TITLE_WIDTHS = ['70%', '50%', '80%', '60%'] as const;

export function ListSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="progressbar" accessible aria-label={t('common.loading')} style={layout.page}>
      <Card style={styles.card}>
        {TITLE_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, { width }]} />
              <View style={styles.line} />
            </View>
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxl, marginTop: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: { width: 46, height: 48, borderRadius: radii.input, backgroundColor: colors.surfaceMuted },
  lines: { flex: 1, gap: spacing.sm },
  line: {
    width: '40%',
    height: 12,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceMuted,
  },
});
