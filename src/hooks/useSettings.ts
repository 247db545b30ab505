import type { UseQueryResult } from '@tanstack/react-query';

import { getSettings } from '@/database/settingsRepository';
import type { Settings } from '@/interfaces/models';

import { useServiceQuery } from './useServiceQuery';

export function useSettings(): UseQueryResult<Settings> {
  return useServiceQuery(['settings'], ({ database }) => database.read(getSettings));
}
