import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { TextField, type TextFieldOptions } from '@/components/ui/TextField';
import { useReceiptFormContext } from '@/hooks/editor/useReceiptForm';
import { MAX_COMPACT_FONT_SCALE, typography } from '@/styles/theme';

interface AmountFieldProps extends TextFieldOptions {
  name: 'totalText' | 'tipText';
  isSmall: boolean;
}

export function AmountField({ isSmall, ...fieldProps }: AmountFieldProps): ReactElement {
  const { t } = useTranslation();
  const form = useReceiptFormContext();
  const variant = isSmall ? 'section' : 'amount';
  const { fontFamily, fontSize } = typography[variant];
  return (
    <TextField
      form={form}
      isLabelVisible
      isErrorTextHidden
      prefix={
        <AppText variant={variant} isCompact aria-hidden>
          €
        </AppText>
      }
      placeholder={t('editor.amountPlaceholder')}
      inputMode="decimal"
      // The number pad has no return key. iOS adds a button, whose default label is English.
      inputAccessoryViewButtonLabel={
        fieldProps.returnKeyType === 'next' ? t('common.next') : t('common.done')
      }
      autoComplete="off"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      style={{ fontFamily, fontSize }}
      {...fieldProps}
    />
  );
}
