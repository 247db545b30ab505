import clamp from 'lodash/clamp';
import { type ReactElement, type ReactNode, type Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  useKeyboardState,
} from 'react-native-keyboard-controller';

import { layout } from '@/styles/layout';

/** Five suggestions of two lines each. */
const SUGGESTION_LIST_HEIGHT = 300;
/** A field with its label. */
const FIELD_HEIGHT = 80;

interface EditorScrollViewProps {
  ref: Ref<KeyboardAwareScrollViewRef>;
  /** The distance from the top of the window. */
  top: number;
  children: ReactNode;
}

/** Keeps the focused field visible, with as many of its suggestions as fit above the keyboard. */
export function EditorScrollView({ ref, top, children }: EditorScrollViewProps): ReactElement {
  const windowHeight = useWindowDimensions().height;
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const spaceBelowField = windowHeight - top - keyboardHeight - FIELD_HEIGHT;
  return (
    <View style={layout.fill}>
      <KeyboardAwareScrollView
        ref={ref}
        bottomOffset={clamp(spaceBelowField, 0, SUGGESTION_LIST_HEIGHT)}
        disableScrollOnKeyboardHide
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </KeyboardAwareScrollView>
    </View>
  );
}
