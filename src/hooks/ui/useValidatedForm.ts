import cloneDeep from 'lodash/cloneDeep';
import isEqual from 'lodash/isEqual';
import { useEffect } from 'react';
import {
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormProps,
  type UseFormReturn,
} from 'react-hook-form';

/**
 * Every form's rule for messages: one appears on leaving its field or on submit, and is checked
 * again after any change, because another field can be its cause.
 */
export function useValidatedForm<Values extends FieldValues>(
  options: UseFormProps<Values>,
): UseFormReturn<Values> {
  const form = useForm<Values>({ ...options, reValidateMode: 'onSubmit' });
  const { getValues, subscribe, trigger } = form;

  useEffect(() => {
    let previousValues = cloneDeep(getValues());
    return subscribe({
      formState: { values: true },
      callback({ values, errors = {} }) {
        // Validating calls this function too.
        if (isEqual(values, previousValues)) return;
        previousValues = cloneDeep(values);
        const invalidFields = Object.keys(errors) as FieldPath<Values>[];
        if (invalidFields.length > 0) void trigger(invalidFields);
      },
    });
  }, [getValues, subscribe, trigger]);

  return form;
}
