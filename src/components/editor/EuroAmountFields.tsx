import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { useReceiptFormContext } from '@/hooks/editor/useReceiptForm';
import { useBreakpoints } from '@/hooks/ui/useBreakpoints';
import { useDeferredKeyboardDismiss } from '@/hooks/ui/useDeferredKeyboardDismiss';
import { useFormat } from '@/hooks/ui/useFormat';
import type { AmountTexts } from '@/interfaces/models';
import { layout } from '@/styles/layout';
import { formatAmountInput, parseAmount } from '@/utils/money';
import { getDisplayedPaidText, reconcileAmounts } from '@/utils/tip';

import { AmountField } from './AmountField';
import { FieldAnchor } from './FieldAnchor';
import { RoundAmountChips } from './RoundAmountChips';

const FIELDS = ['totalText', 'paidText', 'tipText'] as const;

export function EuroAmountFields(): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { isNarrow } = useBreakpoints();
  const { control, getValues, setFocus, setValue, trigger } = useReceiptFormContext();
  const dismissKeyboard = useDeferredKeyboardDismiss();
  const [totalText, paidText, tipText] = useWatch({ control, name: FIELDS });
  const { errors } = useFormState({ control, name: FIELDS });

  const totalCents = parseAmount(totalText).cents ?? 0;
  const displayedPaidText = getDisplayedPaidText({ totalText, paidText, tipText }, language);
  const hasTip = paidText !== '' || tipText !== '';
  const maxHalfWidthLength = (isNarrow ? '999,99' : '9.999,99').length;
  const isStacked =
    Math.max(displayedPaidText.length, tipText.length, totalText.length) > maxHalfWidthLength;
  const variant = isNarrow ? 'section' : 'heading';

  function updateOtherFields(editedField: keyof AmountTexts): void {
    const amounts = reconcileAmounts(getValues(), editedField, language);
    setValue('paidText', amounts.paidText);
    setValue('tipText', amounts.tipText);
  }

  function selectRoundAmount(paidCents: number): void {
    setValue('paidText', formatAmountInput(paidCents, language));
    updateOtherFields('paidText');
    dismissKeyboard();
  }

  return (
    <FieldAnchor fields={[...FIELDS]}>
      <AmountField
        name="totalText"
        variant="amount"
        label={t('editor.total')}
        onChangeText={() => updateOtherFields('totalText')}
        // The limits of the other two depend on the total.
        onFocusChange={(isFocused) => !isFocused && void trigger(['paidText', 'tipText'])}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('paidText')}
      />
      <FieldError error={errors.totalText} />
      <View style={[layout.stack, !isStacked && styles.row]}>
        <View style={!isStacked && layout.fill}>
          <AmountField
            name="paidText"
            variant={variant}
            label={t('editor.paid')}
            value={displayedPaidText}
            placeholder={formatAmountInput(totalCents, language)}
            onChangeText={() => updateOtherFields('paidText')}
            returnKeyType="done"
          />
        </View>
        <View style={!isStacked && layout.fill}>
          <AmountField
            name="tipText"
            variant={variant}
            label={t('editor.tip')}
            onChangeText={() => updateOtherFields('tipText')}
            returnKeyType="done"
          />
        </View>
      </View>
      <FieldError error={errors.paidText} />
      <FieldError error={errors.tipText} />
      {!hasTip && <RoundAmountChips totalCents={totalCents} onSelect={selectRoundAmount} />}
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
});
