import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { useBreakpoints } from '@/hooks/useBreakpoints';
import { useCheckAndSign } from '@/hooks/useCheckAndSign';
import { useReceiptFormContext } from '@/hooks/useReceiptForm';
import type { CheckedField } from '@/schemas/receiptSchema';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/theme';
import type { Autosaver } from '@/utils/autosaver';

import { AmountSection } from './AmountSection';
import { BillSection } from './BillSection';
import { EditorFooter } from './EditorFooter';
import { EditorScrollView } from './EditorScrollView';
import { OccasionSection } from './OccasionSection';
import { ParticipantsSection } from './ParticipantsSection';
import { PlaceSection } from './PlaceSection';
import { type Section, SECTION_BY_FIELD } from './sections';

interface EditorBodyProps {
  autosaver: Autosaver;
  hasHostFields: boolean;
}

/** Subscribes to no form value, so that typing re-renders only the section of the field. */
export function EditorBody({ autosaver, hasHostFields }: EditorBodyProps): ReactElement {
  const { isWide } = useBreakpoints();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const pageRef = useRef<View>(null);
  const sectionViewsRef = useRef(new Map<Section, View | null>());

  function scrollToField(field: CheckedField): void {
    if (!pageRef.current) return;
    sectionViewsRef.current
      .get(SECTION_BY_FIELD[field])
      ?.measureLayout(pageRef.current, (_x, y) => {
        scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
      });
  }

  const checkAndSign = useCheckAndSign(useReceiptFormContext(), autosaver, scrollToField);

  function renderSection(section: Section, content: ReactElement): ReactElement {
    return <View ref={(view) => void sectionViewsRef.current.set(section, view)}>{content}</View>;
  }

  return (
    <>
      <EditorScrollView ref={scrollViewRef}>
        <View ref={pageRef} style={[layout.page, isWide && layout.twoColumnPage, styles.page]}>
          <View style={isWide && styles.billColumn}>{renderSection('bill', <BillSection />)}</View>
          <View style={isWide && styles.entryColumn}>
            {renderSection('place', <PlaceSection />)}
            {renderSection('occasion', <OccasionSection hasHostFields={hasHostFields} />)}
            {renderSection('participants', <ParticipantsSection hasHostFields={hasHostFields} />)}
            {renderSection('amount', <AmountSection />)}
          </View>
        </View>
      </EditorScrollView>
      <EditorFooter onCheckAndSign={checkAndSign} />
    </>
  );
}

const styles = StyleSheet.create({
  page: { paddingBottom: spacing.xl },
  billColumn: { flex: 5 },
  entryColumn: { flex: 6 },
});
