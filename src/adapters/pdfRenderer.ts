import { Mutex } from 'async-mutex';
import { printToFileAsync } from 'expo-print';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';

import type { PdfRenderer } from '@/interfaces/pdf';
import { PAGE_MARGINS, PAGE_SIZE } from '@/pdf/pageLayout';

const RENDER_TIMEOUT_MS = 30_000;

// Only iOS has the margins option, and only Android reliably applies @page.
const usesCssPageMargins = Platform.OS === 'android';

// Concurrent calls hang on Android.
const mutex = new Mutex();

async function printToFile(html: string): Promise<string> {
  const result = printToFileAsync({
    html,
    ...PAGE_SIZE,
    margins: usesCssPageMargins ? undefined : PAGE_MARGINS,
    // Otherwise Android applies the system font scale to the document.
    textZoom: 100,
  });
  return (await pTimeout(result, { milliseconds: RENDER_TIMEOUT_MS })).uri;
}

export const pdfRenderer: PdfRenderer = {
  usesCssPageMargins,
  renderPdf: (html) => mutex.runExclusive(() => printToFile(html)),
};
