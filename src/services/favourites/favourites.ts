import { saveFavourite } from '@/database/favouriteRepository';
import { getSettings, updateSettings } from '@/database/settingsRepository';
import type { Favourite, FavouriteInput, ReceiptEntry } from '@/interfaces/models';
import type { System } from '@/interfaces/system';
import { favouriteSchemas } from '@/schemas/favouriteSchema';
import type { ServiceContext } from '@/services/serviceContext';

/** The state of the editor's "Add to favourites" and "Save as favourite" switches. */
export interface FavouriteToggles {
  place: boolean;
  occasion: boolean;
  guestIds: string[];
}

export function buildFavourite(system: System, input: FavouriteInput): Favourite {
  return { ...input, id: system.createUuid(), useCount: 0, createdAt: new Date().toISOString() };
}

function listToggledInputs(entry: ReceiptEntry, toggles: FavouriteToggles): FavouriteInput[] {
  const inputs = entry.guests
    .filter(({ id }) => toggles.guestIds.includes(id))
    .map(({ name, company }): FavouriteInput => ({ kind: 'person', label: name, detail: company }));
  if (toggles.place) {
    inputs.push({ kind: 'place', label: entry.placeName, detail: entry.placeAddress });
  }
  if (toggles.occasion) inputs.push({ kind: 'occasion', label: entry.occasion, detail: '' });
  return inputs;
}

/**
 * Stores what later receipts reuse from `entry`: the toggled favourites, and the host if the
 * settings have none. Invalid values and duplicates are skipped.
 */
export function saveReusableValues(
  { database, system }: ServiceContext,
  entry: ReceiptEntry,
  toggles: FavouriteToggles,
): Promise<void> {
  return database.write(async (sql) => {
    for (const { kind, ...values } of listToggledInputs(entry, toggles)) {
      const { data } = favouriteSchemas[kind].safeParse(values);
      if (data) await saveFavourite(sql, buildFavourite(system, { kind, ...data }));
    }

    const hostValues = { label: entry.hostName, detail: entry.hostCompany };
    const { data: host } = favouriteSchemas.person.safeParse(hostValues);
    if (host && (await getSettings(sql)).hostName === '') {
      await updateSettings(sql, { hostName: host.label, hostCompany: host.detail });
    }
  });
}
