import { format } from 'date-fns/format';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** Returns the local calendar date of `instant` as `YYYY-MM-DD`. */
export function toCalendarDate(instant: Date): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns local midnight. `new Date(calendarDate)` would return midnight in UTC. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

export function getToday(): string {
  return toCalendarDate(new Date());
}

/** Returns `YYYY-MM`. */
export function getMonth(calendarDate: string): string {
  return calendarDate.slice(0, 'YYYY-MM'.length);
}

/** Returns an ISO timestamp in local time, with its UTC offset. */
export function toLocalTimestamp(instant: Date): string {
  return format(instant, "yyyy-MM-dd'T'HH:mm:ss.SSSxxx");
}

/** Returns the calendar date of a local timestamp where it was recorded. */
export function getRecordedDate(localTimestamp: string): string {
  return localTimestamp.slice(0, 'YYYY-MM-DD'.length);
}
