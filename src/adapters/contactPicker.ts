import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { Platform } from 'react-native';

import type { ContactPicker } from '@/interfaces/capture';

import { deleteCacheDirectory } from './fileStore';

export const contactPicker: ContactPicker = {
  async pickContact() {
    // The iOS picker needs no permission. Android's opens without it and then fails to read.
    if (Platform.OS === 'android' && !(await requestPermissionsAsync()).granted) {
      return { outcome: 'denied' };
    }
    const contact = await presentContactPickerAsync();
    if (!contact) return { outcome: 'cancelled' };

    // iOS writes the contact's photo there.
    deleteCacheDirectory('Contacts');
    // contact.name is not used, because it can be "null null" on Android.
    const name = [contact.firstName, contact.lastName].filter(Boolean).join(' ');
    return { outcome: 'picked', person: { name, company: contact.company ?? '' } };
  },
};
