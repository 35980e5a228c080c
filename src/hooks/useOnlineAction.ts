import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';
import { BackendError, toBackendError } from '../services/firebase/errors';
import { useFailureMessage } from './useFailureMessage';
import { useServices } from './useServices';

export type OnlineAction<Input, Result> = {
  /** Never rejects. Resolves to undefined on failure. */
  run: (input: Input) => Promise<Result | undefined>;
  isPending: boolean;
  isSuccess: boolean;
  result: Result | undefined;
  error: BackendError | null;
  errorMessage: string | null;
  reset: () => void;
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
  const run = useCallback(
    (input: Input) => mutateAsync(input).catch(() => undefined),
    [mutateAsync],
  );
  const errorMessage = useFailureMessage(error?.reason ?? null);
  return { run, isPending, isSuccess, result: data, error, errorMessage, reset };
}
