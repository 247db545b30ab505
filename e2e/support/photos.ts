import sharp from 'sharp';

/** How a camera stores an upright picture for each EXIF orientation. */
const STORAGE_TRANSFORMS = {
  1: (image) => image,
  3: (image) => image.rotate(180),
  5: (image) => image.flop().rotate(270),
  6: (image) => image.rotate(270),
};

export const EXIF_ORIENTATIONS = Object.keys(STORAGE_TRANSFORMS).map(Number);

/** Lines of text on paper, with a red square in the top left corner. */
function drawBill(width, height) {
  const lineHeight = width / 24;
  const lines = Array.from(
    { length: height / lineHeight },
    (_, index) =>
      `<text x="22%" y="${index * lineHeight}">${index} Tagliata di manzo ${index * 7},50</text>`,
  );
  return sharp(
    Buffer.from(`<svg width="${width}" height="${height}" font-size="${lineHeight * 0.8}">
      <rect width="100%" height="100%" fill="#5b4636"/>
      <rect x="15%" width="70%" height="100%" fill="#e8e4da"/>
      <rect width="${width / 10}" height="${width / 10}" fill="red"/>${lines.join('')}
    </svg>`),
  );
}

async function toFile(image, format) {
  const buffer = await image.toFormat(format, format === 'jpeg' ? { quality: 92 } : {}).toBuffer();
  return { name: `bill.${format}`, mimeType: `image/${format}`, buffer };
}

/** 12 megapixels with sensor noise. */
export function createCameraPhoto() {
  const size = { width: 3024, height: 4032 };
  const create = { ...size, channels: 3, noise: { type: 'gaussian', mean: 8, sigma: 6 } };
  return toFile(
    drawBill(size.width, size.height).composite([{ input: { create }, blend: 'add' }]),
    'jpeg',
  );
}

/** 600 × 900 when displayed. Its EXIF data also names the camera. */
export function createOrientedPhoto(orientation) {
  const image = STORAGE_TRANSFORMS[orientation](drawBill(600, 900));
  return toFile(
    image.withMetadata({ orientation }).withExifMerge({ IFD0: { Model: 'TestCamera' } }),
    'jpeg',
  );
}

export function createLongScreenshot() {
  return toFile(drawBill(1080, 8000), 'png');
}

/** Black text on nothing. */
export function createTransparentPicture() {
  const svg = '<svg width="600" height="600"><text y="60" font-size="50">Summe 84,50</text></svg>';
  return toFile(sharp(Buffer.from(svg)), 'png');
}

export function toPdfFile(buffer) {
  return { name: 'Rechnung 20417.pdf', mimeType: 'application/pdf', buffer };
}

export function hasRedTopLeftCorner({ data: [red, green] }) {
  return red > 200 && green < 60;
}
