import chunk from 'lodash/chunk';

import type { SqlConnection, SqlValue } from '@/interfaces/storage';
import type { SearchTerm } from '@/utils/search';

export type MatchMode = 'wordPrefix' | 'substring';

export interface Condition {
  text: string;
  parameters: SqlValue[];
}

export function joinConditions(conditions: Condition[], operator: 'AND' | 'OR'): Condition {
  return {
    text: `(${conditions.map(({ text }) => text).join(` ${operator} `) || 'TRUE'})`,
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

/** `column` holds a result of `buildSearchKey`. `instr` has no wildcards, so none is escaped. */
export function buildMatchCondition(
  column: string,
  terms: SearchTerm[],
  mode: MatchMode,
): Condition {
  const prefix = mode === 'wordPrefix' ? ' ' : '';
  const buildSpellingCondition = (spelling: string): Condition => ({
    text: `instr(${column}, ?)`,
    parameters: [prefix + spelling],
  });
  const wordConditions = terms.map((spellings) =>
    joinConditions(spellings.map(buildSpellingCondition), 'OR'),
  );
  return joinConditions(wordConditions, 'AND');
}

/** The row of a model whose fields `JsonField` are stored as JSON text. */
export type JsonRow<Model, JsonField extends keyof Model> = Omit<Model, JsonField> &
  Record<JsonField, string>;

/** The condition for a parameter that is a JSON array. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

const BATCH_SIZE = 200;

function encodeValue(value: unknown): SqlValue {
  if (typeof value === 'boolean') return Number(value);
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : (value as SqlValue);
}

/** All `rows` have the same keys, which are column names. Objects and arrays are stored as JSON. */
export async function insertRows(
  sql: SqlConnection,
  table: string,
  rows: object[],
  conflictClause = '',
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const placeholders = `(${columns.map(() => '?').join()})`;
  for (const batch of chunk(rows as Record<string, unknown>[], BATCH_SIZE)) {
    await sql.runAsync(
      `INSERT INTO ${table} (${columns.join()})
       VALUES ${batch.map(() => placeholders).join()} ${conflictClause}`,
      batch.flatMap((row) => columns.map((column) => encodeValue(row[column]))),
    );
  }
}

/** Unlike `INSERT OR REPLACE`, it keeps the rows that refer to the updated one. */
export function buildUpsertClause(columns: string[]): string {
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  return `ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`;
}

/** Inserts `row`, or updates the row with its `id`. */
export function upsertRow(sql: SqlConnection, table: string, row: object): Promise<void> {
  return insertRows(sql, table, [row], buildUpsertClause(Object.keys(row)));
}

/** For a query that always has a result. */
export async function getRow<Row>(
  sql: SqlConnection,
  query: string,
  parameters: SqlValue[] = [],
): Promise<Row> {
  const row = await sql.getFirstAsync<Row>(query, parameters);
  if (!row)
    throw new Error(`getRow: no result for query="${query}", parameters=[${parameters.join()}]`);
  return row;
}

/** Visits all rows of `table` without holding them in memory at once. */
export async function forEachBatch<Row>(
  sql: SqlConnection,
  table: string,
  columns: string,
  visitBatch: (rows: (Row & { rowId: number })[]) => unknown,
): Promise<void> {
  let lastRowId: number | undefined = Number.MIN_SAFE_INTEGER;
  while (lastRowId !== undefined) {
    const rows: (Row & { rowId: number })[] = await sql.getAllAsync(
      `SELECT rowid AS rowId, ${columns} FROM ${table} WHERE rowid > ? ORDER BY rowid LIMIT ${BATCH_SIZE}`,
      [lastRowId],
    );
    await visitBatch(rows);
    lastRowId = rows.at(-1)?.rowId;
  }
}
