import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import type { FavouriteKind } from '@/interfaces/models';

import { FAVOURITE_ICONS } from './FavouriteRow';

interface FavouritesEmptyStateProps {
  kind: FavouriteKind;
  hasQuery: boolean;
  children?: ReactNode;
}

export function FavouritesEmptyState({
  kind,
  hasQuery,
  children,
}: FavouritesEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  if (hasQuery) {
    return (
      <EmptyState
        illustration="search"
        title={t('favourites.noMatchTitle')}
        message={t('favourites.noMatchMessage')}
      />
    );
  }
  return (
    <EmptyState
      illustration={FAVOURITE_ICONS[kind]}
      title={t(`favourites.${kind}.emptyTitle`)}
      message={t(`favourites.${kind}.emptyMessage`)}
    >
      {children}
    </EmptyState>
  );
}
