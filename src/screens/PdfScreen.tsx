import type { ReactElement } from 'react';

import { PdfViewer } from '@/components/detail/PdfViewer';
import { DarkScreen } from '@/components/ui/DarkScreen';
import type { ScreenProps } from '@/navigation/routes';

export function PdfScreen({ route, navigation }: ScreenProps<'Pdf'>): ReactElement {
  return (
    <DarkScreen title={route.params.title}>
      <PdfViewer uri={route.params.uri} onError={navigation.goBack} />
    </DarkScreen>
  );
}
