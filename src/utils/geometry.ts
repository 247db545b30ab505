import type { Rect, Size } from '@/interfaces/geometry';

/** Returns the largest size with the proportions of `size` that fits into `bounds`. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

/** Returns `size`, reduced in proportion to whole pixels if it has more than `maxPixelCount`. */
export function limitPixelCount({ width, height }: Size, maxPixelCount: number): Size {
  const scale = Math.min(1, Math.sqrt(maxPixelCount / (width * height)));
  return {
    width: Math.max(1, Math.floor(width * scale)),
    height: Math.max(1, Math.floor(height * scale)),
  };
}

/** `rotationDegrees` is a multiple of 90. */
export function rotateSize({ width, height }: Size, rotationDegrees: number): Size {
  return rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Converts a rectangle whose lengths are fractions of `size`. */
export function scaleRect({ x, y, width, height }: Rect, size: Size): Rect {
  return {
    x: x * size.width,
    y: y * size.height,
    width: width * size.width,
    height: height * size.height,
  };
}
