import mapValues from 'lodash/mapValues';

import { de } from '@/i18n/de';
import { en } from '@/i18n/en';

function extractPlaceholders(node) {
  return typeof node === 'string'
    ? node.match(/{{\w+}}/g)?.sort()
    : mapValues(node, extractPlaceholders);
}

test('German and English strings have the same placeholders', () => {
  expect(extractPlaceholders(de)).toEqual(extractPlaceholders(en));
});
