import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import type { Photo } from '@/interfaces/capture';

import { EditedPicture } from './EditedPicture';

const MAX_ZOOM = 8;

export function ZoomablePicture(photo: Photo): ReactElement {
  return (
    <EditedPicture {...photo}>
      {(picture) => (
        <View style={[StyleSheet.absoluteFill, styles.viewport]}>
          <ResumableZoom maxScale={MAX_ZOOM}>{picture}</ResumableZoom>
        </View>
      )}
    </EditedPicture>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
});
