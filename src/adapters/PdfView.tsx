import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';

import type { PdfViewProps } from '@/interfaces/pdf';
import { colors, spacing } from '@/styles/theme';

// Android renders each page on the UI thread, as a bitmap of 27 MB at this resolution. Its double
// tap goes straight to the maximum zoom.
const MAX_ZOOM = 4;
const MAX_PAGE_RESOLUTION = 3072;
const PREVIEW_RESOLUTION = 1280;

export function PdfView({
  uri,
  isFirstPageOnly,
  onPageChange,
  onError,
}: PdfViewProps): ReactElement {
  return (
    <PdfRendererView
      source={uri}
      style={styles.view}
      distanceBetweenPages={spacing.sm}
      maxZoom={MAX_ZOOM}
      maxPageResolution={isFirstPageOnly ? PREVIEW_RESOLUTION : MAX_PAGE_RESOLUTION}
      singlePage={isFirstPageOnly}
      onPageChange={(pageIndex, pageCount) => onPageChange?.(pageIndex + 1, pageCount)}
      onError={onError}
    />
  );
}

// A borderRadius on this view crashes iOS.
const styles = StyleSheet.create({
  view: { flex: 1, backgroundColor: colors.divider },
});
