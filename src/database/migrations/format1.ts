import type { SqlConnection } from '@/interfaces/storage';

const SCHEMA = `
CREATE TABLE receipts (
  id TEXT PRIMARY KEY,
  status TEXT NOT NULL CHECK (status IN ('draft', 'complete', 'signed', 'sent')),
  mealDate TEXT NOT NULL,
  placeName TEXT NOT NULL,
  placeAddress TEXT NOT NULL,
  occasion TEXT NOT NULL,
  hostName TEXT NOT NULL,
  hostCompany TEXT NOT NULL,
  guests TEXT NOT NULL, -- JSON array
  totalText TEXT NOT NULL,
  tipText TEXT NOT NULL,
  totalCents INTEGER,
  tipCents INTEGER,
  currency TEXT NOT NULL,
  billPhotoUri TEXT,
  pdfUri TEXT,
  signedAt TEXT,
  signingCity TEXT NOT NULL,
  revisionNumber INTEGER NOT NULL,
  previousSignedAt TEXT,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  searchKey TEXT NOT NULL,
  signatureSvg TEXT, -- Last, so that reading the other columns skips its overflow pages.
  CHECK ((status IN ('signed', 'sent')) = (pdfUri IS NOT NULL)),
  CHECK ((pdfUri IS NULL) = (signatureSvg IS NULL) AND (pdfUri IS NULL) = (signedAt IS NULL)),
  CHECK (status = 'draft' OR billPhotoUri IS NOT NULL)
) STRICT;
-- Indexes that end in searchKey let a search scan them without reading the table.
CREATE INDEX receiptsByDate ON receipts (mealDate, createdAt, id, searchKey);
CREATE INDEX receiptsByStatus ON receipts (status, mealDate, createdAt, id, searchKey);
CREATE INDEX receiptsBySignedAt ON receipts (signedAt);

CREATE TABLE historyEntries (
  receiptId TEXT NOT NULL REFERENCES receipts ON DELETE CASCADE,
  mealDate TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('person', 'company', 'place', 'occasion')),
  label TEXT NOT NULL,
  detail TEXT NOT NULL,
  source TEXT NOT NULL,
  identityKey TEXT NOT NULL,
  searchKey TEXT NOT NULL
) STRICT;
CREATE INDEX historyByReceipt ON historyEntries (receiptId);
CREATE INDEX historyByDate ON historyEntries (kind, mealDate, createdAt, searchKey);
CREATE INDEX historyByIdentity ON historyEntries (kind, identityKey, mealDate, createdAt);

CREATE TABLE favourites (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL CHECK (kind IN ('person', 'place', 'occasion')),
  label TEXT NOT NULL,
  detail TEXT NOT NULL,
  useCount INTEGER NOT NULL,
  createdAt TEXT NOT NULL,
  identityKey TEXT NOT NULL,
  searchKey TEXT NOT NULL,
  detailSearchKey TEXT NOT NULL,
  UNIQUE (kind, identityKey)
) STRICT;
CREATE INDEX favouritesByUseCount ON favourites (kind, useCount DESC, searchKey);

CREATE TABLE dispatches (
  id TEXT PRIMARY KEY,
  receiptId TEXT NOT NULL REFERENCES receipts ON DELETE CASCADE,
  revisionNumber INTEGER NOT NULL,
  channel TEXT NOT NULL CHECK (channel IN ('email', 'print', 'share', 'dropbox')),
  status TEXT NOT NULL CHECK (status IN ('pending', 'done', 'failed')),
  remotePath TEXT,
  error TEXT,
  attemptCount INTEGER NOT NULL,
  nextAttemptAt TEXT,
  at TEXT NOT NULL
) STRICT;
CREATE INDEX dispatchesByReceipt ON dispatches (receiptId, at);
CREATE INDEX dispatchesByStatus ON dispatches (channel, status, at);

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  hostName TEXT NOT NULL DEFAULT '',
  hostCompany TEXT NOT NULL DEFAULT '',
  defaultEmail TEXT NOT NULL DEFAULT '',
  dropboxLinked INTEGER NOT NULL DEFAULT 0,
  dropboxAccountName TEXT NOT NULL DEFAULT '',
  dropboxFolder TEXT NOT NULL DEFAULT 'Bewirtungsbelege',
  pendingPhotoReceiptId TEXT REFERENCES receipts ON DELETE SET NULL
) STRICT;
INSERT INTO settings (id) VALUES (1);

CREATE TABLE unreferencedPaths (path TEXT PRIMARY KEY) STRICT;
`;

export function migrateToFormat1(sql: SqlConnection): Promise<void> {
  return sql.execAsync(SCHEMA);
}
