import { buildSignatureSvg, extendStroke, isSignature, startStroke } from '@/utils/signature';

const PAD_SIZE = { width: 400, height: 200 };

function drawLine(start, end) {
  return extendStroke(startStroke(null, start, PAD_SIZE), end, PAD_SIZE);
}

test('a dot with a little jitter is not a signature', () => {
  expect(isSignature(drawLine({ x: 50, y: 50 }, { x: 52, y: 51 }).strokes)).toBe(false);
});

test('a line is a signature', () => {
  expect(isSignature(drawLine({ x: 50, y: 50 }, { x: 90, y: 50 }).strokes)).toBe(true);
});

test('a stroke that leaves the pad ends at its edge', () => {
  const { strokes } = drawLine({ x: 50, y: 50 }, { x: 900, y: -40 });
  expect(strokes[0].at(-1)).toEqual({ x: 400, y: 0 });
});

test('a stroke on a resized pad uses the coordinates of the first stroke', () => {
  const drawing = drawLine({ x: 50, y: 50 }, { x: 90, y: 50 });
  const { strokes } = startStroke(drawing, { x: 200, y: 200 }, { width: 200, height: 400 });
  expect(strokes[1]).toEqual([{ x: 400, y: 100 }]);
});

test('the SVG is cropped to the strokes', () => {
  const { strokes } = drawLine({ x: 100, y: 50 }, { x: 200, y: 90 });
  expect(buildSignatureSvg(strokes)).toContain('viewBox="97.4 47.4 105.2 45.2"');
});
