export const MAX_AMOUNT_CENTS = 9_999_999;
export const MAX_FOREIGN_AMOUNT_CENTS = 999_999_999_999;
export const MAX_GUEST_COUNT = 100;
export const MAX_TEXT_LENGTH = 200;
export const MIN_OCCASION_LENGTH = 3;
export const MAX_OCCASION_LENGTH = 500;

/** A limit on area, not on edge length, so that a long and narrow bill stays legible. */
export const MAX_PHOTO_PIXELS = 4_500_000;

export const MAX_BILL_PAGE_COUNT = 10;
export const MAX_BILL_PDF_BYTES = 10_000_000;
export const MAX_BILL_PDF_PAGE_COUNT = 20;

export const MAX_MAIL_ATTACHMENT_COUNT = 10;
export const MAX_MAIL_ATTACHMENT_BYTES = 14_000_000;

/** Up to this total, a bill need not name its recipient (§ 33 UStDV). */
export const SMALL_INVOICE_LIMIT_CENTS = 25_000;
