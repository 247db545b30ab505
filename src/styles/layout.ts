import { StyleSheet } from 'react-native';

import { sizes, spacing } from './theme';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  /** Buttons side by side, or stacked if their labels do not fit. */
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tileRow: { flexDirection: 'row', gap: spacing.sm },
  stack: { gap: spacing.md },
  centered: { alignItems: 'center', justifyContent: 'center' },
  page: {
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  scrollContent: { paddingVertical: spacing.lg },
  /** Lets a tab's content scroll clear of the raised "+" button. */
  tabContent: { paddingBottom: 40 },
  twoColumnPage: {
    maxWidth: sizes.twoColumnWidth,
    flexDirection: 'row',
    gap: spacing.xxl,
    paddingHorizontal: spacing.xxl,
  },
});
