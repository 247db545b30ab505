import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { layout } from '@/styles/layout';
import { spacing } from '@/styles/theme';

import { Button } from './Button';
import { DiscardSheet } from './DiscardSheet';
import type { Action } from './LinkButton';
import { Sheet } from './Sheet';
import { SheetFooter } from './SheetFooter';

interface FormSheetProps {
  title: string;
  /** Closing a dirty form asks for confirmation. */
  isDirty: boolean;
  submitAction: Action;
  secondaryAction?: Action;
  scrollViewRef?: Ref<ScrollView>;
  onClose: () => void;
  children: ReactNode;
}

/** The fields scroll, and the buttons stay above the keyboard. */
export function FormSheet({
  title,
  isDirty,
  submitAction,
  secondaryAction,
  scrollViewRef,
  onClose,
  children,
}: FormSheetProps): ReactElement {
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  return (
    <>
      <Sheet title={title} onClose={isDirty ? () => setIsDiscardOpen(true) : onClose}>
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
      </Sheet>
      {isDiscardOpen && (
        <DiscardSheet onDiscard={onClose} onClose={() => setIsDiscardOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  submitButton: { flexGrow: 3 },
});
