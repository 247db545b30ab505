import { type ReactElement, type ReactNode, useState } from 'react';
import {
  type FieldPathByValue,
  type FieldValues,
  useController,
  type UseFormReturn,
} from 'react-hook-form';
import { TextInput, type TextInputProps, View } from 'react-native';

import { setLastFocusedField } from '@/stores/lastFocusedFieldStore';
import { colors, MAX_FONT_SCALE } from '@/styles/theme';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { fieldStyles } from './fieldStyles';
import { Icon, type IconName } from './Icon';

export interface TextFieldOptions extends TextInputProps {
  label: string;
  /** Otherwise only screen readers get the label. */
  isLabelVisible?: boolean;
  icon?: IconName;
  prefix?: ReactNode;
  suffix?: ReactNode;
  /** For a parent that renders the `FieldError` itself. */
  isErrorTextHidden?: boolean;
  onFocusChange?: (isFocused: boolean) => void;
}

export interface TextFieldProps<Values extends FieldValues> extends TextFieldOptions {
  form: UseFormReturn<Values>;
  name: FieldPathByValue<Values, string>;
}

export function TextField<Values extends FieldValues>({
  form,
  name,
  label,
  isLabelVisible,
  icon,
  prefix,
  suffix,
  isErrorTextHidden,
  onFocusChange,
  onChangeText,
  style,
  ...inputProps
}: TextFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error, invalid },
  } = useController({ control: form.control, name });
  const [isFocused, setIsFocused] = useState(false);

  function changeText(text: string): void {
    onChange(text);
    onChangeText?.(text);
  }

  function changeFocus(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
    if (hasFocus) setLastFocusedField(name);
    // A field that is merely empty gets its message on submit.
    else if (form.getValues(name) && !invalid) void form.trigger(name);
  }

  return (
    <View style={fieldStyles.field}>
      {isLabelVisible && (
        <AppText variant="captionStrong" aria-hidden>
          {label}
        </AppText>
      )}
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focusedBox,
          invalid && fieldStyles.invalidBox,
        ]}
      >
        {icon && (
          <View style={fieldStyles.icon}>
            <Icon name={icon} color="mutedText" />
          </View>
        )}
        {prefix}
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={changeText}
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
          submitBehavior={inputProps.returnKeyType === 'next' ? 'submit' : 'blurAndSubmit'}
          placeholderTextColor={colors.mutedText}
          cursorColor={colors.accentStrong}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[fieldStyles.input, style]}
          {...inputProps}
        />
        {suffix}
      </View>
      {!isErrorTextHidden && <FieldError error={error} />}
    </View>
  );
}
