import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { colors, sizes } from '@/styles/theme';
import { scaleRect } from '@/utils/geometry';
import { moveNearestCorner } from '@/utils/pictureEdit';

import { CropHandle, type CropProps } from './CropHandle';

const HANDLE_EDGES = [
  ['top'],
  ['right'],
  ['bottom'],
  ['left'],
  ['top', 'left'],
  ['top', 'right'],
  ['bottom', 'right'],
  ['bottom', 'left'],
] as const;

/** Dims `children` outside the crop. A tap, as the alternative to dragging, moves a corner. */
export function CropFrame({ children, ...cropProps }: PropsWithChildren<CropProps>): ReactElement {
  const { crop, pictureSize, onChange } = cropProps;
  const { x: left, y: top, width, height } = scaleRect(crop, pictureSize);
  const dimmedAreas: ViewStyle[] = [
    { top: 0, left: 0, right: 0, height: top },
    { top: top + height, left: 0, right: 0, bottom: 0 },
    { top, height, left: 0, width: left },
    { top, height, left: left + width, right: 0 },
  ];

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x, y }) =>
      onChange((current) =>
        moveNearestCorner(current, { x: x / pictureSize.width, y: y / pictureSize.height }),
      ),
    );

  return (
    <View style={styles.frame}>
      <GestureDetector gesture={tapGesture}>
        <View>
          {children}
          {dimmedAreas.map((area, index) => (
            <View key={index} style={[styles.dimmedArea, area]} />
          ))}
          <View style={[styles.outline, { left, top, width, height }]} />
        </View>
      </GestureDetector>
      {HANDLE_EDGES.map((edges) => (
        <CropHandle key={edges.join()} edges={edges} {...cropProps} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: sizes.touchTarget / 2 },
  dimmedArea: { position: 'absolute', backgroundColor: colors.backdrop },
  outline: { position: 'absolute', borderWidth: 1, borderColor: colors.headerText },
});
