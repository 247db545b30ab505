import type { Settings } from '@/interfaces/models';
import type { SqlConnection } from '@/interfaces/storage';

import { getRow, upsertRow } from './statements';

type SettingsRow = Omit<Settings, 'dropboxLinked'> & { dropboxLinked: number };

export async function getSettings(sql: SqlConnection): Promise<Settings> {
  const row = await getRow<SettingsRow>(sql, 'SELECT * FROM settings');
  return { ...row, dropboxLinked: row.dropboxLinked === 1 };
}

export async function updateSettings(
  sql: SqlConnection,
  changes: Partial<Settings>,
): Promise<void> {
  await upsertRow(sql, 'settings', { ...(await getSettings(sql)), ...changes });
}
