import { Fragment, type ReactElement } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';

interface RowCardProps<Item> {
  items: Item[];
  renderRow: (item: Item) => ReactElement;
  role?: 'list';
}

/** A card with one row for each item. */
export function RowCard<Item extends { id: string }>({
  items,
  renderRow,
  role,
}: RowCardProps<Item>): ReactElement {
  return (
    <Card hasRows role={role}>
      {items.map((item, index) => (
        <Fragment key={item.id}>
          {index > 0 && <Divider />}
          {renderRow(item)}
        </Fragment>
      ))}
    </Card>
  );
}
