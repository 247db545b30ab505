import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { useCheckAndSign } from '@/hooks/editor/useCheckAndSign';
import { useReceiptFormContext } from '@/hooks/editor/useReceiptForm';
import { useBreakpoints } from '@/hooks/ui/useBreakpoints';
import type { CheckedField } from '@/schemas/receiptSchema';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/theme';
import type { Autosaver } from '@/utils/autosaver';

import { AmountSection } from './AmountSection';
import { BillSection } from './BillSection';
import { EditorFooter } from './EditorFooter';
import { EditorScrollView } from './EditorScrollView';
import { FieldAnchor, FieldViewsContext } from './FieldAnchor';
import { OccasionSection } from './OccasionSection';
import { ParticipantsSection } from './ParticipantsSection';
import { PlaceSection } from './PlaceSection';

/** Leaves a section's title visible above its first field. */
const SCROLL_MARGIN = 68;

interface EditorBodyProps {
  autosaver: Autosaver;
  hasHostFields: boolean;
}

/** Subscribes to no form value, so that typing re-renders only the section of the field. */
export function EditorBody({ autosaver, hasHostFields }: EditorBodyProps): ReactElement {
  const { isWide } = useBreakpoints();
  const isMotionReduced = useReducedMotion();
  const [top, setTop] = useState(0);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const pageRef = useRef<View>(null);
  const [fieldViews] = useState(() => new Map<CheckedField, View | null>());

  function scrollToField(field: CheckedField): void {
    if (!pageRef.current) return;
    fieldViews.get(field)?.measureLayout(pageRef.current, (_x, y) => {
      scrollViewRef.current?.scrollTo({
        y: Math.max(0, y - SCROLL_MARGIN),
        animated: !isMotionReduced,
      });
    });
  }

  const checkAndSign = useCheckAndSign(useReceiptFormContext(), autosaver, scrollToField);

  return (
    <>
      <View
        style={[layout.fill, isWide && [layout.page, layout.twoColumnPage, styles.columns]]}
        onLayout={({ nativeEvent }) => setTop(nativeEvent.layout.y)}
      >
        {/* In its own column, the bill stays visible while the user copies from it. */}
        {isWide && (
          <View style={styles.billColumn}>
            <BillSection />
          </View>
        )}
        <EditorScrollView ref={scrollViewRef} top={top}>
          <View ref={pageRef} style={[layout.page, styles.page]}>
            <FieldViewsContext value={fieldViews}>
              {!isWide && (
                <FieldAnchor fields={['billPhotoUri', 'mealDate']}>
                  <BillSection />
                </FieldAnchor>
              )}
              <PlaceSection />
              <OccasionSection hasHostFields={hasHostFields} />
              <ParticipantsSection hasHostFields={hasHostFields} />
              <FieldAnchor fields={['totalText', 'tipText']}>
                <AmountSection />
              </FieldAnchor>
            </FieldViewsContext>
          </View>
        </EditorScrollView>
      </View>
      <EditorFooter onCheckAndSign={checkAndSign} />
    </>
  );
}

const styles = StyleSheet.create({
  // The scroll view's page has its own horizontal padding.
  columns: { gap: spacing.sm, paddingRight: spacing.sm },
  billColumn: { width: '42%', maxHeight: 640, paddingBottom: spacing.xl },
  page: { paddingBottom: spacing.xl },
});
