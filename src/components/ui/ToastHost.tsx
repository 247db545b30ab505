import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useSheetStore } from '@/stores/sheetStore';
import { clearToasts, popToast, useVisibleToast } from '@/stores/toastStore';
import { layout } from '@/styles/layout';
import { ANIMATION_DURATION_MS, colors, radii, sizes, spacing } from '@/styles/theme';

import { AppText } from './AppText';
import { LinkButton } from './LinkButton';

const VISIBILITY_MS = 4_000;
const VISIBILITY_WITH_ACTION_MS = 8_000;
/** Clears the tab bar and the bottom bars. */
const BOTTOM_OFFSET = 116;

// The library keeps a hidden toast mounted, where a screen reader could still reach its action.
function ToastBar(): ReactElement | null {
  const toast = useVisibleToast();
  useAnnouncement(toast?.message ?? null);
  if (!toast) return null;

  const { message, action } = toast;

  function runAction(): void {
    popToast();
    action?.onPress();
  }

  return (
    <View role="status" style={[layout.row, styles.bar]}>
      <AppText variant="control" color="headerText" numberOfLines={4} style={styles.message}>
        {message}
      </AppText>
      {action && <LinkButton label={action.label} color="accent" onPress={runAction} />}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { bar: () => <ToastBar /> };

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const toast = useVisibleToast();
  const hasOpenSheet = useSheetStore(({ openIds }) => openIds.length > 0);
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  // At the bottom it would cover the sheet or, on Android, be behind the keyboard.
  const position = hasOpenSheet || isKeyboardVisible ? 'top' : 'bottom';

  useEffect(() => {
    if (!toast) return;
    Toast.show({
      position,
      visibilityTime: toast.action ? VISIBILITY_WITH_ACTION_MS : VISIBILITY_MS,
      onHide: clearToasts,
    });
  }, [toast, position]);
  return (
    <Toast
      config={TOAST_CONFIG}
      type="bar"
      topOffset={insets.top + spacing.sm}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : ANIMATION_DURATION_MS }}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '92%',
    maxWidth: sizes.dialogWidth,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.headerBorder,
    borderRadius: radii.card,
    backgroundColor: colors.headerControl,
  },
  message: { flex: 1, marginVertical: spacing.lg },
});
