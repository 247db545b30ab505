import type { PreparationState } from './bill';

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

export interface MealValues {
  /** Local calendar date, `YYYY-MM-DD`. */
  mealDate: string;
  placeName: string;
  placeAddress: string;
  occasion: string;
  hostName: string;
  hostCompany: string;
  guests: Guest[];
}

/** The state of the editor's "Add to favourites" and "Save as favourite" switches. */
export interface FavouriteToggles {
  place: boolean;
  occasion: boolean;
  guestIds: string[];
}

/** The amounts in euros, as typed. */
export interface AmountTexts {
  totalText: string;
  tipText: string;
  /** Empty unless the user edited it after the tip, which is then calculated from it. */
  paidText: string;
}

/** What the user enters in the editor's form. */
export interface ReceiptEntry extends MealValues, AmountTexts {
  /** The local date on which `mealDate` was set. After travelling west it can be after today. */
  dateEnteredOn: string;
  /** The bill's original amount and currency code. Both are empty for a bill in euros. */
  foreignAmountText: string;
  foreignCurrency: string;
  favouriteToggles: FavouriteToggles;
}

export interface Receipt extends ReceiptEntry {
  id: string;
  status: ReceiptStatus;
  /** `null` while `totalText` is empty or does not parse. */
  totalCents: number | null;
  /** `null` while `tipText` does not parse. An empty `tipText` is 0. */
  tipCents: number | null;
  currency: 'EUR';
  /** `null` until the user types a town for this receipt. */
  signingCity: string | null;
  /** The revision that holds the signature and the PDF. `null` while the receipt is editable. */
  currentRevisionId: string | null;
  /** The number of the latest revision, or 0 before the first signing. */
  revisionNumber: number;
  /** True from "Edit" until the next change or check. */
  isReopened: boolean;
  /** The favourites whose `useCount` includes this receipt. */
  countedFavouriteIds: string[];
  createdAt: string;
  /** `createdAt` with the UTC offset at which it was recorded. */
  createdAtLocal: string;
  /** The time of the last change to the content. A dispatch is not such a change. */
  updatedAt: string;
}

/** The sums over the current revisions of a month. */
export interface MonthTotals {
  signedCount: number;
  totalCents: number;
  tipCents: number;
}

export interface ReceiptListItem extends Receipt {
  pageStates: PreparationState[];
  hasFailedUpload: boolean;
  monthTotals: MonthTotals;
}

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

export interface Settings {
  hostName: string;
  hostCompany: string;
  defaultEmail: string;
  dropboxLinked: boolean;
  dropboxAccountId: string;
  dropboxAccountName: string;
  dropboxFolder: string;
  /** The receipt for which the photo library was last opened. See `recoverPickedPictures`. */
  pendingPhotoReceiptId: string | null;
  lastTypedCity: string;
  lastBackupAt: string | null;
  /** How many receipts were in no backup when the user dismissed the reminder. */
  dismissedReminderCount: number;
}
