import type { Rect } from './geometry';

export interface PictureEdit {
  /** Clockwise, a multiple of 90. */
  rotationDegrees: number;
  /** The region to keep, in fractions of the rotated picture. */
  crop: Rect;
}
