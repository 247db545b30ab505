import type { Rect } from './geometry';
import type { FileFault } from './storage';

export interface PictureEdit {
  /** Clockwise, a multiple of 90. */
  rotationDegrees: number;
  /** The region to keep, in fractions of the rotated picture. */
  crop: Rect;
}

/** `unreadable`: the decoder refused the picture. `failed`: any other fault. */
export type PreparationState = 'preparing' | 'ready' | 'unreadable' | 'failed';

/** One attachment of a bill. A PDF counts as one, whatever its length. */
export interface BillPage {
  id: string;
  receiptId: string;
  position: number;
  kind: 'picture' | 'pdf';
  state: PreparationState;
  /** Relative to the document directory. Until a picture is ready, this is its original. */
  path: string;
  /** `null` if the file was missing when format version 1 was migrated. */
  size: number | null;
  /** What preparing applies to the original. */
  pendingEdit: PictureEdit | null;
  /** How often the app ended while the picture was being prepared. */
  interruptionCount: number;
  /** The name under which a PDF was picked. */
  originalName: string | null;
  /** The calendar date on which a library picture was taken. */
  takenOn: string | null;
  /** A removed page is kept for Undo until the user leaves the editor. */
  removedAt: string | null;
}

export type PageState = PreparationState | FileFault;

/** A page after its file was checked. */
export interface CheckedBillPage extends Omit<BillPage, 'state'> {
  state: PageState;
  /** Absolute. `null` unless the page is ready. */
  uri: string | null;
}

export type PdfRefusal = 'pdfDamaged' | 'pdfPassword' | 'pdfTooLarge' | 'pdfTooLong' | 'notPdf';

/** Why a picked file did not become a page. */
export type PageRefusal = PdfRefusal | 'notPicture' | 'pictureDamaged' | 'tooManyPages';
