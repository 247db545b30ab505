import uniq from 'lodash/uniq';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { useBillPages } from '@/hooks/bill/useBillPages';
import { type CheckOptions, useCheckAndSign } from '@/hooks/editor/useCheckAndSign';
import { useEditorParams } from '@/hooks/editor/useEditorParams';
import { useReceiptFormContext } from '@/hooks/editor/useReceiptForm';
import {
  type CheckedField,
  listFailingBillFields,
  listFailingEntryFields,
} from '@/schemas/receiptSchema';
import { useWasFocusedLast } from '@/stores/lastFocusedFieldStore';
import { layout } from '@/styles/layout';
import { colors, radii, spacing } from '@/styles/theme';

import { SECTION_BY_FIELD, SECTIONS } from './sections';

function countDoneSections(failingFields: CheckedField[]): number {
  const failingSections = uniq(failingFields.map((field) => SECTION_BY_FIELD[field]));
  return SECTIONS.length - failingSections.length;
}

export function EditorFooter(checkOptions: CheckOptions): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { control } = useReceiptFormContext();
  const check = useCheckAndSign(checkOptions);
  const pageStates =
    useBillPages(useEditorParams().receiptId).data?.map(({ state }) => state) ?? [];
  // Renders again only when the set of failing fields changes, and not on every keystroke.
  const failingEntryFields = useWatch({ control, compute: listFailingEntryFields });
  const doneCount = countDoneSections([
    ...listFailingBillFields(pageStates),
    ...failingEntryFields,
  ]);
  const isWaiting = check.isPending && pageStates.includes('preparing');
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  // The other fields need the space above the keyboard for their suggestions.
  const isAboveKeyboard = useWasFocusedLast(['totalText', 'paidText', 'tipText']);

  return (
    <KeyboardStickyView enabled={isAboveKeyboard} offset={{ opened: insets.bottom }}>
      <BottomBar>
        {!isKeyboardVisible && (
          <View style={layout.row}>
            <View style={styles.bars}>
              {SECTIONS.map((section, index) => (
                <View key={section} style={[styles.bar, index < doneCount && styles.doneBar]} />
              ))}
            </View>
            <AppText variant="caption" color="mutedText" isCompact>
              {t('editor.progress', { doneCount, sectionCount: SECTIONS.length })}
            </AppText>
          </View>
        )}
        <Button
          label={isWaiting ? t('editor.waitingForBill') : t('editor.checkAndSign')}
          isBusy={isWaiting}
          onPress={check.runOnce}
        />
      </BottomBar>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bars: { flex: 1, flexDirection: 'row', gap: spacing.xs, paddingLeft: spacing.xs },
  bar: { flex: 1, height: 4, borderRadius: radii.round, backgroundColor: colors.border },
  doneBar: { backgroundColor: colors.accentStrong },
});
