import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraBlocked } from '@/components/camera/CameraBlocked';
import { CaptureView } from '@/components/camera/CaptureView';
import { PhotoPreview } from '@/components/camera/PhotoPreview';
import { DarkScreen } from '@/components/ui/DarkScreen';
import { IconButton } from '@/components/ui/IconButton';
import { useAttachPhoto, usePickLibraryPhoto } from '@/hooks/bill/useBillPhoto';
import { useCameraPermission } from '@/hooks/bill/useCameraPermission';
import type { ScreenProps } from '@/navigation/routes';
import type { PhotoSource } from '@/services/bill/photos';

export function CameraScreen({ route, navigation }: ScreenProps<'Camera'>): ReactElement {
  const { t } = useTranslation();
  const { receiptId } = route.params;
  const { status, requestPermission } = useCameraPermission();
  const [photo, setPhoto] = useState<PhotoSource | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isUnavailable, setIsUnavailable] = useState(false);
  const attachPhoto = useAttachPhoto(receiptId);
  const pickLibraryPhoto = usePickLibraryPhoto(receiptId, setPhoto);
  const cameraState = isUnavailable ? 'unavailable' : status;

  function acceptPhoto(acceptedPhoto: PhotoSource): void {
    // The editor shows the progress, so the user can go on meanwhile.
    attachPhoto(acceptedPhoto);
    if (navigation.isFocused()) navigation.goBack();
  }

  if (photo) {
    return (
      <DarkScreen title={t('camera.previewTitle')}>
        <PhotoPreview photo={photo} onChange={setPhoto} onAccept={acceptPhoto} />
      </DarkScreen>
    );
  }
  if (cameraState !== 'granted') {
    return (
      <DarkScreen title={t('photo.capture')}>
        {cameraState && (
          <CameraBlocked
            reason={cameraState}
            onRequestPermission={requestPermission}
            onOpenLibrary={pickLibraryPhoto}
          />
        )}
      </DarkScreen>
    );
  }
  return (
    <DarkScreen
      title={t('photo.capture')}
      action={
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          variant={isTorchOn ? 'muted' : 'onHeader'}
          label={isTorchOn ? t('camera.torchOff') : t('camera.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      }
    >
      <CaptureView
        isTorchOn={isTorchOn}
        onCapture={setPhoto}
        onUnavailable={() => setIsUnavailable(true)}
        onOpenLibrary={pickLibraryPhoto}
      />
    </DarkScreen>
  );
}
