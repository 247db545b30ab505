import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { ErrorContext } from '@/interfaces/system';
import { useServices } from '@/providers/ServicesProvider';
import type { Services } from '@/services/serviceContext';
import { showToast } from '@/stores/toastStore';

interface ActionOptions extends ErrorContext {
  /** The caller shows the failure, so no toast is needed. */
  hasInlineError?: boolean;
}

export type ActionResult<Input = void, Output = void> = UseMutationResult<Output, Error, Input> & {
  /** Like `mutate`, but ignored while the action is pending, so a double tap runs it once. */
  runOnce: (input: Input) => void;
};

/** Wraps a use case that the user starts. A failure is reported and shown. */
export function useAction<Input = void, Output = void>(
  action: (services: Services, input: Input) => Promise<Output>,
  { hasInlineError, ...errorContext }: ActionOptions = {},
): ActionResult<Input, Output> {
  const { t } = useTranslation();
  const services = useServices();
  const isRunningRef = useRef(false);
  const mutation = useMutation({
    mutationFn: (input: Input) => action(services, input),
    onError(error) {
      services.crashReporter.reportError(error, errorContext);
      if (!hasInlineError) showToast(t('errors.actionFailed'));
    },
    onSettled() {
      isRunningRef.current = false;
    },
  });

  function runOnce(input: Input): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutation.mutate(input);
  }

  return { ...mutation, runOnce };
}
