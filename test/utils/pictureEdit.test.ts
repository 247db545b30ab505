import {
  moveCropEdges,
  moveNearestCorner,
  rotateEdit,
  toPixelRect,
  WHOLE_PICTURE,
} from '@/utils/pictureEdit';

const CROP = { x: 0.25, y: 0.5, width: 0.5, height: 0.25 };

test('a quarter turn moves the crop with the picture', () => {
  expect(rotateEdit({ rotationDegrees: 270, crop: CROP })).toEqual({
    rotationDegrees: 0,
    crop: { x: 0.25, y: 0.25, width: 0.25, height: 0.5 },
  });
});

test.each([
  [['top', 'left'], { x: 0.125, y: 0.375, width: 0.625, height: 0.375 }],
  [['right'], { ...CROP, width: 0.375 }],
  [['bottom'], { ...CROP, height: 0.125 }],
])('dragging the edges %j leaves the others in position', (edges, expectedCrop) => {
  expect(moveCropEdges(CROP, edges, { x: -0.125, y: -0.125 })).toEqual(expectedCrop);
});

test("an edge stops at the picture's border", () => {
  expect(moveCropEdges(CROP, ['right'], { x: 5, y: 0 })).toEqual({ ...CROP, width: 0.75 });
});

test('an edge stops before the opposite one', () => {
  expect(moveCropEdges(CROP, ['left'], { x: 5, y: 0 }).width).toBeCloseTo(0.1);
});

test('rounding keeps a pixel rectangle inside the picture', () => {
  const crop = { x: 0.5, y: 0.5, width: 0.5, height: 0.5 };

  expect(toPixelRect(crop, { width: 101, height: 1 })).toEqual({
    x: 51,
    y: 0,
    width: 50,
    height: 1,
  });
});

test('a tap moves the nearest corner to its position', () => {
  expect(moveNearestCorner(WHOLE_PICTURE, { x: 0.75, y: 0.25 })).toEqual({
    x: 0,
    y: 0.25,
    width: 0.75,
    height: 0.75,
  });
});
