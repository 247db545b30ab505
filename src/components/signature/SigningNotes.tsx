import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { LinkButton } from '@/components/ui/LinkButton';
import { Notice } from '@/components/ui/Notice';
import type { ScreenProps } from '@/navigation/routes';
import type { SigningNote } from '@/services/receipts/signingPreview';
import { layout } from '@/styles/layout';
import { colors, radii, spacing } from '@/styles/theme';

const ICONS: Record<SigningNote['type'], IconName> = {
  vagueOccasion: 'bulb-outline',
  hostOnBill: 'receipt-outline',
  possibleDuplicate: 'copy-outline',
};

/** What the rest of the signature screen needs, and what a note with its full text adds. */
const HEIGHT_WITHOUT_NOTES = 680;
const FULL_NOTE_HEIGHT = 80;

interface SigningNotesProps {
  receiptId: string;
  notes: SigningNote[];
}

/** Shortens the notes where that keeps all of them in view above the pad. */
export function SigningNotes({ receiptId, notes }: SigningNotesProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Signature'>['navigation']>();
  const { height, fontScale } = useWindowDimensions();
  const editAction = {
    label: t('signature.editOccasion'),
    onPress: () =>
      navigation.popTo('Editor', { receiptId, fieldToFocus: 'occasion' }, { merge: true }),
  };
  if (notes.length === 0) return null;

  if (height / fontScale >= HEIGHT_WITHOUT_NOTES + notes.length * FULL_NOTE_HEIGHT) {
    return notes.map(({ type, subject }) => (
      <Notice
        key={type}
        tone="warning"
        icon={ICONS[type]}
        message={t(`signature.note.${type}`, { subject: subject || t('status.draft') })}
        action={type === 'vagueOccasion' ? editAction : undefined}
      />
    ));
  }

  return (
    <View role="status" style={styles.shortNotes}>
      {notes.map(({ type }) => (
        <View key={type} style={layout.row}>
          <Icon name={ICONS[type]} size={16} color="warning" />
          <AppText variant="caption" color="warning" style={layout.fill}>
            {t(`signature.shortNote.${type}`)}
          </AppText>
          {type === 'vagueOccasion' && (
            <LinkButton {...editAction} color="warning" style={styles.action} />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  shortNotes: {
    gap: 6,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.warningTint,
  },
  action: { marginVertical: -spacing.md },
});
