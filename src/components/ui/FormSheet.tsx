import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { layout } from '@/styles/layout';
import { spacing } from '@/styles/theme';

import { Button } from './Button';
import { EditingSheet, type EditingSheetProps } from './EditingSheet';
import type { Action } from './LinkButton';
import { SheetFooter } from './SheetFooter';

interface FormSheetProps extends EditingSheetProps {
  submitAction: Action;
  secondaryAction?: Action;
  scrollViewRef?: Ref<ScrollView>;
}

/** The fields scroll, and the buttons stay above the keyboard. */
export function FormSheet({
  submitAction,
  secondaryAction,
  scrollViewRef,
  children,
  ...sheetProps
}: FormSheetProps): ReactElement {
  return (
    <EditingSheet {...sheetProps}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fields}
      >
        {children}
      </ScrollView>
      <SheetFooter>
        <View style={layout.buttonRow}>
          {secondaryAction && (
            <Button variant="secondary" style={layout.grow} {...secondaryAction} />
          )}
          <Button style={styles.submitButton} {...submitAction} />
        </View>
      </SheetFooter>
    </EditingSheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  submitButton: { flexGrow: 3 },
});
