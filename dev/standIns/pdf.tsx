import { type ReactElement, type UIEvent, useEffect, useEffectEvent, useRef } from 'react';

import type { PdfRenderer, PdfViewProps } from '@/interfaces/pdf';
import { colors, spacing } from '@/styles/theme';

const PDF_JS_URL = '/preview/pdf.mjs';
const RENDER_SCALE = 2.5;

export const pdfRenderer: PdfRenderer = {
  usesCssPageMargins: true,
  async renderPdf(html) {
    const response = await fetch('/preview/print', { method: 'POST', body: html });
    if (!response.ok) throw new Error(`renderPdf: ${await response.text()}`);
    return URL.createObjectURL(await response.blob());
  },
};

async function renderPages(uri: string, isFirstPageOnly = false): Promise<HTMLCanvasElement[]> {
  const pdfJs: typeof import('pdfjs-dist') = await import(/* @metro-ignore */ PDF_JS_URL);
  // One worker for all documents, so that a PDF also opens while the browser is offline.
  pdfJs.GlobalWorkerOptions.workerPort ??= new Worker('/preview/pdf.worker.mjs', {
    type: 'module',
  });
  const pdf = await pdfJs.getDocument({ data: await (await fetch(uri)).arrayBuffer() }).promise;
  const canvases: HTMLCanvasElement[] = [];
  for (let pageNumber = 1; pageNumber <= (isFirstPageOnly ? 1 : pdf.numPages); pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: RENDER_SCALE });
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    canvas.style.width = '100%';
    await page.render({ canvas, viewport }).promise;
    canvases.push(canvas);
  }
  return canvases;
}

function toggleZoom({ currentTarget: { style } }: UIEvent<HTMLElement>): void {
  style.width = style.width ? '' : `${RENDER_SCALE * 100}%`;
}

/** A double click stands in for the pinch gesture. */
export function PdfView({
  uri,
  isFirstPageOnly,
  onPageChange,
  onError,
}: PdfViewProps): ReactElement {
  const pagesRef = useRef<HTMLDivElement>(null);
  const showPages = useEffectEvent((canvases: HTMLCanvasElement[]) => {
    pagesRef.current?.replaceChildren(...canvases);
    onPageChange?.(1, canvases.length);
  });
  const reportError = useEffectEvent(onError);

  useEffect(
    () => void renderPages(uri, isFirstPageOnly).then(showPages, reportError),
    [uri, isFirstPageOnly],
  );

  function reportPage({ currentTarget: { scrollTop, clientHeight, scrollHeight } }: UIEvent): void {
    const pageCount = pagesRef.current?.childElementCount ?? 0;
    onPageChange?.(
      Math.ceil(((scrollTop + clientHeight / 2) / scrollHeight) * pageCount),
      pageCount,
    );
  }

  return (
    <div
      tabIndex={isFirstPageOnly ? undefined : 0}
      onScroll={reportPage}
      style={{
        position: 'absolute',
        inset: 0,
        overflow: isFirstPageOnly ? 'hidden' : 'auto',
        background: colors.divider,
      }}
    >
      <div ref={pagesRef} onDoubleClick={toggleZoom} style={{ display: 'grid', gap: spacing.sm }} />
    </div>
  );
}
