import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CardCell, type CellPosition } from '@/components/ui/CardCell';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import type { Favourite } from '@/interfaces/models';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/theme';

import { FavouriteRow } from './FavouriteRow';

interface FavouriteCellProps extends CellPosition {
  favourite: Favourite;
  onEdit: (favourite: Favourite) => void;
  onDelete: (favourite: Favourite) => void;
}

export const FavouriteCell = memo(function FavouriteCell({
  favourite,
  isFirst,
  isLast,
  onEdit,
  onDelete,
}: FavouriteCellProps): ReactElement {
  const { t } = useTranslation();
  const { id, label, useCount } = favourite;
  return (
    <View style={[layout.page, isFirst && styles.firstCell]}>
      <CardCell isFirst={isFirst} isLast={isLast}>
        <SwipeToDelete
          itemId={id}
          deleteLabel={t('favourites.deleteLabel', { label })}
          onDelete={() => onDelete(favourite)}
        >
          {(isSwiped) => (
            <FavouriteRow
              favourite={favourite}
              trailing={
                <AppText variant="caption" color="mutedText" isCompact>
                  {useCount > 0 ? t('favourites.used', { useCount }) : t('favourites.unused')}
                </AppText>
              }
              onPress={() => !isSwiped && onEdit(favourite)}
              style={styles.row}
            />
          )}
        </SwipeToDelete>
      </CardCell>
    </View>
  );
});

const styles = StyleSheet.create({
  firstCell: { paddingTop: spacing.lg },
  row: { paddingHorizontal: spacing.lg },
});
