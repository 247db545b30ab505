import { Portal } from '@gorhom/portal';
import { type ReactElement, type ReactNode, useEffect, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@/hooks/ui/useBackButton';
import { useBreakpoints } from '@/hooks/ui/useBreakpoints';
import { useGuardedPress } from '@/hooks/ui/useGuardedPress';
import { useSheetStore } from '@/stores/sheetStore';
import { useVisibleToast } from '@/stores/toastStore';
import { layout } from '@/styles/layout';
import { ANIMATION_DURATION_MS, colors, radii, sizes, spacing } from '@/styles/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

const TOAST_HEIGHT = 58;

interface SheetProps {
  title: string;
  isHeaderHidden?: boolean;
  onClose: () => void;
  /** Rendered in `SheetHost`, so without the navigation and form contexts of the caller. */
  children: ReactNode;
}

/**
 * A bottom sheet, or a centred dialog in a wide window. It is open while it is mounted.
 *
 * It is not a native modal, so toasts appear above it and a system picker can be presented while
 * it closes.
 */
export function Sheet({ title, isHeaderHidden, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useBreakpoints();
  const insets = useSafeAreaInsets();
  const id = useId();
  const { openIds, addSheet, removeSheet } = useSheetStore();
  // Fixed while the sheet is open, so that its rows do not move when the toast disappears.
  const [toastInset] = useState(useVisibleToast() ? TOAST_HEIGHT : 0);
  const pressBackdrop = useGuardedPress(onClose);

  useBackButton(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    addSheet(id);
    return () => removeSheet(id);
  }, [id, addSheet, removeSheet]);

  // False in the first render, because the entering animation keeps applying its first props.
  const isCovered = openIds.slice(0, -1).includes(id);
  const bottomInset = isWide ? 0 : insets.bottom;
  return (
    <Portal>
      <Animated.View
        key={id}
        aria-hidden={isCovered}
        entering={FadeIn.duration(ANIMATION_DURATION_MS)}
        exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      >
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottomInset}
          style={[
            styles.container,
            isWide && styles.dialogContainer,
            { paddingTop: insets.top + spacing.sm + toastInset },
          ]}
        >
          <Pressable
            testID="backdrop"
            aria-hidden
            tabIndex={-1}
            onPress={pressBackdrop}
            style={StyleSheet.absoluteFill}
          />
          <Animated.View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            entering={FadeInDown.duration(ANIMATION_DURATION_MS)}
            style={[styles.panel, isWide && styles.dialog, { paddingBottom: bottomInset }]}
          >
            {!isHeaderHidden && (
              <View style={[layout.row, styles.header]}>
                <AppText role="heading" variant="heading" isCompact style={layout.fill}>
                  {title}
                </AppText>
                <IconButton
                  icon="close"
                  variant="muted"
                  label={t('common.close')}
                  onPress={onClose}
                />
              </View>
            )}
            {children}
          </Animated.View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  dialogContainer: { justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  dialog: {
    maxWidth: sizes.dialogWidth,
    marginVertical: spacing.lg,
    padding: spacing.sm,
    borderRadius: radii.sheet,
  },
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
