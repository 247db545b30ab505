import { MAX_GUEST_COUNT } from '@/constants/limits';
import type { MealValues, Person } from '@/interfaces/models';

import { buildIdentityKey, cleanText } from './text';

type ParticipantFields = Pick<MealValues, 'hostName' | 'hostCompany' | 'guests'>;

export type ParticipantError = 'duplicateParticipant' | 'tooManyGuests';

export function buildPersonKey(person: Person): string {
  return buildIdentityKey(person.name, person.company);
}

/** Returns the host, followed by the guests. */
export function listParticipants({ hostName, hostCompany, guests }: ParticipantFields): Person[] {
  return [{ name: hostName, company: hostCompany }, ...guests];
}

export function includesPerson(persons: Person[], person: Person): boolean {
  return persons.map(buildPersonKey).includes(buildPersonKey(person));
}

/** Returns the reason why `person` cannot be added as a guest, or `null` if there is none. */
export function validateNewGuest(
  fields: ParticipantFields,
  person: Person,
): ParticipantError | null {
  if (includesPerson(listParticipants(fields), person)) return 'duplicateParticipant';
  if (fields.guests.length >= MAX_GUEST_COUNT) return 'tooManyGuests';
  return null;
}

/** Persons beyond `maxNameCount` are counted, as in "Anna Müller +2". */
export function joinNames(persons: Person[], maxNameCount = Infinity): string {
  const names = persons
    .slice(0, maxNameCount)
    .map((person) => person.name)
    .join(', ');
  return persons.length > maxNameCount ? `${names} +${persons.length - maxNameCount}` : names;
}

/** Converts a favourite, a suggestion or the values of a person form. */
export function toPerson({ label, detail }: { label: string; detail: string }): Person {
  return { name: label, company: detail };
}

/** Reads pasted text with one person on each line, and the company after a tab or a semicolon. */
export function parsePersonLines(text: string): Person[] {
  return text
    .split(/[\r\n\u2028]/)
    .map((line) => line.replace(/^\s*([-–•*]|\d+[.)])\s+/, '').split(/[\t;]/))
    .map((cells) => cells.map((cell) => cleanText(cell).replace(/^"(.*)"$/, '$1')))
    .filter((cells) => cells.some(Boolean))
    .map(([name = '', company = '']) => ({ name, company }));
}
