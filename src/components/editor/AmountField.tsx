import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { TextField, type TextFieldOptions } from '@/components/ui/TextField';
import { useReceiptFormContext } from '@/hooks/editor/useReceiptForm';
import { useFormat } from '@/hooks/ui/useFormat';
import type { AmountTexts } from '@/interfaces/models';
import { MAX_COMPACT_FONT_SCALE, typography } from '@/styles/theme';

interface AmountFieldProps extends TextFieldOptions {
  name: keyof AmountTexts | 'foreignAmountText';
  variant: 'amount' | 'heading' | 'section';
}

export function AmountField({ variant, ...fieldProps }: AmountFieldProps): ReactElement {
  const { t } = useTranslation();
  const form = useReceiptFormContext();
  const isSignAfterAmount = useFormat().language === 'de';
  const { fontFamily, fontSize } = typography[variant];
  const euroSign = fieldProps.name !== 'foreignAmountText' && (
    <AppText variant={variant} isCompact aria-hidden>
      €
    </AppText>
  );

  return (
    <TextField
      form={form}
      isLabelVisible
      isErrorTextHidden
      prefix={!isSignAfterAmount && euroSign}
      suffix={isSignAfterAmount && euroSign}
      placeholder={t('editor.amountPlaceholder')}
      inputMode="decimal"
      // The number pad has no return key. iOS adds a button, whose default label is English.
      inputAccessoryViewButtonLabel={
        fieldProps.returnKeyType === 'next' ? t('common.next') : t('common.done')
      }
      autoComplete="off"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      style={{ fontFamily, fontSize, textAlign: isSignAfterAmount ? 'right' : 'left' }}
      {...fieldProps}
    />
  );
}
