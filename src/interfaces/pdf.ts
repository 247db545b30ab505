import type { ComponentType } from 'react';

export interface PdfRenderer {
  /** `true` if the HTML must set the page margins with `@page`, `false` if the renderer sets them. */
  usesCssPageMargins: boolean;
  /** Renders A4 pages. Resolves to the URI of a temporary file. */
  renderPdf(html: string): Promise<string>;
}

export interface PdfViewProps {
  uri: string;
  isFirstPageOnly?: boolean;
  /** Also called after loading. `pageNumber` starts at 1. */
  onPageChange?: (pageNumber: number, pageCount: number) => void;
  onError: () => void;
}

/** Fills its parent, scrolls through all pages and zooms. */
export type PdfView = ComponentType<PdfViewProps>;
