import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { File, Paths } from 'expo-file-system';

import { contactPicker } from '@/adapters/contactPicker';

import { describeOnPlatform } from '../support/platform';

jest.mock('expo-contacts/legacy');

const CONTACT = { firstName: 'Anna', lastName: 'Müller', company: 'Nordwerk GmbH', emails: [] };

beforeEach(() => {
  jest.clearAllMocks();
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  presentContactPickerAsync.mockResolvedValue(CONTACT);
});

test.each([
  [CONTACT, { name: 'Anna Müller', company: 'Nordwerk GmbH' }],
  [{ lastName: 'Müller' }, { name: 'Müller', company: '' }],
  [
    { name: 'null null', company: 'Helio AG' },
    { name: '', company: 'Helio AG' },
  ],
])('only the name and the company are read from %j', async (contact, person) => {
  presentContactPickerAsync.mockResolvedValue(contact);

  expect(await contactPicker.pickContact()).toEqual({ outcome: 'picked', person });
});

test('closing the picker is a cancellation', async () => {
  presentContactPickerAsync.mockResolvedValue(null);

  expect(await contactPicker.pickContact()).toEqual({ outcome: 'cancelled' });
});

describeOnPlatform('ios', () => {
  test('no permission is requested', async () => {
    await contactPicker.pickContact();

    expect(requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test("the contact's cached photo is deleted", async () => {
    const photo = new File(Paths.cache, 'Contacts/1.png');
    photo.create({ intermediates: true });

    await contactPicker.pickContact();

    expect(photo.exists).toBe(false);
  });
});

describeOnPlatform('android', () => {
  test('the picker stays closed without the permission', async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await contactPicker.pickContact()).toEqual({ outcome: 'denied' });
    expect(presentContactPickerAsync).not.toHaveBeenCalled();
  });
});
