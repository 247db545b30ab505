import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useLayoutSize } from '@/hooks/ui/useLayoutSize';
import { layout } from '@/styles/layout';
import { colors, radii, spacing } from '@/styles/theme';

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
        <View style={[layout.centered, styles.arrow, isOnHeader && styles.headerArrow]}>
          <Icon name="chevron-forward" size={18} color={isOnHeader ? 'headerText' : 'mutedText'} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  arrow: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: spacing.xxl,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  headerArrow: { borderBottomRightRadius: radii.input, backgroundColor: colors.header },
});
