import chunk from 'lodash/chunk';
import times from 'lodash/times';

import type { Rect, Size } from '@/interfaces/geometry';
import { fitSize } from '@/utils/geometry';

import { PAGE_MARGINS, PAGE_SIZE } from './pageLayout';

/** A region of a picture on a page. Lengths are points, measured from the top left corner. */
export interface PictureSegment {
  /** The position of the whole picture, which can extend beyond the page. */
  pictureRect: Rect;
  visibleRect: Rect;
}

const POINTS_PER_MM = 72 / 25.4;
const MIN_LEGIBLE_WIDTH = 75 * POINTS_PER_MM;
const HEADER_HEIGHT = 32;

const AREA: Rect = {
  x: PAGE_MARGINS.left,
  y: PAGE_MARGINS.top + HEADER_HEIGHT,
  width: PAGE_SIZE.width - PAGE_MARGINS.left - PAGE_MARGINS.right,
  height: PAGE_SIZE.height - PAGE_MARGINS.top - HEADER_HEIGHT - PAGE_MARGINS.bottom,
};

const COLUMNS_PER_PAGE = 2;
const COLUMN_GAP = 18;
const COLUMN_LABEL_HEIGHT = 14;
const COLUMN_WIDTH = (AREA.width - COLUMN_GAP) / COLUMNS_PER_PAGE;
const COLUMN_HEIGHT = AREA.height - COLUMN_LABEL_HEIGHT;

/** About one line of a bill, so that a line that is cut is whole in one of the two columns. */
const COLUMN_OVERLAP = 16;
const COLUMN_ADVANCE = COLUMN_HEIGHT - COLUMN_OVERLAP;

/** Almost five metres of paper. A longer picture is printed narrower. */
const MAX_STRIP_HEIGHT = 20 * COLUMN_ADVANCE;

function layOutColumns(pictureSize: Size): PictureSegment[] {
  const { width, height } = fitSize(pictureSize, { width: COLUMN_WIDTH, height: MAX_STRIP_HEIGHT });
  const columnCount = Math.ceil((height - COLUMN_OVERLAP) / COLUMN_ADVANCE);

  return times(columnCount, (index) => {
    const x = AREA.x + (index % COLUMNS_PER_PAGE) * (COLUMN_WIDTH + COLUMN_GAP);
    const y = AREA.y + COLUMN_LABEL_HEIGHT;
    const offset = index * COLUMN_ADVANCE;
    return {
      pictureRect: { x, y: y - offset, width, height },
      visibleRect: { x, y, width, height: Math.min(COLUMN_HEIGHT, height - offset) },
    };
  });
}

/** Returns the segments of each page. A picture that would be too narrow continues in columns. */
export function layOutPicture(pictureSize: Size): PictureSegment[][] {
  const size = fitSize(pictureSize, AREA);
  if (size.width < MIN_LEGIBLE_WIDTH) return chunk(layOutColumns(pictureSize), COLUMNS_PER_PAGE);

  const rect = { ...size, x: AREA.x + (AREA.width - size.width) / 2, y: AREA.y };
  return [[{ pictureRect: rect, visibleRect: rect }]];
}
