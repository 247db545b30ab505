import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DarkScreen } from '@/components/ui/DarkScreen';
import { useBackButton } from '@/hooks/ui/useBackButton';
import type { PictureEdit } from '@/interfaces/bill';
import type { Photo } from '@/interfaces/capture';
import { spacing } from '@/styles/theme';
import { rotateEdit, WHOLE_PICTURE } from '@/utils/pictureEdit';

import { CropFrame } from './CropFrame';
import type { CropProps } from './CropHandle';
import { EditedPicture } from './EditedPicture';
import { PictureActions } from './PictureActions';

interface CropViewProps {
  photo: Photo;
  /** Closing the view passes the unchanged edit. */
  onDone: (edit: PictureEdit) => void;
}

export function CropView({ photo, onDone }: CropViewProps): ReactElement {
  const { t } = useTranslation();
  const [edit, setEdit] = useState(photo.edit);
  const cancelCrop = (): void => onDone(photo.edit);
  const changeCrop = useCallback<CropProps['onChange']>(
    (updateCrop) => setEdit((current) => ({ ...current, crop: updateCrop(current.crop) })),
    [],
  );
  useBackButton(cancelCrop);

  return (
    <DarkScreen title={t('crop.title')} onClose={cancelCrop}>
      <View style={styles.pictureArea}>
        <EditedPicture uri={photo.uri} edit={{ ...edit, crop: WHOLE_PICTURE }}>
          {(picture, size) => (
            <CropFrame crop={edit.crop} pictureSize={size} onChange={changeCrop}>
              {picture}
            </CropFrame>
          )}
        </EditedPicture>
      </View>
      <PictureActions
        hint={t('crop.hint')}
        tools={[
          {
            icon: 'scan-outline',
            label: t('crop.wholePicture'),
            onPress: () => changeCrop(() => WHOLE_PICTURE),
          },
          {
            icon: 'refresh',
            label: t('photo.rotate'),
            isRepeatable: true,
            onPress: () => setEdit(rotateEdit),
          },
        ]}
        mainAction={{ label: t('common.done'), onPress: () => onDone(edit) }}
      />
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  // Keeps the handles clear of Android's edge back gesture.
  pictureArea: { flex: 1, paddingHorizontal: 36, paddingVertical: spacing.md },
});
