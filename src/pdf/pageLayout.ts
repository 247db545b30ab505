/** A4 in points, rounded because Android's print API takes integers. */
export const PAGE_SIZE = { width: 595, height: 842 };

/** In points. The left margin leaves room for punched holes, and the bottom one for the footer. */
export const PAGE_MARGINS = { top: 48, right: 48, bottom: 58, left: 62 };
