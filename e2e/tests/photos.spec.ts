import { expect, test } from '../support/fixtures';
import {
  createLongScreenshot,
  createOrientedPhoto,
  EXIF_ORIENTATIONS,
  hasRedTopLeftCorner,
} from '../support/photos';

async function replacePhoto(app, file) {
  await app.openCompleteReceipt();
  await app.pickPhoto(file, 'Library');
}

async function readPrintedPhoto(device) {
  return (await device.readLatestPdf()).pages[1].images[0];
}

for (const orientation of EXIF_ORIENTATIONS) {
  test(`EXIF orientation ${orientation} is printed upright and unmirrored`, async ({
    app,
    device,
  }) => {
    await replacePhoto(app, await createOrientedPhoto(orientation));

    await app.signReceipt();

    const image = await readPrintedPhoto(device);
    expect([image.width, image.height]).toEqual([600, 900]);
    expect(hasRedTopLeftCorner(image)).toBe(true);
  });
}

test('the stored photo has no EXIF data', async ({ app, device }) => {
  const file = await createOrientedPhoto(1);
  expect(file.buffer.includes('TestCamera')).toBe(true);
  await replacePhoto(app, file);

  await app.signReceipt();

  const storedPhoto = await device.readFile((await device.readLatestReceipt()).billPhotoUri);
  expect(storedPhoto.includes('TestCamera')).toBe(false);
});

test('a 1080 × 8000 screenshot is printed whole, at a legible resolution', async ({
  app,
  device,
}) => {
  await replacePhoto(app, await createLongScreenshot());

  await app.signReceipt();

  await expect(app.getText('Page 1 of 2')).toBeVisible();
  const { width, height } = await readPrintedPhoto(device);
  expect(width).toBeGreaterThan(750);
  expect(height / width).toBeCloseTo(8000 / 1080, 1);
});

test('a file that cannot be decoded gets a message and keeps the previous photo', async ({
  app,
  device,
}) => {
  await replacePhoto(app, {
    name: 'bill.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('text'),
  });
  await expect(app.getAlerts()).toContainText('This photo could not be saved.');

  await app.signReceipt();

  expect((await readPrintedPhoto(device)).width).toBe(900);
});

test('a stored photo can be rotated', async ({ app, device }) => {
  await app.openCompleteReceipt();
  await app.pressButtons('View bill photo', 'Rotate', 'Close');

  await app.signReceipt();

  expect((await readPrintedPhoto(device)).width).toBe(1200);
});
