import type { Revision, StoredRevision } from '@/interfaces/revision';
import type { SqlConnection } from '@/interfaces/storage';

import { IN_JSON_ARRAY, insertRows } from './statements';

/** Everything but the signature, which is large. */
const COLUMNS =
  'id, receiptId, revisionNumber, signedAt, signedValues, pdfUri, fileName, pdfSize, pageCount';

type RevisionRow = Omit<Revision, 'signedValues'> & { signedValues: string | null };

function decodeRevision(row: RevisionRow): StoredRevision {
  return { ...row, signedValues: row.signedValues && JSON.parse(row.signedValues) };
}

export function insertRevision(
  sql: SqlConnection,
  revision: Revision,
  signatureSvg: string,
): Promise<void> {
  return insertRows(sql, 'revisions', [{ ...revision, signatureSvg }]);
}

export async function findRevision(sql: SqlConnection, id: string): Promise<StoredRevision | null> {
  const row = await sql.getFirstAsync<RevisionRow>(
    `SELECT ${COLUMNS} FROM revisions WHERE id = ?`,
    [id],
  );
  return row && decodeRevision(row);
}

/** Returns the latest revision first. */
export async function listRevisions(
  sql: SqlConnection,
  receiptIds: string[],
): Promise<StoredRevision[]> {
  const rows = await sql.getAllAsync<RevisionRow>(
    `SELECT ${COLUMNS} FROM revisions WHERE receiptId ${IN_JSON_ARRAY}
     ORDER BY revisionNumber DESC, unixepoch(signedAt) DESC`,
    [JSON.stringify(receiptIds)],
  );
  return rows.map(decodeRevision);
}

/** Returns the PDFs whose names start with `prefix`, which contains no wildcard. */
export function listFileNames(
  sql: SqlConnection,
  prefix: string,
): Promise<Pick<Revision, 'receiptId' | 'fileName'>[]> {
  return sql.getAllAsync('SELECT receiptId, fileName FROM revisions WHERE fileName GLOB ?', [
    `${prefix}*`,
  ]);
}
