import { useTranslation } from 'react-i18next';

import type { Guest } from '@/interfaces/models';
import { useServices } from '@/providers/ServicesProvider';
import { showToast } from '@/stores/toastStore';
import { type ParticipantError, validateNewGuest } from '@/utils/participants';

import { useReceiptFormContext } from './useReceiptForm';

export type NewGuest = Omit<Guest, 'id'>;

interface GuestActions {
  /** Adds `guest`, or replaces the guest with its id. Returns the reason if that is refused. */
  saveGuest: (guest: NewGuest & Partial<Guest>, isFavourite: boolean) => ParticipantError | null;
  /** Tells the user about a refusal. */
  addGuest: (guest: NewGuest) => void;
  removeGuest: (guest: Guest) => void;
}

export function useGuestActions(): GuestActions {
  const { t } = useTranslation();
  const { system } = useServices();
  const form = useReceiptFormContext();

  function listOtherGuests(guestId: string): Guest[] {
    return form.getValues('guests').filter(({ id }) => id !== guestId);
  }

  /** Returns the index of the guest, or the index at which a new one is appended. */
  function getGuestIndex(guestId: string): number {
    const guests = form.getValues('guests');
    const index = guests.findIndex(({ id }) => id === guestId);
    return index === -1 ? guests.length : index;
  }

  function insertGuest(guest: Guest, index = getGuestIndex(guest.id)): ParticipantError | null {
    const guests = listOtherGuests(guest.id);
    const error = validateNewGuest({ ...form.getValues(), guests }, guest);
    if (!error) form.setValue('guests', [...guests.slice(0, index), guest, ...guests.slice(index)]);
    return error;
  }

  function insertOrNotify(guest: Guest, index?: number): void {
    const error = insertGuest(guest, index);
    if (error) showToast(t(`validation.${error}`));
  }

  return {
    addGuest: (guest) => insertOrNotify({ ...guest, id: system.createUuid() }),

    saveGuest({ id = system.createUuid(), ...guest }, isFavourite) {
      const error = insertGuest({ ...guest, id });
      if (error) return error;
      const otherIds = form.getValues('favouriteToggles.guestIds').filter((other) => other !== id);
      form.setValue('favouriteToggles.guestIds', isFavourite ? [...otherIds, id] : otherIds);
      return null;
    },

    removeGuest(guest) {
      const index = getGuestIndex(guest.id);
      form.setValue('guests', listOtherGuests(guest.id));
      showToast(t('guests.removed', { name: guest.name }), {
        label: t('common.undo'),
        onPress: () => insertOrNotify(guest, index),
      });
    },
  };
}
