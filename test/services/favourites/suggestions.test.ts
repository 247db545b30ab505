import { findPreviousVisit, findSuggestions } from '@/services/favourites/suggestions';
import { deleteReceipt } from '@/services/receipts/deleteReceipt';
import { buildPersonKey } from '@/utils/participants';

import { buildEntry, buildGuest, buildGuests } from '../../support/builders';
import {
  addCompleteReceipt,
  addCorrection,
  addDraft,
  addFavourite,
  createServices,
} from '../../support/services';

let services;

beforeEach(async () => {
  services = await createServices();
});

function listSuggestions(kind, options = {}) {
  return findSuggestions(services, { kind, query: '', receiptId: 'current', ...options });
}

async function listLabels(kind, options?) {
  return (await listSuggestions(kind, options)).map(({ label }) => label);
}

describe('findSuggestions', () => {
  test('ranks favourites by use count before used values by date', async () => {
    await addCompleteReceipt(services, { occasion: 'Recent', mealDate: '2025-03-02' });
    await addCompleteReceipt(services, { occasion: 'Older', mealDate: '2025-03-01' });
    await addFavourite(services, 'occasion', 'Rare', { useCount: 1 });
    await addFavourite(services, 'occasion', 'Usual', { useCount: 5 });
    expect(await listLabels('occasion')).toEqual(['Usual', 'Rare', 'Recent', 'Older']);
  });

  test('ranks a word-prefix match from a receipt before a substring match from favourites', async () => {
    await addFavourite(services, 'occasion', 'Projektabschluss');
    await addCompleteReceipt(services, { occasion: 'ERP-Abschluss' });
    expect(await listLabels('occasion', { query: 'abschl' })).toEqual([
      'ERP-Abschluss',
      'Projektabschluss',
    ]);
  });

  test('lists a favourite that is also on a receipt once', async () => {
    await addFavourite(services, 'occasion', 'Messe');
    await addCompleteReceipt(services, { occasion: 'MESSE' });
    expect(await listLabels('occasion')).toEqual(['Messe']);
  });

  test('returns five suggestions besides the excluded ones', async () => {
    const guests = buildGuests(40);
    await addCompleteReceipt(services, { guests });
    const labels = await listLabels('person', {
      excludedKeys: guests.slice(6).map(buildPersonKey),
    });
    expect(labels).toEqual(Array(5).fill(expect.stringMatching(/^Gast [1-6]$/)));
  });

  test('keeps the source that a guest had on the earlier receipt', async () => {
    await addCompleteReceipt(services, { guests: [buildGuest('Mia', 'Helio AG', 'contact')] });
    expect(await listSuggestions('person')).toMatchObject([
      { label: 'Mia', detail: 'Helio AG', source: 'contact' },
    ]);
  });

  test('finds companies of favourites and of earlier guests', async () => {
    await addFavourite(services, 'person', 'Nora', { detail: 'Helio AG' });
    await addFavourite(services, 'person', 'Mia', { detail: 'Nordlicht KG' });
    await addCompleteReceipt(services, { guests: [buildGuest('Emre', 'Nordwerk GmbH')] });
    expect(await listLabels('company', { query: 'nor' })).toEqual([
      'Nordlicht KG',
      'Nordwerk GmbH',
    ]);
  });

  test('keeps the values of a receipt under correction', async () => {
    await addCorrection(services);

    expect(await listLabels('place')).toEqual(['Trattoria da Lucia']);
  });

  test('ignores drafts', async () => {
    await addDraft(services);
    expect(await listLabels('place')).toEqual([]);
  });

  test('ignores the receipt being edited', async () => {
    expect(await listLabels('place', { receiptId: await addCompleteReceipt(services) })).toEqual(
      [],
    );
  });

  test('ignores a deleted receipt', async () => {
    await deleteReceipt(services, await addCompleteReceipt(services));
    expect(await listLabels('place')).toEqual([]);
  });
});

describe('findPreviousVisit', () => {
  const visit = buildEntry({ id: 'current', mealDate: '2025-03-10' });

  test('returns the latest receipt at the place that is not after the meal', async () => {
    for (const mealDate of ['2025-03-05', '2025-03-01', '2025-03-20'])
      await addCompleteReceipt(services, { mealDate });
    expect((await findPreviousVisit(services, visit)).mealDate).toBe('2025-03-05');
  });

  test('ignores another branch of the place', async () => {
    await addCompleteReceipt(services, { placeAddress: 'Ring 1, Köln' });
    expect(await findPreviousVisit(services, visit)).toBeNull();
  });
});
