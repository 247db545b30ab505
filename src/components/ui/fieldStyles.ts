import { StyleSheet } from 'react-native';

import { colors, fonts, radii, sizes, spacing, typography } from '@/styles/theme';

export const fieldStyles = StyleSheet.create({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  // Stays beside the first line of a multiline field.
  icon: { alignSelf: 'flex-start', justifyContent: 'center', height: sizes.input - 2 },
  dashedBox: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
    borderRadius: radii.input,
  },
  focusedBox: { borderColor: colors.accentStrong },
  invalidBox: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
  // No lineHeight: it shifts the text of a TextInput on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingTop: 14,
    paddingBottom: 14,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
});
