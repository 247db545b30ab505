import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSheetStore } from '@/stores/sheetStore';
import { layout } from '@/styles/layout';
import { ANIMATION_DURATION_MS, colors, radii, sizes, spacing } from '@/styles/theme';

import { AppText } from './AppText';
import { type Action, LinkButton } from './LinkButton';

const VISIBILITY_MS = 4_000;
const VISIBILITY_WITH_ACTION_MS = 8_000;
/** Clears the tab bar and the bottom bars. */
const BOTTOM_OFFSET = 116;

interface ToastContent {
  message: string;
  action?: Action;
}

/** At the bottom a toast would cover a sheet's fields, so it is at the top while one is open. */
export function showToast(message: string, action?: Action): void {
  Toast.show({
    props: { message, action } satisfies ToastContent,
    position: useSheetStore.getState().openIds.length > 0 ? 'top' : 'bottom',
    visibilityTime: action ? VISIBILITY_WITH_ACTION_MS : VISIBILITY_MS,
  });
}

export function hideToast(): void {
  Toast.hide();
}

function ToastBar({ message, action }: ToastContent): ReactElement {
  useAnnouncement(message);

  function runAction(): void {
    hideToast();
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

// The library keeps a hidden toast mounted, where a screen reader could still reach its action.
const TOAST_CONFIG: ToastConfig = {
  bar: ({ isVisible, props }) => isVisible && <ToastBar {...(props as ToastContent)} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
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
