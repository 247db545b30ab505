import { memo, type ReactElement, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { BillSection } from '@/components/bill/BillSection';
import type { CheckOptions } from '@/hooks/editor/useCheckAndSign';
import { useRequestedFocus } from '@/hooks/editor/useRequestedFocus';
import { useBreakpoints } from '@/hooks/ui/useBreakpoints';
import type { Receipt } from '@/interfaces/models';
import { isValidPerson } from '@/schemas/favouriteSchema';
import type { CheckedField } from '@/schemas/receiptSchema';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/theme';
import { isCorrection } from '@/utils/receiptStatus';

import { AmountSection } from './AmountSection';
import { CorrectionNotice } from './CorrectionNotice';
import { CorrectionRecords } from './CorrectionRecords';
import { EditorFooter } from './EditorFooter';
import { EditorScrollView } from './EditorScrollView';
import { FieldAnchor, FieldViewsContext } from './FieldAnchor';
import { OccasionSection } from './OccasionSection';
import { ParticipantsSection } from './ParticipantsSection';
import { PlaceSection } from './PlaceSection';

/** Leaves a section's title visible above its first field. */
const SCROLL_MARGIN = 68;

interface EditorBodyProps {
  initialReceipt: Receipt;
  saveNow: CheckOptions['saveNow'];
}

/** Subscribes to no form value, so that typing re-renders only the section of the field. */
export const EditorBody = memo(function EditorBody({
  initialReceipt,
  saveNow,
}: EditorBodyProps): ReactElement {
  const { id, hostName, hostCompany } = initialReceipt;
  const hasHostFields = !isValidPerson({ name: hostName, company: hostCompany });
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

  useRequestedFocus(scrollToField);

  return (
    <>
      <View
        style={[layout.fill, isWide && [layout.page, layout.twoColumnPage, styles.columns]]}
        onLayout={({ nativeEvent }) => setTop(nativeEvent.layout.y)}
      >
        {/* In its own column, the bill stays visible while the user copies from it. */}
        {isWide && (
          <ScrollView
            style={styles.billColumn}
            contentContainerStyle={layout.grow}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
          >
            <BillSection />
          </ScrollView>
        )}
        <EditorScrollView ref={scrollViewRef} top={top}>
          <View ref={pageRef} style={[layout.page, styles.page]}>
            <FieldViewsContext value={fieldViews}>
              {isCorrection(initialReceipt) && <CorrectionNotice receiptId={id} />}
              {!isWide && (
                <FieldAnchor fields={['bill']}>
                  <View>
                    <BillSection />
                  </View>
                </FieldAnchor>
              )}
              <AmountSection />
              <PlaceSection />
              <OccasionSection hasHostFields={hasHostFields} />
              <ParticipantsSection hasHostFields={hasHostFields} />
              {isCorrection(initialReceipt) && <CorrectionRecords receiptId={id} />}
            </FieldViewsContext>
          </View>
        </EditorScrollView>
      </View>
      <EditorFooter saveNow={saveNow} scrollToField={scrollToField} />
    </>
  );
});

const styles = StyleSheet.create({
  // The scroll view's page has its own horizontal padding.
  columns: { gap: spacing.sm, paddingRight: spacing.sm },
  billColumn: {
    flexGrow: 0,
    flexShrink: 0,
    width: '42%',
    maxHeight: 760,
    marginBottom: spacing.xl,
  },
  page: { paddingBottom: spacing.xl },
});
