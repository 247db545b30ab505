import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';
import type { PhotoSource } from '@/services/bill/photos';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/theme';

interface PhotoPreviewProps {
  photo: PhotoSource;
  /** `null` discards the photo for a retake. */
  onChange: (photo: PhotoSource | null) => void;
  onAccept: (photo: PhotoSource) => void;
}

export function PhotoPreview({ photo, onChange, onAccept }: PhotoPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { uri, rotationDegrees } = photo;
  const [{ width, height }, measureFrame] = useLayoutSize();
  const isSideways = rotationDegrees % 180 !== 0;
  const sizeBeforeRotation = isSideways ? { width: height, height: width } : { width, height };

  return (
    <>
      <View style={styles.frame} onLayout={measureFrame}>
        <Image
          source={uri}
          accessibilityLabel={t('photo.title')}
          contentFit="contain"
          cachePolicy="memory"
          style={[
            styles.photo,
            sizeBeforeRotation,
            { transform: [{ rotate: `${rotationDegrees}deg` }] },
          ]}
        />
      </View>
      <View style={[layout.page, styles.actions]}>
        <View style={layout.buttonRow}>
          <Button
            variant="onHeader"
            isSmall
            icon="camera-outline"
            label={t('photo.retake')}
            onPress={() => onChange(null)}
            style={layout.fill}
          />
          <Button
            variant="onHeader"
            isSmall
            icon="refresh"
            label={t('photo.rotate')}
            onPress={() => onChange({ uri, rotationDegrees: (rotationDegrees + 90) % 360 })}
            style={layout.fill}
          />
        </View>
        <Button label={t('photo.use')} onPress={() => onAccept(photo)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.md,
    overflow: 'hidden',
  },
  photo: { position: 'absolute' },
  actions: { gap: spacing.md, paddingVertical: spacing.lg },
});
