import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import type { IconName } from '@/components/ui/Icon';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import type { Favourite, FavouriteKind } from '@/interfaces/models';

export const FAVOURITE_ICONS: Record<FavouriteKind, IconName> = {
  person: 'people-outline',
  place: 'restaurant-outline',
  occasion: 'chatbubbles-outline',
};

interface FavouriteRowProps extends Partial<ListRowProps> {
  favourite: Favourite;
}

export function FavouriteRow({ favourite, ...rowProps }: FavouriteRowProps): ReactElement {
  const { kind, label, detail } = favourite;
  return (
    <ListRow
      leading={
        kind === 'person' ? <Avatar name={label} /> : <Avatar icon={FAVOURITE_ICONS[kind]} />
      }
      title={label}
      subtitle={detail}
      {...rowProps}
    />
  );
}
