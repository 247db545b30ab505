import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import { DarkScreen } from '@/components/ui/DarkScreen';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { useAttachPhoto, useBillPhoto } from '@/hooks/bill/useBillPhoto';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';
import type { ScreenProps } from '@/navigation/routes';
import { layout } from '@/styles/layout';
import { colors } from '@/styles/theme';

const MAX_ZOOM = 8;

export function PhotoScreen({ route }: ScreenProps<'Photo'>): ReactElement {
  const { t } = useTranslation();
  const { receiptId } = route.params;
  const { photo, isAttaching, hasAttachFailed } = useBillPhoto(receiptId);
  const attachPhoto = useAttachPhoto(receiptId);
  const [frameSize, measureFrame] = useLayoutSize();
  const uri = photo?.uri;

  return (
    <DarkScreen
      title={t('photo.title')}
      action={
        uri && (
          <IconButton
            icon="refresh"
            label={t('photo.rotate')}
            onPress={() => attachPhoto({ uri, rotationDegrees: 90 })}
          />
        )
      }
    >
      <View style={layout.page}>
        {hasAttachFailed && <Notice tone="danger" message={t('photo.attachFailed')} />}
      </View>
      <View style={styles.frame} onLayout={measureFrame}>
        {isAttaching ? (
          <ActivityIndicator
            size="large"
            color={colors.accent}
            aria-label={t('photo.processing')}
          />
        ) : (
          <ResumableZoom maxScale={MAX_ZOOM}>
            <Image
              source={uri}
              accessibilityLabel={t('photo.title')}
              contentFit="contain"
              cachePolicy="memory"
              allowDownscaling={false}
              style={frameSize}
            />
          </ResumableZoom>
        )}
      </View>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
});
