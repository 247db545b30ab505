import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Rect, Size } from '@/interfaces/geometry';
import { layout } from '@/styles/layout';
import { colors, radii, sizes } from '@/styles/theme';
import { type CropEdge, getHandlePosition, moveCropEdges } from '@/utils/pictureEdit';

/** What one swipe of a screen reader moves an edge by, as a fraction of the picture. */
const ACCESSIBILITY_STEP = 0.05;
const CORNER_LINE_WIDTH = 5;
const CORNER_SIZE = 28;

export interface CropProps {
  crop: Rect;
  pictureSize: Size;
  onChange: (updateCrop: (crop: Rect) => Rect) => void;
}

interface CropHandleProps extends CropProps {
  /** Two for a corner. */
  edges: readonly [CropEdge] | readonly [CropEdge, CropEdge];
}

function getCornerStyle(edges: readonly CropEdge[]): ViewStyle {
  const inset = (sizes.touchTarget - CORNER_LINE_WIDTH) / 2;
  const isTop = edges.includes('top');
  const isLeft = edges.includes('left');
  return {
    [isTop ? 'top' : 'bottom']: inset,
    [isLeft ? 'left' : 'right']: inset,
    transform: [{ scaleX: isLeft ? 1 : -1 }, { scaleY: isTop ? 1 : -1 }],
  };
}

/** Its parent extends half a touch target beyond the picture on each side. */
export function CropHandle({
  edges,
  crop,
  pictureSize: { width, height },
  onChange,
}: CropHandleProps): ReactElement {
  const { t } = useTranslation();
  const { x, y } = getHandlePosition(crop, edges);
  const style = [layout.centered, styles.handle, { left: x * width, top: y * height }];

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(`crop-${edges.join('-')}`)
        .runOnJS(true)
        .minDistance(0)
        .onChange(({ changeX, changeY }) =>
          onChange((current) =>
            moveCropEdges(current, edges, { x: changeX / width, y: changeY / height }),
          ),
        ),
    [edges, onChange, width, height],
  );

  function renderEdge(edge: CropEdge): ReactElement {
    const isVertical = edge === 'left' || edge === 'right';
    return (
      <View
        role="slider"
        accessible
        aria-label={t(`crop.edge.${edge}`)}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(100 * (isVertical ? x : y))}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => {
          const step =
            nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
          onChange((current) => moveCropEdges(current, edges, { x: step, y: step }));
        }}
        style={style}
      >
        <View style={[styles.bar, isVertical && styles.verticalBar]} />
      </View>
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      {edges.length === 1 ? (
        renderEdge(edges[0])
      ) : (
        <View style={style}>
          <View style={[styles.corner, getCornerStyle(edges)]} />
        </View>
      )}
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { position: 'absolute', width: sizes.touchTarget, height: sizes.touchTarget },
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderTopWidth: CORNER_LINE_WIDTH,
    borderLeftWidth: CORNER_LINE_WIDTH,
    borderTopLeftRadius: 6,
    borderColor: colors.accent,
  },
  bar: { width: 24, height: 4, borderRadius: radii.round, backgroundColor: colors.accent },
  verticalBar: { width: 4, height: 24 },
});
