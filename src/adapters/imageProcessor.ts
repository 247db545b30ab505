import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { MAX_PHOTO_PIXELS } from '@/constants/limits';
import type { ImageProcessor } from '@/interfaces/capture';

const JPEG_QUALITY = 0.7;

export const imageProcessor: ImageProcessor = {
  async normalizePhoto(sourceUri, rotationDegrees) {
    // Decoding applies the EXIF orientation, and encoding writes no metadata.
    const context = ImageManipulator.manipulate(sourceUri);
    try {
      const sourceImage = await context.renderAsync();
      const { width, height } = sourceImage;
      sourceImage.release();

      // resize derives the height and can round it up, so one row is reserved.
      const scale = Math.sqrt((MAX_PHOTO_PIXELS - width) / (width * height));
      if (width * height > MAX_PHOTO_PIXELS) context.resize({ width: Math.floor(width * scale) });
      if (rotationDegrees !== 0) context.rotate(rotationDegrees);

      const image = await context.renderAsync();
      const { uri } = await image
        .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
        .finally(() => image.release());
      return uri;
    } finally {
      context.release();
    }
  },
};
