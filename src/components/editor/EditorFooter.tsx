import uniq from 'lodash/uniq';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { type ReceiptFormValues, useReceiptFormContext } from '@/hooks/editor/useReceiptForm';
import { listFailingFields } from '@/schemas/receiptSchema';
import { useWasFocusedLast } from '@/stores/lastFocusedFieldStore';
import { layout } from '@/styles/layout';
import { colors, radii, spacing } from '@/styles/theme';

import { SECTION_BY_FIELD, SECTIONS } from './sections';

function countDoneSections(values: ReceiptFormValues): number {
  const failingSections = uniq(listFailingFields(values).map((field) => SECTION_BY_FIELD[field]));
  return SECTIONS.length - failingSections.length;
}

export function EditorFooter({ onCheckAndSign }: { onCheckAndSign: () => void }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const doneCount = useWatch({
    control: useReceiptFormContext().control,
    compute: countDoneSections,
  });
  // The other fields need the space above the keyboard for their suggestions.
  const isAboveKeyboard = useWasFocusedLast(['totalText', 'tipText']);

  return (
    <KeyboardStickyView enabled={isAboveKeyboard} offset={{ opened: insets.bottom }}>
      <BottomBar>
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
        <Button label={t('editor.checkAndSign')} onPress={onCheckAndSign} />
      </BottomBar>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bars: { flex: 1, flexDirection: 'row', gap: spacing.xs, paddingLeft: spacing.xs },
  bar: { flex: 1, height: 4, borderRadius: radii.round, backgroundColor: colors.border },
  doneBar: { backgroundColor: colors.accentStrong },
});
