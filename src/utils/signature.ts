import clamp from 'lodash/clamp';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import round from 'lodash/round';

import type { Point, Rect, Size } from '@/interfaces/geometry';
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

/** The dot on an "i" is closer to the other strokes than this. */
const MAX_DOT_DISTANCE = 40;

/** In points on the PDF. */
const PRINT_SIZE = { width: 200, height: 56 };
const PRINT_STROKE_WIDTH = 1.3;
const MAX_PRINT_SCALE = 1.2;

function getBounds(points: Point[]): Rect {
  const x = minBy(points, 'x')?.x ?? 0;
  const y = minBy(points, 'y')?.y ?? 0;
  const right = maxBy(points, 'x')?.x ?? 0;
  const bottom = maxBy(points, 'y')?.y ?? 0;
  return { x, y, width: right - x, height: bottom - y };
}

function formatNumbers(...values: number[]): string {
  return values.map((value) => round(value, 1)).join(' ');
}

function isLine(stroke: Stroke): boolean {
  const { width, height } = getBounds(stroke);
  return Math.hypot(width, height) >= MIN_STROKE_EXTENT;
}

/** Dots alone are not a signature. */
export function isSignature(strokes: Stroke[]): boolean {
  return strokes.some(isLine);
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

/** A dot far from all lines is an accidental touch. */
function removeStrayDots(strokes: Stroke[]): Stroke[] {
  const { x, y, width, height } = getBounds(strokes.filter(isLine).flat());
  const getDistance = (point: Point): number =>
    Math.hypot(point.x - clamp(point.x, x, x + width), point.y - clamp(point.y, y, y + height));
  return strokes.filter((stroke) => stroke.some((point) => getDistance(point) <= MAX_DOT_DISTANCE));
}

/** Scales `strokes` into the bottom left corner of `PRINT_SIZE`. */
function fitToPrintSize(strokes: Stroke[]): Stroke[] {
  const bounds = getBounds(strokes.flat());
  const margin = PRINT_STROKE_WIDTH;
  const scale = Math.min(
    (PRINT_SIZE.width - 2 * margin) / bounds.width,
    (PRINT_SIZE.height - 2 * margin) / bounds.height,
    MAX_PRINT_SCALE,
  );
  return strokes.map((stroke) =>
    stroke.map(({ x, y }) => ({
      x: margin + (x - bounds.x) * scale,
      y: PRINT_SIZE.height - margin - (bounds.y + bounds.height - y) * scale,
    })),
  );
}

/** Returns an SVG document whose size and line width are the same for every signature. */
export function buildSignatureSvg(strokes: Stroke[]): string {
  const { width, height } = PRINT_SIZE;
  const pathData = fitToPrintSize(removeStrayDots(strokes)).map(buildStrokePath).join('');
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}pt" height="${height}pt" viewBox="0 0 ${width} ${height}">` +
    `<path d="${pathData}" fill="none" stroke="${colors.signatureInk}" ` +
    `stroke-width="${PRINT_STROKE_WIDTH}" stroke-linecap="round" stroke-linejoin="round"/></svg>`
  );
}
