import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useGuestActions } from '@/hooks/editor/useGuestActions';
import { useReceiptFormContext } from '@/hooks/editor/useReceiptForm';
import { useFormat } from '@/hooks/ui/useFormat';
import { useServices } from '@/providers/ServicesProvider';
import { findPreviousVisit } from '@/services/favourites/suggestions';
import { layout } from '@/styles/layout';
import { colors, radii, spacing } from '@/styles/theme';
import { joinNames } from '@/utils/participants';

/** Offers the guests of the latest earlier receipt at the same place. */
export function SameGuestsRow(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const services = useServices();
  const { addGuest } = useGuestActions();
  const [id, mealDate, placeName, placeAddress] = useWatch({
    control: useReceiptFormContext().control,
    name: ['id', 'mealDate', 'placeName', 'placeAddress'],
  });
  const visit = { id, mealDate, placeName, placeAddress };
  const { data: previousVisit } = useQuery({
    queryKey: ['previousVisit', visit],
    queryFn: () => findPreviousVisit(services, visit),
    enabled: placeName !== '' && placeAddress !== '',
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
