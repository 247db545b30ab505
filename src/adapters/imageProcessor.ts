import { decodeFromBase64 } from '@cantoo/pdf-lib';
import { decode as decodePng, toRGBA8 } from '@cantoo/pdf-lib/upng';
import { Image, type ImageRef } from 'expo-image';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  SaveFormat,
  type SaveOptions,
} from 'expo-image-manipulator';

import { MAX_PHOTO_PIXELS } from '@/constants/limits';
import type { PictureEdit } from '@/interfaces/bill';
import type { ImageProcessor } from '@/interfaces/capture';
import type { Size } from '@/interfaces/geometry';
import { limitPixelCount } from '@/utils/geometry';
import { toPixelRect } from '@/utils/pictureEdit';

const JPEG_QUALITY = 0.7;

/** A 12-megapixel photo keeps its pixels. One of 50 megapixels would take 200 MB. */
const MAX_DECODED_PIXELS = 16_000_000;

/** Signing recompresses a PNG in JavaScript, in a time that is proportional to its area. */
const MAX_TRANSPARENT_PIXELS = 2_000_000;

const THUMBNAIL_SIZE = { width: 512, height: 512 };
const ALPHA_SAMPLE_SIZE = { width: 96, height: 96 };

/** Resampling can lower the alpha of an opaque pixel slightly. */
const MIN_OPAQUE_ALPHA = 250;

/** Decodes at no more than `maxSize`, and applies the EXIF orientation. */
async function decodePicture(uri: string, maxSize: Size): Promise<ImageRef> {
  const picture = await Image.loadAsync(uri, {
    maxWidth: Math.ceil(maxSize.width),
    maxHeight: Math.ceil(maxSize.height),
  });
  // loadAsync always caches a copy, which would outlast the receipt.
  await Image.clearDiskCache();
  return picture;
}

async function measurePicture(uri: string): Promise<Size> {
  const thumbnail = await decodePicture(uri, THUMBNAIL_SIZE);
  const { width, height } = thumbnail;
  thumbnail.release();
  return { width, height };
}

async function decodeWithinLimit(uri: string): Promise<ImageRef> {
  const { width, height } = await measurePicture(uri);
  const scale = Math.sqrt(MAX_DECODED_PIXELS / (width * height));
  return decodePicture(uri, { width: width * scale, height: height * scale });
}

/** Runs the steps that `addSteps` adds on `picture`. Encoding writes no metadata. */
async function transformPicture(
  picture: ImageRef,
  addSteps: (context: ImageManipulatorContext) => unknown,
  saveOptions: SaveOptions,
): Promise<{ uri: string; base64?: string }> {
  const context = ImageManipulator.manipulate(picture);
  try {
    await addSteps(context);
    const result = await context.renderAsync();
    return await result.saveAsync(saveOptions).finally(() => result.release());
  } finally {
    context.release();
  }
}

/** Looks at the pixels, because an opaque screenshot often has an alpha channel too. */
async function hasTransparency(picture: ImageRef): Promise<boolean> {
  const { base64 = '' } = await transformPicture(
    picture,
    (context) => context.resize(ALPHA_SAMPLE_SIZE),
    { format: SaveFormat.PNG, base64: true },
  );
  const frames = toRGBA8(decodePng(decodeFromBase64(base64).slice().buffer));
  return frames.some((frame) =>
    new Uint8Array(frame).some((value, index) => index % 4 === 3 && value < MIN_OPAQUE_ALPHA),
  );
}

async function addEditSteps(
  context: ImageManipulatorContext,
  edit: PictureEdit,
  maxPixelCount: number,
): Promise<void> {
  if (edit.rotationDegrees !== 0) context.rotate(edit.rotationDegrees);
  // The size is read back, because iOS can lose a pixel when it rotates.
  const rotated = await context.renderAsync();
  const { x, y, width, height } = toPixelRect(edit.crop, rotated);
  rotated.release();

  context.crop({ originX: x, originY: y, width, height });
  if (width * height > maxPixelCount)
    context.resize(limitPixelCount({ width, height }, maxPixelCount));
}

export const imageProcessor: ImageProcessor = {
  measurePicture,

  async preparePicture(sourceUri, edit) {
    const picture = await decodeWithinLimit(sourceUri).catch(() => null);
    if (!picture) return null;
    try {
      // JPEG encoding would turn transparency black.
      const isTransparent = !sourceUri.endsWith('.jpg') && (await hasTransparency(picture));
      const { uri } = await transformPicture(
        picture,
        (context) =>
          addEditSteps(context, edit, isTransparent ? MAX_TRANSPARENT_PIXELS : MAX_PHOTO_PIXELS),
        isTransparent
          ? { format: SaveFormat.PNG }
          : { format: SaveFormat.JPEG, compress: JPEG_QUALITY },
      );
      return { uri, extension: isTransparent ? 'png' : 'jpg' };
    } finally {
      picture.release();
    }
  },
};
