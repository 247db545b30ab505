import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import sharp from 'sharp';

import { imageProcessor } from '@/adapters/imageProcessor';
import { NO_EDIT, rotateEdit, WHOLE_PICTURE } from '@/utils/pictureEdit';

import {
  addPictureFile,
  loadFakeImage,
  manipulateFakeImage,
  pictureFiles,
} from '../support/fakeImageLibraries';

const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };

beforeEach(() => {
  Image.loadAsync = jest.fn(loadFakeImage);
  Image.clearDiskCache = jest.fn();
  ImageManipulator.manipulate = manipulateFakeImage;
});

function describeArea(width, height, background = 'white') {
  return { create: { width, height, channels: 4, background } };
}

async function preparePicture(source, edit = NO_EDIT) {
  const { uri } = await imageProcessor.preparePicture(
    addPictureFile(await source.png().toBuffer(), 'img'),
    edit,
  );
  const result = sharp(pictureFiles.get(uri));
  return { ...(await result.metadata()), ...(await result.stats()) };
}

test('an opaque picture with an alpha channel becomes a JPEG of the same size', async () => {
  expect(await preparePicture(sharp(describeArea(800, 600)))).toMatchObject({
    format: 'jpeg',
    width: 800,
    height: 600,
  });
});

test('a picture with transparency keeps it', async () => {
  expect(await preparePicture(sharp(describeArea(80, 60, TRANSPARENT)))).toMatchObject({
    format: 'png',
    isOpaque: false,
  });
});

test('a 1080 × 8000 picture shrinks to just under 4.5 megapixels', async () => {
  expect(await preparePicture(sharp(describeArea(1080, 8000)))).toMatchObject({
    width: 779,
    height: 5773,
  });
});

test('a crop of a 12-megapixel photo keeps its original pixels', async () => {
  const edit = { ...NO_EDIT, crop: { ...WHOLE_PICTURE, width: 0.25 } };

  expect(await preparePicture(sharp(describeArea(3024, 4032)), edit)).toMatchObject({
    width: 756,
    height: 4032,
  });
});

test('no more than 16 megapixels are decoded', async () => {
  await preparePicture(sharp(describeArea(100, 400)));

  expect(Image.loadAsync.mock.calls.map(([, maxSize]) => maxSize)).toEqual([
    { maxWidth: 512, maxHeight: 512 },
    { maxWidth: 2000, maxHeight: 8000 },
  ]);
});

test.each([0, 1, 2, 3])(
  'after %d quarter turn(s), a crop gives exactly the chosen region',
  async (turnCount) => {
    const source = sharp(describeArea(400, 600)).composite([
      { input: describeArea(120, 240, 'black'), left: 40, top: 300 },
    ]);
    let edit = { rotationDegrees: 0, crop: { x: 0.1, y: 0.5, width: 0.3, height: 0.4 } };
    for (let turn = 0; turn < turnCount; turn++) edit = rotateEdit(edit);

    const { width, height, channels } = await preparePicture(source, edit);

    expect([width, height]).toEqual(turnCount % 2 === 0 ? [120, 240] : [240, 120]);
    // JPEG rounding can raise black by one level.
    expect(channels[0].max).toBeLessThanOrEqual(1);
  },
);

test('a file that is no picture gives null', async () => {
  expect(
    await imageProcessor.preparePicture(addPictureFile(Buffer.from('text'), 'jpg'), NO_EDIT),
  ).toBeNull();
});

test("decoding leaves no copy in the image library's cache", async () => {
  await preparePicture(sharp(describeArea(80, 60)));

  expect(Image.clearDiskCache.mock.invocationCallOrder.at(-1)).toBeGreaterThan(
    Image.loadAsync.mock.invocationCallOrder.at(-1),
  );
});
