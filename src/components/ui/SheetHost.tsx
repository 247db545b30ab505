import { PortalProvider } from '@gorhom/portal';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useSheetStore } from '@/stores/sheetStore';
import { layout } from '@/styles/layout';

/** Shows sheets above `children`, and hides `children` from screen readers meanwhile. */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const hasOpenSheet = useSheetStore(({ openIds }) => openIds.length > 0);
  return (
    <PortalProvider>
      {/* Without collapsable, a change of aria-hidden would reparent the native navigator. */}
      <View style={layout.fill} aria-hidden={hasOpenSheet} collapsable={false}>
        {children}
      </View>
    </PortalProvider>
  );
}
