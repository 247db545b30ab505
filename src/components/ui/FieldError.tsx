import type { ReactElement } from 'react';
import type { FieldError as FormError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import type { ValidationKey } from '@/schemas/fields';
import { layout } from '@/styles/layout';

import { AppText } from './AppText';
import { Icon } from './Icon';

/** `error.message` is a `ValidationKey`. */
export function FieldError({ error }: { error?: FormError }): ReactElement | null {
  const { t } = useTranslation();
  const message = error ? t(`validation.${error.message as ValidationKey}`) : null;
  useAnnouncement(message);
  if (!message) return null;

  return (
    <View role="alert" accessible style={styles.row}>
      <Icon name="alert-circle" size={18} color="danger" />
      <AppText variant="caption" color="danger" style={layout.fill}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
});
