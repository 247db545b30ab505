import type { SqlConnection, SqlValue } from '@/interfaces/storage';
import { parseSearchQuery } from '@/utils/search';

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
export function buildMatchCondition(column: string, query: string, mode: MatchMode): Condition {
  const prefix = mode === 'wordPrefix' ? ' ' : '';
  const buildSpellingCondition = (spelling: string): Condition => ({
    text: `instr(${column}, ?)`,
    parameters: [prefix + spelling],
  });
  const wordConditions = parseSearchQuery(query).map((spellings) =>
    joinConditions(spellings.map(buildSpellingCondition), 'OR'),
  );
  return joinConditions(wordConditions, 'AND');
}

/** Inserts `row`, or updates the row with its `id`. The keys of `row` are column names. */
export async function upsertRow(
  sql: SqlConnection,
  table: string,
  row: Record<string, SqlValue>,
): Promise<void> {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => '?');
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  await sql.runAsync(
    `INSERT INTO ${table} (${columns.join()}) VALUES (${placeholders.join()})
     ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`,
    Object.values(row),
  );
}
