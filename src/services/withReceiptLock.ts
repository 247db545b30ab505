import type { ServiceContext } from './serviceContext';

type UseCase<Arguments extends unknown[], Result> = (
  context: ServiceContext,
  ...parameters: Arguments
) => Promise<Result>;

/**
 * Wraps a use case that changes a receipt's content or files, so that such use cases take effect in
 * the order in which they were started. The lock is not reentrant: one must not call another.
 */
export function withReceiptLock<Arguments extends unknown[], Result>(
  useCase: UseCase<Arguments, Result>,
): UseCase<Arguments, Result> {
  return (context, ...parameters) =>
    context.receiptMutex.runExclusive(() => useCase(context, ...parameters));
}
