import { getSettings } from '@/database/settingsRepository';
import type { Adapters } from '@/interfaces/adapters';
import type { SqlConnection } from '@/interfaces/storage';
import { changeSettings } from '@/services/settings';
import { startServices } from '@/services/startServices';

import { BUSY_MONTH_MEALS, SAMPLE_HOST, SAMPLE_MEALS, seedSampleData } from './sampleData';

const RECEIPT_COUNT_BY_SEED: Record<string, number> = { usual: 1_000, large: 10_000 };

/** Opens the database and fills it, unless it already has a host. */
export async function seedDatabase(adapters: Adapters, seedName: string): Promise<SqlConnection> {
  const connection = await adapters.openSqlConnection();
  const context = await startServices({ ...adapters, openSqlConnection: async () => connection });
  if ((await context.database.read(getSettings)).hostName) return connection;

  await changeSettings(context, { ...SAMPLE_HOST, defaultEmail: 'belege@kanzlei.example' });
  const receiptCount = RECEIPT_COUNT_BY_SEED[seedName];
  if (receiptCount) {
    // Imported on demand, so that the generator is not part of the measured start-up.
    const { seedGeneratedData } = await import('./generatedData');
    await seedGeneratedData(context, receiptCount);
  } else {
    await seedSampleData(context, seedName === 'month' ? BUSY_MONTH_MEALS : SAMPLE_MEALS);
  }
  return connection;
}
