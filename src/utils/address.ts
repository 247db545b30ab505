import { cleanText } from './text';

const CITY_AFTER_POSTCODE_PATTERN = /\b\d{4,5} (\D+)$/;
const COUNTRY_PATTERN = /^(deutschland|germany|österreich|austria|schweiz|switzerland)$/i;

/** Returns the town in a free-text address, or the empty string if none is recognizable. */
export function extractCity(address: string): string {
  const parts = address.split(',').map(cleanText);
  const cityAfterPostcode = parts
    .map((part) => CITY_AFTER_POSTCODE_PATTERN.exec(part)?.[1])
    .findLast(Boolean);
  const cityAfterStreet = parts
    .slice(1)
    .findLast((part) => /^\D+$/.test(part) && !COUNTRY_PATTERN.test(part));
  return cityAfterPostcode ?? cityAfterStreet ?? '';
}
