import { colors } from '@/styles/theme';

async function readPage(page, operators) {
  const { items } = await page.getTextContent();
  const { fnArray, argsArray } = await page.getOperatorList();
  const listFirstArguments = (operator) =>
    argsArray.filter((_arguments, index) => fnArray[index] === operator).map(([value]) => value);
  // pdf.js gives the prefix to an image that several pages share.
  const readImage = (name) =>
    new Promise((resolve) =>
      (name.startsWith('g_') ? page.commonObjs : page.objs).get(name, resolve),
    );
  const visibleItems = items.filter(({ str }) => str.trim() !== '');
  const [, , width, height] = page.view;

  return {
    width,
    height,
    text: items
      .map(({ str, hasEOL }) => str + (hasEOL ? ' ' : ''))
      .join('')
      .replace(/\s+/g, ' '),
    textRight: Math.max(...visibleItems.map((item) => item.transform[4] + item.width)),
    images: await Promise.all(listFirstArguments(operators.paintImageXObject).map(readImage)),
    hasSignature: listFirstArguments(operators.setStrokeRGBColor).includes(
      colors.signatureInk.toLowerCase(),
    ),
  };
}

/** Lengths are in points. An image has `width`, `height` and its RGB bytes as `data`. */
export async function readPdf(bytes) {
  const { getDocument, OPS } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const document = await getDocument({
    data: new Uint8Array(bytes),
    standardFontDataUrl: 'node_modules/pdfjs-dist/standard_fonts/',
  }).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
    pages.push(await readPage(await document.getPage(pageNumber), OPS));
  }
  return { pages, byteCount: bytes.length, text: pages.map(({ text }) => text).join(' ') };
}
