import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CardCell } from '@/components/ui/CardCell';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import type { Favourite } from '@/interfaces/models';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/theme';

import { FavouriteRow } from './FavouriteRow';

interface FavouriteCellProps {
  favourite: Favourite;
  isFirst: boolean;
  isLast: boolean;
  onEdit: () => void;
  onDelete: () => void;
}

export function FavouriteCell({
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
        {/* The key resets the swipe when the list recycles this cell. */}
        <SwipeToDelete
          key={id}
          deleteLabel={t('favourites.deleteLabel', { label })}
          onDelete={onDelete}
        >
          {(isSwiped) => (
            <FavouriteRow
              favourite={favourite}
              trailing={
                <AppText variant="caption" color="mutedText" isCompact>
                  {useCount > 0 ? t('favourites.used', { useCount }) : t('favourites.unused')}
                </AppText>
              }
              onPress={() => !isSwiped && onEdit()}
              style={styles.row}
            />
          )}
        </SwipeToDelete>
      </CardCell>
    </View>
  );
}

const styles = StyleSheet.create({
  firstCell: { paddingTop: spacing.lg },
  row: { paddingHorizontal: spacing.lg },
});
