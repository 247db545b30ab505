import { updateSettings } from '@/database/settingsRepository';
import type { Settings } from '@/interfaces/models';

import type { ServiceContext } from './serviceContext';

export function changeSettings(
  { database }: ServiceContext,
  changes: Partial<Settings>,
): Promise<void> {
  return database.write((sql) => updateSettings(sql, changes));
}
