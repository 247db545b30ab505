import clamp from 'lodash/clamp';

import type { PictureEdit } from '@/interfaces/bill';
import type { Point, Rect, Size } from '@/interfaces/geometry';

import { scaleRect } from './geometry';

export type CropEdge = 'left' | 'top' | 'right' | 'bottom';

export const WHOLE_PICTURE: Rect = { x: 0, y: 0, width: 1, height: 1 };
export const NO_EDIT: PictureEdit = { rotationDegrees: 0, crop: WHOLE_PICTURE };

/** A fraction of the picture's width or height. */
const MIN_CROP_LENGTH = 0.1;

/** Adds a clockwise quarter turn. The crop keeps covering the same part of the picture. */
export function rotateEdit({ rotationDegrees, crop }: PictureEdit): PictureEdit {
  return {
    rotationDegrees: (rotationDegrees + 90) % 360,
    crop: { x: 1 - crop.y - crop.height, y: crop.x, width: crop.height, height: crop.width },
  };
}

/** Moves `edges` by `offset`, as far as the picture and the minimum size allow. */
export function moveCropEdges(crop: Rect, edges: readonly CropEdge[], offset: Point): Rect {
  let { x: left, y: top } = crop;
  let right = left + crop.width;
  let bottom = top + crop.height;
  if (edges.includes('left')) left = clamp(left + offset.x, 0, right - MIN_CROP_LENGTH);
  if (edges.includes('top')) top = clamp(top + offset.y, 0, bottom - MIN_CROP_LENGTH);
  if (edges.includes('right')) right = clamp(right + offset.x, left + MIN_CROP_LENGTH, 1);
  if (edges.includes('bottom')) bottom = clamp(bottom + offset.y, top + MIN_CROP_LENGTH, 1);
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Returns `crop` in whole pixels. The result is inside `size` and never empty. */
export function toPixelRect(crop: Rect, size: Size): Rect {
  const rect = scaleRect(crop, size);
  const x = clamp(Math.round(rect.x), 0, size.width - 1);
  const y = clamp(Math.round(rect.y), 0, size.height - 1);
  return {
    x,
    y,
    width: clamp(Math.round(rect.width), 1, size.width - x),
    height: clamp(Math.round(rect.height), 1, size.height - y),
  };
}

/** Returns the corner between two edges, or the middle of one edge. */
export function getHandlePosition(
  { x, y, width, height }: Rect,
  edges: readonly CropEdge[],
): Point {
  function getFraction(startEdge: CropEdge, endEdge: CropEdge): number {
    if (edges.includes(startEdge)) return 0;
    return edges.includes(endEdge) ? 1 : 0.5;
  }
  return {
    x: x + width * getFraction('left', 'right'),
    y: y + height * getFraction('top', 'bottom'),
  };
}

export function moveNearestCorner(crop: Rect, target: Point): Rect {
  const centre = getHandlePosition(crop, []);
  const edges: CropEdge[] = [
    target.x < centre.x ? 'left' : 'right',
    target.y < centre.y ? 'top' : 'bottom',
  ];
  const corner = getHandlePosition(crop, edges);
  return moveCropEdges(crop, edges, { x: target.x - corner.x, y: target.y - corner.y });
}
