import { type ReactElement, useState } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import type { Suggestion } from '@/interfaces/models';
import type { SuggestionRequest } from '@/services/favourites/suggestions';
import { useWasFocusedLast } from '@/stores/lastFocusedFieldStore';

import { SuggestionChips } from './SuggestionChips';
import { SuggestionList } from './SuggestionList';

interface AutocompleteFieldProps<Values extends FieldValues> extends TextFieldProps<Values> {
  suggestionScope: Omit<SuggestionRequest, 'query'>;
  areChipsHidden?: boolean;
  onSelect: (suggestion: Suggestion) => void;
}

/** Shows the top suggestions as chips while it is empty, and the matches while the user types. */
export function AutocompleteField<Values extends FieldValues>({
  suggestionScope,
  areChipsHidden,
  onSelect,
  onSubmitEditing,
  ...fieldProps
}: AutocompleteFieldProps<Values>): ReactElement {
  const { form, name } = fieldProps;
  const text: string = useWatch({ control: form.control, name });
  const [isTyping, setIsTyping] = useState(false);
  // The matches outlast a blur, so that hiding the keyboard reveals more of them.
  const isLastFocused = useWasFocusedLast([name]);
  const request = { ...suggestionScope, query: text.trim() };
  const isEmpty = request.query === '';

  function selectSuggestion(suggestion: Suggestion): void {
    setIsTyping(false);
    onSelect(suggestion);
  }

  return (
    <>
      <TextField
        {...fieldProps}
        onChangeText={() => setIsTyping(true)}
        onSubmitEditing={(event) => {
          setIsTyping(false);
          onSubmitEditing?.(event);
        }}
      />
      {isEmpty && !areChipsHidden && (
        <SuggestionChips request={request} onSelect={selectSuggestion} />
      )}
      {!isEmpty && isTyping && isLastFocused && (
        <SuggestionList request={request} onSelect={selectSuggestion} />
      )}
    </>
  );
}
