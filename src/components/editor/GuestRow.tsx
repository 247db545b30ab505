import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import type { Guest } from '@/interfaces/models';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/theme';

interface GuestRowProps {
  guest: Guest;
  onEdit: () => void;
  onRemove: () => void;
}

export function GuestRow({ guest, onEdit, onRemove }: GuestRowProps): ReactElement {
  const { t } = useTranslation();
  const { name, company, source } = guest;
  const isContact = source === 'contact';
  return (
    <View style={styles.row}>
      <ListRow
        aria-label={[name, company, isContact && t('guests.contact')].filter(Boolean).join(', ')}
        leading={<Avatar name={name} />}
        title={name}
        subtitle={company}
        trailing={isContact && <Icon name="person-circle-outline" size={18} color="mutedText" />}
        onPress={onEdit}
        style={layout.fill}
      />
      <IconButton
        icon="close"
        variant="plain"
        label={t('guests.remove', { name })}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
});
