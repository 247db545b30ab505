import sumBy from 'lodash/sumBy';

import { buildUpsertClause, IN_JSON_ARRAY } from '@/database/statements';
import { cancelUploadsOfReplacedRevisions } from '@/database/uploadRepository';
import type { RestoreResult } from '@/interfaces/backup';
import type { SqlConnection } from '@/interfaces/storage';

type MergeCounts = Omit<RestoreResult, 'addedFileCount'>;

const MERGE_DISPATCHES = `
  INSERT INTO dispatches SELECT * FROM snapshot.dispatches ORDER BY rowid
  ON CONFLICT (id) DO UPDATE
    SET status = 'done', error = NULL, at = excluded.at, remotePath = excluded.remotePath
    WHERE excluded.status = 'done' AND status <> 'done'
  ON CONFLICT DO NOTHING`;

const FILL_EMPTY_SETTINGS = `
  UPDATE settings AS own SET
    hostName = iif(own.hostName = '', other.hostName, own.hostName),
    hostCompany = iif(own.hostCompany = '' AND own.hostName IN ('', other.hostName),
      other.hostCompany, own.hostCompany),
    defaultEmail = iif(own.defaultEmail = '', other.defaultEmail, own.defaultEmail),
    lastTypedCity = iif(own.lastTypedCity = '', other.lastTypedCity, own.lastTypedCity),
    dropboxFolder = iif(own.dropboxFolder = 'Bewirtungsbelege' AND NOT own.dropboxLinked,
      other.dropboxFolder, own.dropboxFolder)
  FROM snapshot.settings AS other`;

/** Returns the snapshot's receipts that are missing, have more revisions, or changed later. */
function listNewerReceipts(sql: SqlConnection): Promise<{ id: string; isMissing: number }[]> {
  return sql.getAllAsync(
    `SELECT other.id, own.id IS NULL AS isMissing
     FROM snapshot.receipts AS other LEFT JOIN main.receipts AS own ON own.id = other.id
     WHERE own.id IS NULL
       OR (other.revisionNumber, other.updatedAt) > (own.revisionNumber, own.updatedAt)`,
    [],
  );
}

/** Replaces what is mutable: the receipt's row, its pages and its used values. */
async function upsertReceipts(sql: SqlConnection, receiptIds: string[]): Promise<void> {
  const columns = await sql.getAllAsync<{ name: string }>('PRAGMA main.table_info(receipts)', []);
  const receiptCondition = `receiptId ${IN_JSON_ARRAY}`;
  const statements = [
    `INSERT INTO receipts SELECT * FROM snapshot.receipts WHERE id ${IN_JSON_ARRAY}
     ${buildUpsertClause(columns.map(({ name }) => name))}`,
    `INSERT OR IGNORE INTO unreferencedPaths SELECT path FROM billPages WHERE ${receiptCondition}`,
    `DELETE FROM billPages WHERE ${receiptCondition}`,
    `INSERT INTO billPages SELECT * FROM snapshot.billPages WHERE ${receiptCondition}`,
    `DELETE FROM usedValues WHERE ${receiptCondition}`,
    `INSERT INTO usedValues SELECT * FROM snapshot.usedValues WHERE ${receiptCondition}`,
  ];
  for (const statement of statements) await sql.runAsync(statement, [JSON.stringify(receiptIds)]);
}

/** Resolves to the number of added rows. */
async function addMissingRows(sql: SqlConnection, table: string): Promise<number> {
  const statement = `INSERT INTO ${table} SELECT * FROM snapshot.${table} ORDER BY rowid ON CONFLICT DO NOTHING`;
  return (await sql.runAsync(statement, [])).changes;
}

/** Merges the database that is attached as `snapshot`. Both have the current format. */
export async function mergeSnapshot(sql: SqlConnection): Promise<MergeCounts> {
  const newerReceipts = await listNewerReceipts(sql);
  await upsertReceipts(
    sql,
    newerReceipts.map(({ id }) => id),
  );
  await addMissingRows(sql, 'revisions');
  await sql.execAsync('INSERT OR IGNORE INTO backedUpRevisions SELECT id FROM snapshot.revisions');
  const { changes: addedDispatchCount } = await sql.runAsync(MERGE_DISPATCHES, []);
  await cancelUploadsOfReplacedRevisions(sql);
  const addedFavouriteCount = await addMissingRows(sql, 'favourites');
  await sql.execAsync(FILL_EMPTY_SETTINGS);

  const addedReceiptCount = sumBy(newerReceipts, 'isMissing');
  const updatedReceiptCount = newerReceipts.length - addedReceiptCount;
  return { addedReceiptCount, updatedReceiptCount, addedDispatchCount, addedFavouriteCount };
}

/** Returns the receipts whose status the merged dispatches have outdated. */
export async function listOutdatedReceiptIds(sql: SqlConnection): Promise<string[]> {
  const rows = await sql.getAllAsync<{ id: string }>(
    `SELECT id FROM receipts WHERE status = 'signed'
       AND currentRevisionId IN (SELECT revisionId FROM dispatches WHERE status = 'done')`,
    [],
  );
  return rows.map(({ id }) => id);
}
