import { useServiceQuery } from '@/hooks/useServiceQuery';
import type { Dispatch } from '@/interfaces/dispatch';
import { listUnconfirmedDialogs } from '@/services/sending/systemDialogs';

/** Returns the dialogs whose outcome was unknown when the app started. */
export function useUnconfirmedDialogs(): Dispatch[][] {
  return (
    useServiceQuery(['unconfirmedDialogs'], listUnconfirmedDialogs, { staleTime: 'static' }).data ??
    []
  );
}
