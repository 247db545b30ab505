import { MAX_GUEST_COUNT } from '@/constants/limits';
import type { Person, ReceiptEntry } from '@/interfaces/models';

import { buildIdentityKey } from './text';

type ParticipantFields = Pick<ReceiptEntry, 'hostName' | 'hostCompany' | 'guests'>;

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

export function joinNames(persons: Person[]): string {
  return persons.map((person) => person.name).join(', ');
}

/** Converts a favourite, a suggestion or the values of a person form. */
export function toPerson({ label, detail }: { label: string; detail: string }): Person {
  return { name: label, company: detail };
}
