import type { ReactElement } from 'react';

import { Icon } from './Icon';

/** Marks a row that opens something. */
export function Chevron(): ReactElement {
  return <Icon name="chevron-forward" color="mutedText" />;
}
