/** SQLite cannot drop a CHECK constraint, so `receipts` and `dispatches` are built anew. */
export const CREATE_TABLES = `
CREATE TABLE newReceipts (
  id TEXT PRIMARY KEY,
  status TEXT NOT NULL CHECK (status IN ('draft', 'complete', 'signed', 'sent')),
  mealDate TEXT NOT NULL,
  dateEnteredOn TEXT NOT NULL,
  placeName TEXT NOT NULL,
  placeAddress TEXT NOT NULL,
  occasion TEXT NOT NULL,
  hostName TEXT NOT NULL,
  hostCompany TEXT NOT NULL,
  guests TEXT NOT NULL, -- JSON
  totalText TEXT NOT NULL,
  tipText TEXT NOT NULL,
  paidText TEXT NOT NULL DEFAULT '',
  foreignAmountText TEXT NOT NULL DEFAULT '',
  foreignCurrency TEXT NOT NULL DEFAULT '',
  totalCents INTEGER,
  tipCents INTEGER,
  currency TEXT NOT NULL,
  favouriteToggles TEXT NOT NULL DEFAULT '{"place":false,"occasion":false,"guestIds":[]}',
  countedFavouriteIds TEXT NOT NULL DEFAULT '[]',
  signingCity TEXT,
  currentRevisionId TEXT UNIQUE REFERENCES revisions DEFERRABLE INITIALLY DEFERRED,
  revisionNumber INTEGER NOT NULL,
  isReopened INTEGER NOT NULL,
  createdAt TEXT NOT NULL,
  createdAtLocal TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  searchKey TEXT NOT NULL,
  CHECK ((status IN ('signed', 'sent')) = (currentRevisionId IS NOT NULL))
) STRICT;

CREATE TABLE revisions (
  id TEXT PRIMARY KEY,
  receiptId TEXT NOT NULL REFERENCES receipts ON DELETE CASCADE,
  revisionNumber INTEGER NOT NULL, -- Not unique: a restore can merge the signings of two devices.
  signedAt TEXT,
  pdfUri TEXT UNIQUE,
  fileName TEXT,
  pdfSize INTEGER,
  pageCount INTEGER,
  signedValues TEXT, -- JSON. NULL for a revision that format version 1 did not keep.
  signatureSvg TEXT, -- Last, so that reading the other columns skips its overflow pages.
  CHECK (signedValues IS NULL OR (signedAt IS NOT NULL AND pdfUri IS NOT NULL
    AND fileName IS NOT NULL AND signatureSvg IS NOT NULL))
) STRICT;
CREATE INDEX revisionsByReceipt ON revisions (receiptId, revisionNumber);
CREATE INDEX revisionsByFileName ON revisions (fileName);

CREATE TABLE backedUpRevisions (
  revisionId TEXT PRIMARY KEY REFERENCES revisions ON DELETE CASCADE
) STRICT;

CREATE TABLE billPages (
  id TEXT PRIMARY KEY,
  receiptId TEXT NOT NULL REFERENCES receipts ON DELETE CASCADE,
  position INTEGER NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('picture', 'pdf')),
  state TEXT NOT NULL CHECK (state IN ('preparing', 'ready', 'unreadable', 'failed')),
  path TEXT NOT NULL UNIQUE,
  size INTEGER,
  pendingEdit TEXT, -- JSON
  interruptionCount INTEGER NOT NULL DEFAULT 0,
  originalName TEXT,
  takenOn TEXT,
  removedAt TEXT
) STRICT;
CREATE INDEX billPagesByReceipt ON billPages (receiptId, position);
CREATE INDEX preparingBillPages ON billPages (id) WHERE state = 'preparing';
CREATE INDEX removedBillPages ON billPages (removedAt) WHERE removedAt IS NOT NULL;

CREATE TABLE newDispatches (
  id TEXT PRIMARY KEY,
  receiptId TEXT NOT NULL REFERENCES receipts ON DELETE CASCADE,
  revisionId TEXT NOT NULL REFERENCES revisions ON DELETE CASCADE,
  channel TEXT NOT NULL CHECK (channel IN ('email', 'print', 'share', 'dropbox')),
  status TEXT NOT NULL CHECK (status IN ('pending', 'done', 'failed')),
  error TEXT,
  at TEXT NOT NULL,
  batchId TEXT NOT NULL,
  dropboxAccountId TEXT,
  remotePath TEXT,
  attemptCount INTEGER NOT NULL,
  nextAttemptAt TEXT,
  retryDelayMs INTEGER NOT NULL,
  dismissedAt TEXT
) STRICT;

ALTER TABLE historyEntries RENAME TO usedValues;

ALTER TABLE settings ADD COLUMN dropboxAccountId TEXT NOT NULL DEFAULT '';
ALTER TABLE settings ADD COLUMN lastTypedCity TEXT NOT NULL DEFAULT '';
ALTER TABLE settings ADD COLUMN lastBackupAt TEXT;
ALTER TABLE settings ADD COLUMN dismissedReminderCount INTEGER NOT NULL DEFAULT 0;
`;

/** Runs after `newReceipts` and `revisions` are filled. */
export const REPLACE_TABLES = `
INSERT INTO newDispatches
SELECT dispatches.id, receiptId, revisions.id, channel, status, error, at, dispatches.id, '',
  remotePath, attemptCount, nextAttemptAt, 0, NULL
FROM dispatches LEFT JOIN revisions USING (receiptId, revisionNumber) ORDER BY dispatches.rowid;

DROP TABLE dispatches;
DROP TABLE receipts;
ALTER TABLE newReceipts RENAME TO receipts;
ALTER TABLE newDispatches RENAME TO dispatches;

-- Indexes that end in searchKey let a search scan them without reading the table.
CREATE INDEX receiptsByDate ON receipts (mealDate, createdAt, id, searchKey);
CREATE INDEX receiptsByStatus ON receipts (status, mealDate, createdAt, id, searchKey);
CREATE INDEX dispatchesByReceipt ON dispatches (receiptId, at);
CREATE INDEX dispatchesByRevision ON dispatches (revisionId, channel, status);
CREATE INDEX dispatchesByStatus ON dispatches (status, channel);

-- Format version 1 could queue one PDF several times.
UPDATE dispatches SET status = 'failed', error = 'cancelled', nextAttemptAt = NULL
WHERE channel = 'dropbox' AND status = 'pending' AND rowid NOT IN (
  SELECT min(rowid) FROM dispatches WHERE channel = 'dropbox' AND status = 'pending'
  GROUP BY revisionId
);
CREATE UNIQUE INDEX pendingUploadByRevision ON dispatches (revisionId)
WHERE channel = 'dropbox' AND status = 'pending';

-- It counted a favourite as soon as it was chosen.
UPDATE receipts SET countedFavouriteIds = (
  SELECT json_group_array(favourites.id)
  FROM usedValues CROSS JOIN favourites USING (kind, identityKey) WHERE receiptId = receipts.id
);

CREATE TRIGGER refuseRevisionUpdate BEFORE UPDATE ON revisions
BEGIN SELECT RAISE(ABORT, 'revisions: a row is immutable'); END;

CREATE TRIGGER refuseRevisionDelete BEFORE DELETE ON revisions
WHEN EXISTS (SELECT 1 FROM receipts WHERE id = OLD.receiptId)
BEGIN SELECT RAISE(ABORT, 'revisions: a row is deleted only with its receipt'); END;
`;
