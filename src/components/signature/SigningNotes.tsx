import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { ScreenProps } from '@/navigation/routes';
import type { SigningNote } from '@/services/receipts/signingPreview';

interface SigningNoteViewProps {
  receiptId: string;
  note: SigningNote;
}

export function SigningNoteView({ receiptId, note }: SigningNoteViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Signature'>['navigation']>();

  function editOccasion(): void {
    navigation.popTo('Editor', { receiptId, fieldToFocus: 'occasion' }, { merge: true });
  }

  switch (note.type) {
    case 'vagueOccasion':
      return (
        <Notice
          tone="warning"
          message={t('signature.vagueOccasion', { occasion: note.occasion })}
          action={{ label: t('signature.editOccasion'), onPress: editOccasion }}
        />
      );
    case 'hostOnBill':
      return <Notice tone="warning" icon="receipt-outline" message={t('signature.hostOnBill')} />;
    case 'possibleDuplicate':
      return (
        <Notice
          tone="warning"
          icon="copy-outline"
          message={t('signature.possibleDuplicate', {
            placeName: note.placeName || t('status.draft'),
          })}
        />
      );
  }
}
