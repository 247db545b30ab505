import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors } from '@/styles/theme';

/** Transparent areas are white, as in the PDF. No copy goes to the disk cache. */
export function PagePicture({ style, ...imageProps }: ImageProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Image
      accessibilityLabel={t('photo.title')}
      cachePolicy="memory"
      style={[styles.picture, style]}
      {...imageProps}
    />
  );
}

const styles = StyleSheet.create({
  picture: { backgroundColor: colors.surface },
});
