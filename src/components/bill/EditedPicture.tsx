import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { usePictureSize } from '@/hooks/bill/useBillPages';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';
import type { Photo } from '@/interfaces/capture';
import type { Size } from '@/interfaces/geometry';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/theme';
import { fitSize, rotateSize, scaleRect } from '@/utils/geometry';

import { PagePicture } from './PagePicture';

interface EditedPictureProps extends Photo {
  /** Renders the picture, which has `size`, with what surrounds or covers it. */
  children: (picture: ReactElement, size: Size) => ReactElement;
}

/**
 * Zooming needs the full resolution. iOS would scale down to the view. With contentFit="fill",
 * Android scales down only a bitmap that is too large to draw.
 */
const ALLOWS_DOWNSCALING = Platform.OS === 'android';

/** Shows the result of `edit` as large as its parent allows, without changing the file. */
export function EditedPicture({
  uri,
  edit: { crop, rotationDegrees },
  children,
}: EditedPictureProps): ReactElement {
  const { t } = useTranslation();
  const [frameSize, measureFrame] = useLayoutSize();
  const { data: pictureSize, isError } = usePictureSize(uri);

  function renderPicture(sourceSize: Size): ReactElement {
    const size = fitSize(scaleRect(crop, rotateSize(sourceSize, rotationDegrees)), frameSize);
    const uncroppedSize = { width: size.width / crop.width, height: size.height / crop.height };
    // A transform rotates about the centre, so the layout is that of the unrotated picture.
    const { width, height } = rotateSize(uncroppedSize, rotationDegrees);
    const left = (0.5 - crop.x) * uncroppedSize.width - width / 2;
    const top = (0.5 - crop.y) * uncroppedSize.height - height / 2;
    const transform = [{ rotate: `${rotationDegrees}deg` }];

    return children(
      <View style={[styles.clip, size]}>
        <PagePicture
          source={uri}
          contentFit="fill"
          allowDownscaling={ALLOWS_DOWNSCALING}
          style={{ position: 'absolute', left, top, width, height, transform }}
        />
      </View>,
      size,
    );
  }

  return (
    <View style={[layout.fill, layout.centered]} onLayout={measureFrame}>
      {isError && <Notice tone="danger" message={t('photo.displayFailed')} style={styles.notice} />}
      {pictureSize && renderPicture(pictureSize)}
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', pointerEvents: 'none' },
  notice: { alignSelf: 'stretch', margin: spacing.lg },
});
