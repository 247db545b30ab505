import { revertReceiptToDraft } from '@/services/receipts/revertReceipt';
import { signReceipt } from '@/services/receipts/signing';
import { saveSigningCity } from '@/services/receipts/signingCity';
import { getSigningPreview } from '@/services/receipts/signingPreview';

import { SIGNATURE } from '../../support/builders';
import {
  addCompleteReceipt,
  addDraft,
  addSignedReceipt,
  createServices,
} from '../../support/services';

const HAMBURG_MEAL = { mealDate: '2027-01-08', placeAddress: 'Am Hafen 3, 20457 Hamburg' };

let services;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-08T13:00:00+01:00') });
  services = await createServices();
});

async function previewReceipt(overrides?) {
  return getSigningPreview(services, await addCompleteReceipt(services, overrides));
}

describe('the signing town', () => {
  test.each([
    ['2027-01-08T23:59:00+01:00', 'München'],
    ['2027-01-09T00:05:00+01:00', 'München'],
    ['2027-01-09T04:59:00+01:00', 'München'],
    ['2027-01-09T05:00:00+01:00', 'Augsburg'],
  ])('of a Munich dinner on 8 January is, at %s, %s', async (time, expectedCity) => {
    await saveSigningCity(services, await addDraft(services), 'Augsburg');
    jest.setSystemTime(new Date(time));

    expect((await previewReceipt({ mealDate: '2027-01-08' })).signingCity).toBe(expectedCity);
  });

  test("is empty on the day of the meal if the restaurant's town is uncertain", async () => {
    await saveSigningCity(services, await addDraft(services), 'Augsburg');

    expect(
      (await previewReceipt({ ...HAMBURG_MEAL, placeAddress: 'Am Hafen 3' })).signingCity,
    ).toBe('');
  });

  test('does not carry over if it was only prefilled', async () => {
    await signReceipt(services, await addCompleteReceipt(services, HAMBURG_MEAL), {
      ...SIGNATURE,
      signingCity: 'Hamburg',
    });

    expect((await previewReceipt()).signingCity).toBe('');
  });

  test('of a correction is the one typed for that receipt', async () => {
    const receiptId = await addCompleteReceipt(services);
    await saveSigningCity(services, receiptId, 'Augsburg');
    await signReceipt(services, receiptId, { ...SIGNATURE, signingCity: 'Augsburg' });
    await saveSigningCity(services, await addDraft(services, HAMBURG_MEAL), 'Hamburg');

    await revertReceiptToDraft(services, receiptId);

    expect((await getSigningPreview(services, receiptId)).signingCity).toBe('Augsburg');
  });
});

describe('the notes', () => {
  test.each([
    [{ totalText: '250' }, []],
    [{ totalText: '250,01' }, [{ type: 'hostOnBill' }]],
    [{ occasion: 'Akquise' }, [{ type: 'vagueOccasion', subject: 'Akquise' }]],
  ])('for %j are %j', async (overrides, expectedNotes) => {
    expect((await previewReceipt(overrides)).notes).toEqual(expectedNotes);
  });

  test.each([
    [{}, [{ type: 'possibleDuplicate', subject: 'Kaito' }]],
    [{ totalText: '186,41' }, []],
    [{ mealDate: '2025-03-06' }, []],
  ])('beside a receipt that differs in %j are %j', async (overrides, expectedNotes) => {
    await addSignedReceipt(services, { placeName: 'Kaito', ...overrides });

    expect((await previewReceipt()).notes).toEqual(expectedNotes);
  });
});
