import { ImageManipulator } from 'expo-image-manipulator';

import { imageProcessor } from '@/adapters/imageProcessor';

function mockSourceImage(width, height) {
  const image = {
    width,
    height,
    saveAsync: jest.fn(async () => ({ uri: 'file:///cache/1.jpg' })),
    release: jest.fn(),
  };
  const context = {
    renderAsync: jest.fn(async () => image),
    resize: jest.fn(),
    rotate: jest.fn(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate = () => context;
  return { context, image };
}

test('a photo is encoded as JPEG at quality 0.7', async () => {
  const { image } = mockSourceImage(800, 600);

  expect(await imageProcessor.normalizePhoto('1.heic', 0)).toBe('file:///cache/1.jpg');
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
});

test('a small photo is not enlarged', async () => {
  const { context } = mockSourceImage(800, 600);

  await imageProcessor.normalizePhoto('1.heic', 0);

  expect(context.resize).not.toHaveBeenCalled();
});

test.each([
  [3024, 4032],
  [8064, 6048],
  [1080, 8000],
])('a %d × %d photo shrinks to just under 4.5 megapixels', async (width, height) => {
  const { context } = mockSourceImage(width, height);

  await imageProcessor.normalizePhoto('1.heic', 0);

  const [size] = context.resize.mock.lastCall;
  const pixelCount = size.width * Math.ceil((size.width * height) / width);
  expect(size.height).toBeUndefined();
  expect(pixelCount).toBeLessThanOrEqual(4_500_000);
  expect(pixelCount).toBeGreaterThan(4_450_000);
});

test('the rotation is applied', async () => {
  const { context } = mockSourceImage(800, 600);

  await imageProcessor.normalizePhoto('1.heic', 270);

  expect(context.rotate).toHaveBeenCalledWith(270);
});

test('a decoding error releases the native context', async () => {
  const { context } = mockSourceImage(800, 600);
  context.renderAsync.mockRejectedValue(new Error('decoding failed'));

  await expect(imageProcessor.normalizePhoto('1.txt', 0)).rejects.toThrow('decoding failed');
  expect(context.release).toHaveBeenCalled();
});
