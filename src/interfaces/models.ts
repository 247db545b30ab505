export type Language = 'de' | 'en';

export const RECEIPT_STATUSES = ['draft', 'complete', 'signed', 'sent'] as const;
export type ReceiptStatus = (typeof RECEIPT_STATUSES)[number];

export const GUEST_SOURCES = ['contact', 'favourite', 'manual'] as const;
export type GuestSource = (typeof GUEST_SOURCES)[number];

/** Optional text, such as `company`, is the empty string when absent. */
export interface Person {
  name: string;
  company: string;
}

export interface Guest extends Person {
  id: string;
  source: GuestSource;
}

/** The receipt fields that the editor's autosave writes. Amounts are the text as typed. */
export interface ReceiptEntry {
  /** Local calendar date, `YYYY-MM-DD`. */
  mealDate: string;
  placeName: string;
  placeAddress: string;
  occasion: string;
  hostName: string;
  hostCompany: string;
  guests: Guest[];
  totalText: string;
  tipText: string;
}

export interface Receipt extends ReceiptEntry {
  id: string;
  status: ReceiptStatus;
  /** `null` while `totalText` is empty or does not parse. */
  totalCents: number | null;
  /** `null` while `tipText` does not parse. An empty `tipText` is 0. */
  tipCents: number | null;
  currency: 'EUR';
  /** Relative to the document directory. */
  billPhotoUri: string | null;
  /** Relative to the document directory. */
  pdfUri: string | null;
  signatureSvg: string | null;
  signedAt: string | null;
  signingCity: string;
  /** Number of signings so far. */
  revisionNumber: number;
  previousSignedAt: string | null;
  createdAt: string;
  updatedAt: string;
}

export interface SignedReceipt extends Receipt {
  totalCents: number;
  tipCents: number;
  billPhotoUri: string;
  pdfUri: string;
  signatureSvg: string;
  signedAt: string;
}

export type ReceiptSummary = Omit<Receipt, 'signatureSvg'>;

export interface ReceiptFilter {
  query: string;
  status: ReceiptStatus | null;
}

export const FAVOURITE_KINDS = ['person', 'place', 'occasion'] as const;
export type FavouriteKind = (typeof FAVOURITE_KINDS)[number];

export interface FavouriteInput {
  kind: FavouriteKind;
  label: string;
  /** The company of a person or the address of a place. Empty for an occasion. */
  detail: string;
}

export interface Favourite extends FavouriteInput {
  id: string;
  useCount: number;
  createdAt: string;
}

export type SuggestionKind = FavouriteKind | 'company';

export interface Suggestion {
  label: string;
  detail: string;
  /** `null` for a suggestion that is not itself a favourite. */
  favouriteId: string | null;
  /** The `source` of a guest created from this suggestion. */
  source: GuestSource;
}

/** Channels that hand the PDF to a system dialog. */
export type HandoverChannel = 'email' | 'print' | 'share';
export type DispatchChannel = HandoverChannel | 'dropbox';

export type TransientUploadError = 'network' | 'rateLimited' | 'server';
export type PermanentUploadError = 'insufficientSpace' | 'invalidPath' | 'noPermission' | 'refused';

type DispatchError =
  | TransientUploadError
  | PermanentUploadError
  | 'cancelled'
  | 'fileMissing'
  | 'noMailAccount'
  | 'unexpected';

export interface Dispatch {
  id: string;
  receiptId: string;
  revisionNumber: number;
  channel: DispatchChannel;
  status: 'pending' | 'done' | 'failed';
  remotePath: string | null;
  error: DispatchError | null;
  attemptCount: number;
  nextAttemptAt: string | null;
  at: string;
}

export interface Settings {
  hostName: string;
  hostCompany: string;
  defaultEmail: string;
  dropboxLinked: boolean;
  dropboxAccountName: string;
  dropboxFolder: string;
  /** The receipt for which the photo library was last opened. See `recoverPendingPhoto`. */
  pendingPhotoReceiptId: string | null;
}
