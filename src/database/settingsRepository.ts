import type { Settings } from '@/interfaces/models';
import type { SqlConnection } from '@/interfaces/storage';

import { upsertRow } from './statements';

type SettingsRow = Omit<Settings, 'dropboxLinked'> & { dropboxLinked: number };

export async function getSettings(sql: SqlConnection): Promise<Settings> {
  const [row] = await sql.getAllAsync<SettingsRow>(
    `SELECT hostName, hostCompany, defaultEmail, dropboxLinked, dropboxAccountName, dropboxFolder,
       pendingPhotoReceiptId FROM settings`,
    [],
  );
  if (!row) throw new Error('getSettings: expected one row in settings, got none');
  return { ...row, dropboxLinked: row.dropboxLinked === 1 };
}

export async function updateSettings(
  sql: SqlConnection,
  changes: Partial<Settings>,
): Promise<void> {
  const { dropboxLinked, ...settings } = { ...(await getSettings(sql)), ...changes };
  await upsertRow(sql, 'settings', { ...settings, id: 1, dropboxLinked: Number(dropboxLinked) });
}
