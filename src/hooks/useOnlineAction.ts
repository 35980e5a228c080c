import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { BackendError, toBackendError } from '../services/firebase/errors';
import { useFailureMessage } from './useFailureMessage';
import { useServices } from './useServices';

export type OnlineAction<Input, Result> = {
  /** Never rejects: resolves to undefined on failure. While a call is pending, returns its promise. */
  runAction: (input: Input) => Promise<Result | undefined>;
  isPending: boolean;
  isSuccess: boolean;
  result: Result | undefined;
  error: BackendError | null;
  errorMessage: string | null;
  resetAction: () => void;
};

/** Tracks an action that needs a connection. Offline, it fails at once without calling action. */
export function useOnlineAction<Input = void, Result = void>(
  action: (input: Input) => Promise<Result>,
): OnlineAction<Input, Result> {
  const { network } = useServices();
  const { mutateAsync, isPending, isSuccess, data, error, reset } = useMutation<
    Result,
    BackendError,
    Input
  >({
    mutationFn: async input => {
      if (!network.isOnline()) {
        throw new BackendError('offline');
      }
      try {
        return await action(input);
      } catch (cause) {
        const failure = toBackendError(cause);
        throw failure.isTransient && !network.isOnline()
          ? new BackendError('offline', cause)
          : failure;
      }
    },
  });
  // isPending is rendered asynchronously, too late to disable a button for the second of two taps.
  const pendingResultRef = useRef<Promise<Result | undefined> | null>(null);
  const runAction = useCallback(
    (input: Input) => {
      pendingResultRef.current ??= mutateAsync(input)
        .catch(() => undefined)
        .finally(() => {
          pendingResultRef.current = null;
        });
      return pendingResultRef.current;
    },
    [mutateAsync],
  );
  const errorMessage = useFailureMessage(error?.reason ?? null);
  return { runAction, isPending, isSuccess, result: data, error, errorMessage, resetAction: reset };
}
