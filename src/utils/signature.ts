import clamp from 'lodash/clamp';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import round from 'lodash/round';

import type { Point, Size } from '@/interfaces/geometry';
import { colors } from '@/styles/theme';

export type Stroke = Point[];

export interface Drawing {
  /** The pad's size at the first stroke. It stays the coordinate system when the pad is resized. */
  canvasSize: Size;
  strokes: Stroke[];
}

export const STROKE_WIDTH = 2.6;
/** A stroke whose bounding box has a shorter diagonal is a dot. */
const MIN_STROKE_EXTENT = 12;

function getBounds(points: Point[]): Point & Size {
  const x = minBy(points, 'x')?.x ?? 0;
  const y = minBy(points, 'y')?.y ?? 0;
  const right = maxBy(points, 'x')?.x ?? 0;
  const bottom = maxBy(points, 'y')?.y ?? 0;
  return { x, y, width: right - x, height: bottom - y };
}

function formatNumbers(...values: number[]): string {
  return values.map((value) => round(value, 1)).join(' ');
}

/** Dots alone are not a signature. */
export function isSignature(strokes: Stroke[]): boolean {
  return strokes
    .map(getBounds)
    .some(({ width, height }) => Math.hypot(width, height) >= MIN_STROKE_EXTENT);
}

/** Smooths `stroke` with quadratic curves that end midway between consecutive points. */
export function buildStrokePath(stroke: Stroke): string {
  return stroke
    .map(({ x, y }, index) => {
      const next = stroke[index + 1];
      const moveCommand = index === 0 ? `M${formatNumbers(x, y)}` : '';
      const drawCommand = next
        ? `Q${formatNumbers(x, y, (x + next.x) / 2, (y + next.y) / 2)}`
        : `L${formatNumbers(x + 0.1, y)}`; // The offset gives a single point a visible length.
      return moveCommand + drawCommand;
    })
    .join('');
}

/** Converts a touch on the pad to the coordinates of a canvas that is centred and fitted in it. */
function toCanvasPoint(touch: Point, padSize: Size, canvasSize: Size): Point {
  const scale = Math.min(padSize.width / canvasSize.width, padSize.height / canvasSize.height);
  return {
    x: (clamp(touch.x, 0, padSize.width) - padSize.width / 2) / scale + canvasSize.width / 2,
    y: (clamp(touch.y, 0, padSize.height) - padSize.height / 2) / scale + canvasSize.height / 2,
  };
}

export function startStroke(drawing: Drawing | null, touch: Point, padSize: Size): Drawing {
  const { canvasSize, strokes } = drawing ?? { canvasSize: padSize, strokes: [] };
  return { canvasSize, strokes: [...strokes, [toCanvasPoint(touch, padSize, canvasSize)]] };
}

export function extendStroke(
  { canvasSize, strokes }: Drawing,
  touch: Point,
  padSize: Size,
): Drawing {
  const stroke = [...(strokes.at(-1) ?? []), toCanvasPoint(touch, padSize, canvasSize)];
  return { canvasSize, strokes: [...strokes.slice(0, -1), stroke] };
}

/** Returns an SVG document that is cropped to `strokes`. */
export function buildSignatureSvg(strokes: Stroke[]): string {
  const { x, y, width, height } = getBounds(strokes.flat());
  const margin = STROKE_WIDTH;
  const viewBox = formatNumbers(x - margin, y - margin, width + 2 * margin, height + 2 * margin);
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" preserveAspectRatio="xMinYMax">` +
    `<path d="${strokes.map(buildStrokePath).join('')}" fill="none" stroke="${colors.signatureInk}" ` +
    `stroke-width="${STROKE_WIDTH}" stroke-linecap="round" stroke-linejoin="round"/></svg>`
  );
}
