import {
  clip,
  endPath,
  grayscale,
  type PDFDocument,
  type PDFFont,
  type PDFImage,
  type PDFPage,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
} from '@cantoo/pdf-lib';

import type { Rect } from '@/interfaces/geometry';

import { layOutPicture, type PictureSegment } from './layOutPicture';
import { PAGE_MARGINS, PAGE_SIZE } from './pageLayout';

/** Standard fonts, which cannot print every character. They draw no user text. */
export interface PageFonts {
  regular: PDFFont;
  bold: PDFFont;
}

interface TextOptions {
  font: PDFFont;
  size: number;
  /** Measured from the top of the page. */
  baseline: number;
  /** Without it, the text ends at the right margin. */
  x?: number;
  isMuted?: boolean;
}

interface PictureHeading {
  title: string;
  reference: string;
}

const TEXT_COLOR = grayscale(0.07);
const MUTED_COLOR = grayscale(0.33);
const HEADING_BASELINE = PAGE_MARGINS.top + 12;
const FOOTER_BASELINE = PAGE_SIZE.height - 34;

function drawText(
  page: PDFPage,
  text: string,
  { font, size, baseline, x, isMuted }: TextOptions,
): void {
  page.drawText(text, {
    font,
    size,
    color: isMuted ? MUTED_COLOR : TEXT_COLOR,
    x: x ?? page.getWidth() - PAGE_MARGINS.right - font.widthOfTextAtSize(text, size),
    y: page.getHeight() - baseline,
  });
}

/** PDF coordinates start at the bottom left corner. */
function toPdfRect(rect: Rect): Rect {
  return { ...rect, y: PAGE_SIZE.height - rect.y - rect.height };
}

function drawHeading(page: PDFPage, fonts: PageFonts, { title, reference }: PictureHeading): void {
  const { left, right } = PAGE_MARGINS;
  drawText(page, title, { font: fonts.bold, size: 13, baseline: HEADING_BASELINE, x: left });
  drawText(page, `zu Beleg ${reference}`, {
    font: fonts.regular,
    size: 10.5,
    baseline: HEADING_BASELINE,
  });
  const rule = {
    x: left,
    y: HEADING_BASELINE + 8,
    width: PAGE_SIZE.width - left - right,
    height: 1,
  };
  page.drawRectangle({ ...toPdfRect(rule), color: TEXT_COLOR });
}

function drawSegment(
  page: PDFPage,
  picture: PDFImage,
  { pictureRect, visibleRect }: PictureSegment,
): void {
  const { x, y, width, height } = toPdfRect(visibleRect);
  page.pushOperators(pushGraphicsState(), rectangle(x, y, width, height), clip(), endPath());
  page.drawImage(picture, toPdfRect(pictureRect));
  page.pushOperators(popGraphicsState());
}

/** Returns the pages that it added. The picture is stored once, however many columns show it. */
export function drawPicturePages(
  pdf: PDFDocument,
  fonts: PageFonts,
  picture: PDFImage,
  heading: PictureHeading,
): PDFPage[] {
  const segmentsByPage = layOutPicture(picture);
  const allSegments = segmentsByPage.flat();

  return segmentsByPage.map((segments) => {
    const page = pdf.addPage([PAGE_SIZE.width, PAGE_SIZE.height]);
    drawHeading(page, fonts, heading);
    for (const segment of segments) {
      drawSegment(page, picture, segment);
      if (allSegments.length === 1) continue;
      const { x, y } = segment.visibleRect;
      const label = `Teil ${allSegments.indexOf(segment) + 1}`;
      drawText(page, label, { font: fonts.bold, size: 8.5, baseline: y - 5, x, isMuted: true });
    }
    return page;
  });
}

export function drawFooter(page: PDFPage, fonts: PageFonts, text: string): void {
  const pages = page.doc.getPages();
  const options = { font: fonts.regular, size: 8, baseline: FOOTER_BASELINE, isMuted: true };
  drawText(page, text, { ...options, x: PAGE_MARGINS.left });
  drawText(page, `Seite ${pages.indexOf(page) + 1} von ${pages.length}`, options);
}
