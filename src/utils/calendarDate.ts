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
