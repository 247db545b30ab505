import type { ReactElement } from 'react';

import { Icon } from './Icon';

export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  return isChecked ? (
    <Icon name="checkmark-circle" size={28} color="accentStrong" />
  ) : (
    <Icon name="ellipse-outline" size={28} color="controlBorder" />
  );
}
