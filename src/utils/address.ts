import { cleanText } from './text';

/** A Dutch postcode ends in two capitals. */
const CITY_AFTER_POSTCODE_PATTERN = /\b\d{4,5} (?:[A-Z]{2} )?(\D+)$/;

/** In "1600 Pennsylvania Avenue", the number is not a postcode. */
const STREET_PATTERN =
  /\b(avenue|ave|boulevard|blvd|broadway|drive|highway|lane|road|rd|route|rue|street|way)\b| (st|dr)\.?$/i;

const COUNTRY_NAMES = [
  'Austria|Belgien|Belgium|Dänemark|Denmark|Deutschland|España|France|Frankreich|Germany|Italia',
  'Italien|Italy|Netherlands|Niederlande|Österreich|Poland|Polen|Schweiz|Spain|Spanien',
  'Switzerland|United States',
].join('|');

/** A country, a code such as "ZH" or "USA", or a remark after a dash. */
const CITY_SUFFIX_PATTERNS = [
  / [-–|] .*/,
  new RegExp(`(^| )(${COUNTRY_NAMES})$`, 'i'),
  /(^| )[A-Z]{2,3}$/,
];

/** Like `cleanText`, but the lines of a pasted address stay apart. */
export function cleanAddress(address: string): string {
  return cleanText(address.trim().replace(/[\s,]*[\r\n][\s,]*/g, ', '));
}

/** Returns the town after the postcode. Without a postcode none is certain, and the result is empty. */
export function extractCity(address: string): string {
  const candidates = cleanAddress(address)
    .split(',')
    .flatMap((part) => CITY_AFTER_POSTCODE_PATTERN.exec(part.trim())?.[1] ?? [])
    .filter((candidate) => !STREET_PATTERN.test(candidate));
  return CITY_SUFFIX_PATTERNS.reduce(
    (city, pattern) => city.replace(pattern, ''),
    candidates.at(-1) ?? '',
  );
}
