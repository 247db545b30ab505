import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraBlocked } from '@/components/camera/CameraBlocked';
import { CaptureView } from '@/components/camera/CaptureView';
import { PhotoPreview } from '@/components/camera/PhotoPreview';
import { DarkScreen } from '@/components/ui/DarkScreen';
import { IconButton } from '@/components/ui/IconButton';
import { useBillPages } from '@/hooks/bill/useBillPages';
import { useCameraPermission } from '@/hooks/bill/useCameraPermission';
import { useAction } from '@/hooks/useAction';
import type { PageRefusal } from '@/interfaces/bill';
import type { Photo } from '@/interfaces/capture';
import type { ScreenProps } from '@/navigation/routes';
import { addLibraryPictures, addPhoto } from '@/services/bill/addPages';
import { showToast } from '@/stores/toastStore';

export function CameraScreen({ route, navigation }: ScreenProps<'Camera'>): ReactElement {
  const { t } = useTranslation();
  const { receiptId } = route.params;
  const { status, requestPermission } = useCameraPermission();
  const [photo, setPhoto] = useState<Photo | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isUnavailable, setIsUnavailable] = useState(false);
  const isFirstPage = useBillPages(receiptId).data?.length === 0;
  const cameraState = isUnavailable ? 'unavailable' : status;

  /** The editor shows how the new pages are prepared, so the user can go on meanwhile. */
  function returnToEditor([refusal]: PageRefusal[], fieldToFocus?: 'totalText'): void {
    if (refusal) showToast(t(`bill.refusal.${refusal}`));
    if (navigation.isFocused())
      navigation.popTo('Editor', { receiptId, fieldToFocus }, { merge: true });
  }

  const { runOnce: acceptPhoto } = useAction(
    async (services, acceptedPhoto: Photo) =>
      returnToEditor(
        await addPhoto(services, receiptId, acceptedPhoto),
        isFirstPage ? 'totalText' : undefined,
      ),
    { receiptId },
  );

  const { runOnce: openLibrary } = useAction(
    async (services) => {
      const refusals = await addLibraryPictures(services, receiptId);
      if (refusals) returnToEditor(refusals);
    },
    { receiptId },
  );

  if (photo) return <PhotoPreview photo={photo} onChange={setPhoto} onAccept={acceptPhoto} />;
  if (cameraState !== 'granted') {
    return (
      <DarkScreen title={t('bill.source.camera')}>
        {cameraState && (
          <CameraBlocked
            reason={cameraState}
            onRequestPermission={requestPermission}
            onOpenLibrary={openLibrary}
          />
        )}
      </DarkScreen>
    );
  }
  return (
    <DarkScreen
      title={t('bill.source.camera')}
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
        onOpenLibrary={openLibrary}
      />
    </DarkScreen>
  );
}
