import { Fragment, type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionTile } from '@/components/ui/ActionTile';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { FieldError } from '@/components/ui/FieldError';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useEditorParams } from '@/hooks/editor/useEditorParams';
import { type NewGuest, useGuestActions } from '@/hooks/editor/useGuestActions';
import { useReceiptFormContext } from '@/hooks/editor/useReceiptForm';
import { useAction } from '@/hooks/useAction';
import { isValidPerson } from '@/schemas/favouriteSchema';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/theme';
import { buildPersonKey, listParticipants, toPerson } from '@/utils/participants';
import { cleanText } from '@/utils/text';

import { FieldAnchor } from './FieldAnchor';
import { GuestPickerSheet } from './GuestPickerSheet';
import { GuestRow } from './GuestRow';
import { GuestSheet, type GuestSheetOptions } from './GuestSheet';
import { HostFields } from './HostFields';
import { HostRow } from './HostRow';
import { SameGuestsRow } from './SameGuestsRow';
import { SuggestionChips } from './SuggestionChips';

export function ParticipantsSection({ hasHostFields }: { hasHostFields: boolean }): ReactElement {
  const { t } = useTranslation();
  const form = useReceiptFormContext();
  const { receiptId } = useEditorParams();
  const {
    field: { ref, value: guests },
    fieldState: { error },
  } = useController({ control: form.control, name: 'guests' });
  const { addGuest, removeGuest } = useGuestActions();
  const [guestSheet, setGuestSheet] = useState<GuestSheetOptions | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const { runOnce: importContact } = useAction(async ({ contactPicker }) => {
    const result = await contactPicker.pickContact();
    if (result.outcome === 'denied') setGuestSheet({ guest: {}, isContactsDenied: true });
    if (result.outcome !== 'picked') return;

    const { name, company } = result.person;
    const guest: NewGuest = {
      name: cleanText(name),
      company: cleanText(company),
      source: 'contact',
    };
    if (isValidPerson(guest)) addGuest(guest);
    else setGuestSheet({ guest });
  });

  return (
    <>
      <SectionTitle
        title={t('editor.participants')}
        trailing={
          <AppText variant="caption" color="mutedText">
            {t('guests.personCount', { count: guests.length + 1 })}
          </AppText>
        }
      />
      <Card>
        {hasHostFields && <HostFields />}
        <View style={styles.rows}>
          {!hasHostFields && <HostRow />}
          {guests.map((guest) => (
            <Fragment key={guest.id}>
              <Divider />
              <GuestRow
                guest={guest}
                onEdit={() => setGuestSheet({ guest })}
                onRemove={() => removeGuest(guest)}
              />
            </Fragment>
          ))}
        </View>
        <FieldAnchor fields={['guests']}>
          <FieldError error={error} />
          {guests.length === 0 && <SameGuestsRow />}
          <SuggestionChips
            request={{
              kind: 'person',
              query: '',
              receiptId,
              excludedKeys: listParticipants(form.getValues()).map(buildPersonKey),
            }}
            onSelect={(suggestion) =>
              addGuest({ ...toPerson(suggestion), source: suggestion.source })
            }
          />
          <View style={layout.tileRow}>
            <ActionTile
              ref={ref}
              icon="people-outline"
              label={t('guests.fromContacts')}
              onPress={importContact}
            />
            <ActionTile
              icon="star-outline"
              label={t('guests.fromFavourites')}
              onPress={() => setIsPickerOpen(true)}
            />
            <ActionTile
              icon="person-add-outline"
              label={t('guests.addManually')}
              onPress={() => setGuestSheet({ guest: {} })}
            />
          </View>
        </FieldAnchor>
      </Card>
      {guestSheet && <GuestSheet {...guestSheet} onClose={() => setGuestSheet(null)} />}
      {isPickerOpen && <GuestPickerSheet onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  rows: { marginVertical: -spacing.sm },
});
