import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CropView } from '@/components/bill/CropView';
import { PictureActions } from '@/components/bill/PictureActions';
import { ZoomablePicture } from '@/components/bill/ZoomablePicture';
import { DarkScreen } from '@/components/ui/DarkScreen';
import type { PictureEdit } from '@/interfaces/bill';
import type { Photo } from '@/interfaces/capture';
import { rotateEdit } from '@/utils/pictureEdit';

interface PhotoPreviewProps {
  photo: Photo;
  /** `null` discards the photo for a retake. */
  onChange: (photo: Photo | null) => void;
  onAccept: (photo: Photo) => void;
}

export function PhotoPreview({ photo, onChange, onAccept }: PhotoPreviewProps): ReactElement {
  const { t } = useTranslation();
  const [isCropping, setIsCropping] = useState(false);

  function changeEdit(edit: PictureEdit): void {
    setIsCropping(false);
    onChange({ ...photo, edit });
  }

  if (isCropping) return <CropView photo={photo} onDone={changeEdit} />;

  return (
    <DarkScreen title={t('camera.previewTitle')}>
      <ZoomablePicture {...photo} />
      <PictureActions
        tools={[
          { icon: 'camera-outline', label: t('photo.retake'), onPress: () => onChange(null) },
          { icon: 'crop', label: t('crop.title'), onPress: () => setIsCropping(true) },
          {
            icon: 'refresh',
            label: t('photo.rotate'),
            isRepeatable: true,
            onPress: () => changeEdit(rotateEdit(photo.edit)),
          },
        ]}
        mainAction={{ label: t('photo.use'), onPress: () => onAccept(photo) }}
      />
    </DarkScreen>
  );
}
