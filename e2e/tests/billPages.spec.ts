import { buildPdf } from '../../test/support/sampleFiles';
import { expect, test } from '../support/fixtures';
import {
  createLongScreenshot,
  createOrientedPhoto,
  createTransparentPicture,
  EXIF_ORIENTATIONS,
  hasRedTopLeftCorner,
  toPdfFile,
} from '../support/photos';

// The sample receipt has one photo, so an added page is the third of the PDF.
test.beforeEach(({ app }) => app.openCompleteReceipt());

test('pictures are printed upright and unmirrored in every EXIF orientation', async ({
  app,
  device,
}) => {
  await app.addPages('library', await Promise.all(EXIF_ORIENTATIONS.map(createOrientedPhoto)));
  await app.signReceipt();

  const images = (await device.readLatestPdf()).pages.slice(2).flatMap((page) => page.images);
  expect(images.map((image) => [image.width, image.height, hasRedTopLeftCorner(image)])).toEqual(
    EXIF_ORIENTATIONS.map(() => [600, 900, true]),
  );
});

test('the stored picture has no EXIF data', async ({ app, device }) => {
  const file = await createOrientedPhoto(1);
  expect(file.buffer.includes('TestCamera')).toBe(true);

  await app.addPages('library', file);
  await app.signReceipt();

  expect((await device.readLatestPage()).includes('TestCamera')).toBe(false);
});

test('a 1080 × 8000 screenshot continues in three columns on two pages', async ({
  app,
  device,
}) => {
  await app.addPages('library', await createLongScreenshot());
  await app.signReceipt();

  const images = [{ width: 779, height: 5773 }];
  expect((await device.readLatestPdf()).pages.slice(2)).toMatchObject([
    {
      text: expect.stringMatching(/^Anlage 2 von 2.*Teil 1 Teil 2.*Seite 3 von 4/),
      images: [...images, ...images],
    },
    { text: expect.stringMatching(/^Anlage 2 von 2.*Teil 3.*Seite 4 von 4/), images },
  ]);
});

test('transparency prints as white', async ({ app, page }) => {
  await app.addPages('library', await createTransparentPicture());
  await app.signReceipt();
  await app.pressButtons('Open PDF');

  const thirdPage = page.locator('canvas').filter({ visible: true }).nth(2);
  const centrePixel = await thirdPage.evaluate((canvas) => [
    ...canvas.getContext('2d').getImageData(canvas.width / 2, canvas.height / 2, 1, 1).data,
  ]);
  expect(centrePixel).toEqual([255, 255, 255, 255]);
});

test('a restricted PDF bill is appended with its text and without a footer', async ({
  app,
  device,
}) => {
  await app.addPages(
    'pdf',
    toPdfFile(await buildPdf(2, (pdf) => pdf.encrypt({ ownerPassword: 'secret' }))),
  );
  await app.signReceipt();

  const { pages } = await device.readLatestPdf();
  expect(pages.slice(2).map(({ text }) => text)).toEqual(['Rechnung Seite 1', 'Rechnung Seite 2']);
});

test('a file that is no picture is refused with that cause', async ({ app }) => {
  await app.addPages('library', {
    name: 'bill.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('text'),
  });

  await expect(app.getAlerts()).toContainText('it is not a picture');
});

test('a rotated page is cropped to where its edge was dragged', async ({ app, device }) => {
  await app.pressButtons('View page 1', 'Crop', 'Rotate');
  const [leftEdge, rightEdge] = ['Left edge', 'Right edge'].map((name) =>
    app.getControl('slider', name),
  );
  const pictureWidth = (await rightEdge.boundingBox()).x - (await leftEdge.boundingBox()).x;

  await app.dragControl(leftEdge, pictureWidth / 4);
  await app.pressButtons('Done', 'Close');
  await app.signReceipt();

  expect((await device.readLatestPdf()).pages[1].images).toMatchObject([
    { width: expect.closeTo(900, -2), height: 900 },
  ]);
});
