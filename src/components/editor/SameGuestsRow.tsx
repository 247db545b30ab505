import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useEditorParams } from '@/hooks/editor/useEditorParams';
import { useGuestActions } from '@/hooks/editor/useGuestActions';
import { useReceiptFormContext } from '@/hooks/editor/useReceiptForm';
import { usePreviousVisit } from '@/hooks/favourites/useSuggestions';
import { useFormat } from '@/hooks/ui/useFormat';
import { layout } from '@/styles/layout';
import { colors, radii, spacing } from '@/styles/theme';
import { cleanAddress } from '@/utils/address';
import { joinNames } from '@/utils/participants';

/** Offers the guests of the latest earlier receipt at the same place. */
export function SameGuestsRow(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { receiptId } = useEditorParams();
  const { addGuest } = useGuestActions();
  const [mealDate, placeName, placeAddress] = useWatch({
    control: useReceiptFormContext().control,
    name: ['mealDate', 'placeName', 'placeAddress'],
  });
  const previousVisit = usePreviousVisit({
    id: receiptId,
    mealDate,
    placeName,
    placeAddress: cleanAddress(placeAddress),
  });
  if (!previousVisit) return null;

  const title = t('guests.sameGuests', { date: formatDate(previousVisit.mealDate, 'dayMonth') });
  const names = joinNames(previousVisit.guests);
  return (
    <Touchable
      aria-label={`${title}: ${names}`}
      onPress={() => previousVisit.guests.forEach(addGuest)}
      style={[layout.row, styles.row]}
    >
      <Icon name="time-outline" size={22} color="accentText" />
      <View style={layout.fill}>
        <AppText variant="captionStrong" color="accentText">
          {title}
        </AppText>
        <AppText variant="caption" color="accentText" numberOfLines={2}>
          {names}
        </AppText>
      </View>
      <Icon name="add-circle" size={26} color="accentText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.md, borderRadius: radii.input, backgroundColor: colors.accentTint },
});
