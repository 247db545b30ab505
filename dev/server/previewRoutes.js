const once = require('lodash/once');
const { readFile } = require('node:fs/promises');
const { text: readText } = require('node:stream/consumers');
const { chromium } = require('playwright-core');

const { getChromiumLaunchOptions } = require('./chromium');

// The posted HTML can neither run scripts nor load anything.
const getPrintContext = once(async () => {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  return browser.newContext({ javaScriptEnabled: false, offline: true });
});

/** @param {import('node:http').IncomingMessage} request */
async function printHtml(request) {
  const page = await (await getPrintContext()).newPage();
  try {
    await page.setContent(await readText(request));
    return await page.pdf({ format: 'A4' });
  } finally {
    await page.close();
  }
}

/** @param {string} fileName */
function createPdfJsRoute(fileName) {
  const filePath = require.resolve(`pdfjs-dist/legacy/build/${fileName}`);
  return { contentType: 'text/javascript', getBody: () => readFile(filePath) };
}

const ROUTES = {
  'POST /preview/print': { contentType: 'application/pdf', getBody: printHtml },
  'GET /preview/pdf.mjs': createPdfJsRoute('pdf.min.mjs'),
  'GET /preview/pdf.worker.mjs': createPdfJsRoute('pdf.worker.min.mjs'),
};

/** @type {import('expo/metro-config').MetroConfig['server']['enhanceMiddleware']} */
function addPreviewRoutes(metroMiddleware) {
  return (request, response, next) => {
    const route = ROUTES[`${request.method} ${request.url}`];
    if (!route) return metroMiddleware(request, response, next);
    route
      .getBody(request)
      .then((body) => response.writeHead(200, { 'Content-Type': route.contentType }).end(body))
      .catch(next);
  };
}

module.exports = { addPreviewRoutes };
