import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useLayoutSize } from '@/hooks/ui/useLayoutSize';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/theme';

import { Icon } from './Icon';

interface ChipRowProps {
  isOnHeader?: boolean;
  children: ReactNode;
}

/** Scrolls up to the edges of a parent with the standard padding. An arrow shows that more follows. */
export function ChipRow({ isOnHeader, children }: ChipRowProps): ReactElement {
  const [viewportSize, measureViewport] = useLayoutSize();
  const [contentWidth, setContentWidth] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const hasMore =
    viewportSize.width > 0 && scrollOffset + viewportSize.width < contentWidth - spacing.lg;

  return (
    <View style={styles.viewport} onLayout={measureViewport}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={setContentWidth}
        onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.x)}
        scrollEventThrottle={50}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {hasMore && (
        <View style={[layout.centered, styles.arrow]}>
          <Icon name="chevron-forward" size={18} color={isOnHeader ? 'headerText' : 'mutedText'} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flexDirection: 'row', marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  arrow: { width: spacing.xxl },
});
