import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CheckedBillPage } from '@/interfaces/bill';
import { useServices } from '@/providers/ServicesProvider';
import { colors, radii } from '@/styles/theme';
import { NO_EDIT } from '@/utils/pictureEdit';

import { PageThumbnail } from './PageThumbnail';
import { ZoomablePicture } from './ZoomablePicture';

/** On a tablet, the bill stays visible while the user copies from it. */
export function LargePage({ page }: { page: CheckedBillPage }): ReactElement {
  const { PdfView } = useServices();
  const [hasViewFailed, setHasViewFailed] = useState(false);

  function renderContent(): ReactElement {
    if (!page.uri || hasViewFailed) return <PageThumbnail page={page} />;
    if (page.kind === 'pdf')
      return <PdfView uri={page.uri} onError={() => setHasViewFailed(true)} />;
    return <ZoomablePicture uri={page.uri} edit={NO_EDIT} />;
  }

  return <View style={styles.frame}>{renderContent()}</View>;
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    height: 200,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
});
