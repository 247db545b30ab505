import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/ui/useFormat';
import { layout } from '@/styles/layout';
import { colors, radii, sizes, spacing } from '@/styles/theme';
import { suggestRoundAmounts } from '@/utils/tip';

interface RoundAmountChipsProps {
  totalCents: number;
  onSelect: (paidCents: number) => void;
}

export function RoundAmountChips({
  totalCents,
  onSelect,
}: RoundAmountChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatCents } = useFormat();
  const roundAmounts = suggestRoundAmounts(totalCents);
  if (roundAmounts.length === 0) return null;

  return (
    <View style={layout.buttonRow}>
      {roundAmounts.map(({ paidCents, tipPercent }) => {
        const amount = formatCents(paidCents).replace(/[.,]00(?!\d)/, '');
        return (
          <Touchable
            key={paidCents}
            aria-label={t('editor.roundAmount', { amount, tipPercent })}
            onPress={() => onSelect(paidCents)}
            style={[layout.centered, styles.chip]}
          >
            <AppText variant="bodyStrong" isCompact>
              {amount}
            </AppText>
            <AppText variant="caption" color="mutedText" isCompact>
              {t('editor.percent', { tipPercent })}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceMuted,
  },
});
