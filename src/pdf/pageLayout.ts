/** A4 in points, rounded because Android's print API takes integers. */
export const PAGE_SIZE = { width: 595, height: 842 };

/** In points. The left margin leaves room for punched holes. */
export const PAGE_MARGINS = { top: 48, right: 48, bottom: 44, left: 62 };
