import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/interfaces/geometry';

/** Returns the size of a view, which is 0 × 0 before its first layout, and its `onLayout` handler. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  return [
    size,
    ({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height }),
  ];
}
