import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Touchable } from '@/components/ui/Touchable';
import { useAction } from '@/hooks/useAction';
import type { CameraHandle, Photo } from '@/interfaces/capture';
import { useServices } from '@/providers/ServicesProvider';
import { layout } from '@/styles/layout';
import { colors, radii, spacing } from '@/styles/theme';

import { FrameGuides } from './FrameGuides';

interface CaptureViewProps {
  isTorchOn: boolean;
  onCapture: (photo: Photo) => void;
  onUnavailable: () => void;
  onOpenLibrary: () => void;
}

export function CaptureView({
  isTorchOn,
  onCapture,
  onUnavailable,
  onOpenLibrary,
}: CaptureViewProps): ReactElement {
  const { t } = useTranslation();
  const { Viewfinder } = useServices().camera;
  // Keeps the viewfinder upright, like a bill, on a tablet in landscape orientation.
  const maxWidth = useWindowDimensions().height * 0.6;
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const capture = useAction(
    async () => {
      const photo = await cameraRef.current?.takePhoto();
      if (photo) onCapture(photo);
    },
    { hasInlineError: true },
  );

  return (
    <View style={[styles.container, { maxWidth }]}>
      <View style={styles.viewfinder}>
        <Viewfinder
          ref={cameraRef}
          isTorchOn={isTorchOn}
          onReady={() => setIsReady(true)}
          onUnavailable={onUnavailable}
        />
        <FrameGuides />
      </View>
      {capture.isError ? (
        <Notice tone="danger" message={t('camera.captureFailed')} />
      ) : (
        <View>
          <AppText color="headerText" isCentered isCompact>
            {t('camera.instruction')}
          </AppText>
          <AppText variant="caption" color="headerMutedText" isCentered isCompact>
            {t('camera.instructionDetail')}
          </AppText>
        </View>
      )}
      <View style={layout.row}>
        <Touchable aria-label={t('photo.library')} onPress={onOpenLibrary} style={styles.library}>
          <Icon name="images" size={28} color="headerText" />
          <AppText variant="badge" color="headerText" isCompact>
            {t('photo.library')}
          </AppText>
        </Touchable>
        <Touchable
          aria-label={t('camera.takePhoto')}
          disabled={!isReady || capture.isPending}
          onPress={capture.runOnce}
          style={styles.shutterRing}
        >
          <View style={styles.shutter} />
        </Touchable>
        <View style={layout.fill} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.lg,
  },
  viewfinder: {
    flex: 1,
    borderRadius: radii.sheet,
    backgroundColor: colors.headerControl,
    overflow: 'hidden',
  },
  library: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  shutterRing: {
    padding: spacing.xs,
    borderWidth: 4,
    borderColor: colors.headerText,
    borderRadius: radii.round,
  },
  shutter: { width: 62, height: 62, borderRadius: radii.round, backgroundColor: colors.accent },
});
