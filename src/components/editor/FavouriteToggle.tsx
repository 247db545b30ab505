import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SwitchRow, type SwitchRowProps } from '@/components/ui/SwitchRow';
import { useIsFavourite } from '@/hooks/favourites/useFavourites';
import type { FavouriteInput } from '@/interfaces/models';
import { layout } from '@/styles/layout';

interface FavouriteToggleProps extends SwitchRowProps {
  input: FavouriteInput;
}

/** A switch, or a note if `input` is a favourite already. */
export function FavouriteToggle({ input, ...switchProps }: FavouriteToggleProps): ReactElement {
  const { t } = useTranslation();
  const isFavourite = useIsFavourite(input);
  if (!isFavourite) return <SwitchRow {...switchProps} />;

  return (
    <View style={[layout.row, styles.note]}>
      <Icon name="star" size={16} color="accentStrong" />
      <AppText variant="caption" color="mutedText">
        {t('editor.inFavourites')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // As high as the switch, so that the content below does not move.
  note: { minHeight: 36 },
});
