import { assert, integer, property, record } from 'fast-check';

import { layOutPicture } from '@/pdf/layOutPicture';
import { PAGE_MARGINS, PAGE_SIZE } from '@/pdf/pageLayout';

const TOLERANCE = 1e-6;
const POINTS_PER_MM = 72 / 25.4;

function assertForAllSizes(checkSegments) {
  const sizes = record({
    width: integer({ min: 1, max: 4000 }),
    height: integer({ min: 1, max: 16_000 }),
  });
  assert(
    property(sizes, (size) => void checkSegments(layOutPicture(size).flat(), size)),
    { seed: 1, numRuns: 500 },
  );
}

test('the segments cover the whole picture', () => {
  assertForAllSizes((segments) => {
    let coveredHeight = 0;
    for (const { pictureRect, visibleRect } of segments) {
      const offset = visibleRect.y - pictureRect.y;
      expect(visibleRect).toMatchObject({ x: pictureRect.x, width: pictureRect.width });
      expect(offset).toBeLessThan(coveredHeight + TOLERANCE);
      coveredHeight = offset + visibleRect.height;
    }
    expect(coveredHeight).toBeCloseTo(segments[0].pictureRect.height);
  });
});

test('every segment is inside the margins', () => {
  assertForAllSizes((segments) => {
    for (const { x, y, width, height } of segments.map(({ visibleRect }) => visibleRect)) {
      expect(x).toBeGreaterThan(PAGE_MARGINS.left - TOLERANCE);
      expect(y).toBeGreaterThan(PAGE_MARGINS.top);
      expect(x + width).toBeLessThan(PAGE_SIZE.width - PAGE_MARGINS.right + TOLERANCE);
      expect(y + height).toBeLessThan(PAGE_SIZE.height - PAGE_MARGINS.bottom + TOLERANCE);
    }
  });
});

test('no picture is distorted', () => {
  assertForAllSizes((segments, size) => {
    for (const { pictureRect } of segments) {
      expect(pictureRect.width / size.width).toBeCloseTo(pictureRect.height / size.height, 6);
    }
  });
});

test.each([
  [929, 4313, [2]],
  [1080, 8000, [2, 1]],
])('a %d × %d bill is 82 mm wide, with the column counts %j', (width, height, expectedCounts) => {
  const pages = layOutPicture({ width, height });

  expect(pages.map((segments) => segments.length)).toEqual(expectedCounts);
  expect(pages[0][0].visibleRect.width / POINTS_PER_MM).toBeCloseTo(82, 0);
});

test('a column repeats the last 16 pt of the previous one', () => {
  const [[first, second]] = layOutPicture({ width: 929, height: 4313 });

  expect(first.visibleRect.height - (second.visibleRect.y - second.pictureRect.y)).toBe(16);
});
