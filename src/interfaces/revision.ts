import type { MealValues } from './models';

export interface ForeignAmount {
  cents: number;
  /** An ISO 4217 code. */
  currency: string;
}

export interface SignedValues extends MealValues {
  totalCents: number;
  tipCents: number;
  foreignAmount: ForeignAmount | null;
  signingCity: string;
  /** Identifies the bill: a page's path changes with its content. The PDF holds the content. */
  billPaths: string[];
}

/** The result of one signing. It never changes. */
export interface Revision {
  id: string;
  receiptId: string;
  revisionNumber: number;
  /** With the UTC offset at which it was recorded. */
  signedAt: string;
  signedValues: SignedValues;
  /** Relative to the document directory. */
  pdfUri: string;
  fileName: string;
  /** `null` if the file was missing when format version 1 was migrated. */
  pdfSize: number | null;
  /** `null` for a PDF of format version 1. */
  pageCount: number | null;
}

/** A replaced revision of format version 1, which kept neither its values nor its PDF. */
interface LostRevision extends Pick<Revision, 'id' | 'receiptId' | 'revisionNumber'> {
  signedAt: string | null;
  signedValues: null;
}

export type StoredRevision = Revision | LostRevision;
