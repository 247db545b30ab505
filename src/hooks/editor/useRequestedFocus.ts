import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { ScreenProps } from '@/navigation/routes';
import type { CheckedField } from '@/schemas/receiptSchema';

import { useEditorParams } from './useEditorParams';
import { useReceiptFormContext } from './useReceiptForm';

/** A field cannot take the focus while its screen is still covered. */
const SCREEN_TRANSITION_MS = 350;

/** Focuses the field that another screen asked for when it returned to the editor. */
export function useRequestedFocus(scrollToField: (field: CheckedField) => void): void {
  const navigation = useNavigation<ScreenProps<'Editor'>['navigation']>();
  const { fieldToFocus } = useEditorParams();
  const form = useReceiptFormContext();

  const focusField = useEffectEvent((field: 'totalText' | 'occasion') => {
    navigation.setParams({ fieldToFocus: undefined });
    const isTotalEntered = field === 'totalText' && form.getValues('totalText') !== '';
    if (isTotalEntered || !navigation.isFocused()) return;
    scrollToField(field);
    form.setFocus(field);
  });

  useEffect(() => {
    if (!fieldToFocus) return;
    const timer = setTimeout(() => focusField(fieldToFocus), SCREEN_TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [fieldToFocus]);
}
