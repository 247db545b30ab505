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

describe('buildSignatureSvg', () => {
  const LINE = [
    { x: 100, y: 80 },
    { x: 300, y: 140 },
  ];

  test.each([
    [70, 16],
    [380, 180],
  ])('gives a %d × %d signature a line of 1.3 pt', (width, height) => {
    const svg = buildSignatureSvg([
      [
        { x: 0, y: 0 },
        { x: width, y: height },
      ],
    ]);

    expect(svg).toMatch(/width="200pt" height="56pt" viewBox="0 0 200 56".*stroke-width="1.3"/);
  });

  test("ignores a dot in the pad's corner", () => {
    expect(buildSignatureSvg([LINE, [{ x: 395, y: 5 }]])).toBe(buildSignatureSvg([LINE]));
  });

  test('keeps a dot just above the lines', () => {
    expect(buildSignatureSvg([LINE, [{ x: 150, y: 60 }]]).match(/M\d/g)).toHaveLength(2);
  });
});
