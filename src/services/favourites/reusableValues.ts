import isEqual from 'lodash/isEqual';

import {
  findDuplicateFavourite,
  incrementUseCount,
  saveFavourite,
} from '@/database/favouriteRepository';
import { getReceipt } from '@/database/receiptRepository';
import { getSettings, updateSettings } from '@/database/settingsRepository';
import type { FavouriteInput, FavouriteToggles, Person, Receipt } from '@/interfaces/models';
import type { SqlConnection } from '@/interfaces/storage';
import type { System } from '@/interfaces/system';
import { favouriteSchemas, isValidPerson } from '@/schemas/favouriteSchema';
import { updateReceipt } from '@/services/receipts/updateReceipt';

import { buildFavourite } from './favourites';

function toPlaceInput({ placeName, placeAddress }: Receipt): FavouriteInput {
  return { kind: 'place', label: placeName, detail: placeAddress };
}

function toOccasionInput({ occasion }: Receipt): FavouriteInput {
  return { kind: 'occasion', label: occasion, detail: '' };
}

function toPersonInput({ name, company }: Person): FavouriteInput {
  return { kind: 'person', label: name, detail: company };
}

/** Resolves to the switches that stay on, because their value is not yet a valid favourite. */
async function saveToggledFavourites(
  sql: SqlConnection,
  system: System,
  receipt: Receipt,
): Promise<FavouriteToggles> {
  async function saveValidFavourite(input: FavouriteInput): Promise<boolean> {
    const isValid = favouriteSchemas[input.kind].safeParse(input).success;
    if (isValid) await saveFavourite(sql, buildFavourite(system, input));
    return isValid;
  }

  const { place, occasion, guestIds } = receipt.favouriteToggles;
  for (const guest of receipt.guests) {
    if (guestIds.includes(guest.id)) await saveValidFavourite(toPersonInput(guest));
  }
  return {
    place: place && !(await saveValidFavourite(toPlaceInput(receipt))),
    occasion: occasion && !(await saveValidFavourite(toOccasionInput(receipt))),
    guestIds: [],
  };
}

/** Counts each favourite on the receipt once. Resolves to the ids of all that it has counted. */
async function countFavouriteUses(sql: SqlConnection, receipt: Receipt): Promise<string[]> {
  const countedIds = [...receipt.countedFavouriteIds];
  for (const input of [
    toPlaceInput(receipt),
    toOccasionInput(receipt),
    ...receipt.guests.map(toPersonInput),
  ]) {
    const favourite = await findDuplicateFavourite(sql, input);
    if (!favourite || countedIds.includes(favourite.id)) continue;
    await incrementUseCount(sql, favourite.id);
    countedIds.push(favourite.id);
  }
  return countedIds;
}

async function saveFirstHost(
  sql: SqlConnection,
  { hostName, hostCompany }: Receipt,
): Promise<void> {
  const hasHost = (await getSettings(sql)).hostName !== '';
  if (!hasHost && isValidPerson({ name: hostName, company: hostCompany })) {
    await updateSettings(sql, { hostName, hostCompany });
  }
}

/** Stores what later receipts reuse. It runs only once the user has finished correcting this one. */
export async function saveReusableValues(
  sql: SqlConnection,
  system: System,
  receiptId: string,
): Promise<void> {
  const receipt = await getReceipt(sql, receiptId);
  await saveFirstHost(sql, receipt);
  const changes = {
    favouriteToggles: await saveToggledFavourites(sql, system, receipt),
    countedFavouriteIds: await countFavouriteUses(sql, receipt),
  };
  if (!isEqual(receipt, { ...receipt, ...changes })) await updateReceipt(sql, receiptId, changes);
}
