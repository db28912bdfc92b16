import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useErrorMessage } from './useErrorMessage';
import { useSnackbar } from './useSnackbar';

export interface ActionOptions {
  /** The caller shows `errorMessage` itself, as it must in a sheet, which covers the snackbar. */
  hasInlineError?: boolean;
  /** Ignores `run` after a success, for a form that stays on screen while it closes. */
  runsOnce?: boolean;
}

/** For the action that submits a form or a sheet, which then closes. */
export const SUBMIT_OPTIONS: ActionOptions = { hasInlineError: true, runsOnce: true };

export interface Action<Input, Result> {
  /** Does nothing while an earlier call is pending, so a double tap acts once. */
  run(input: Input, onSuccess?: (result: Result) => void): void;
  isPending: boolean;
  error: unknown;
  errorMessage: string | undefined;
  reset(): void;
}

/** An asynchronous user action, with its progress and its failure. */
export function useAction<Input = void, Result = void>(
  perform: (input: Input) => Promise<Result>,
  { hasInlineError = false, runsOnce = false }: ActionOptions = {},
): Action<Input, Result> {
  const { mutateAsync, isPending, error, reset } = useMutation({ mutationFn: perform });
  const getErrorMessage = useErrorMessage();
  const showSnackbar = useSnackbar();
  const isBlocked = useRef(false);

  function run(input: Input, onSuccess?: (result: Result) => void): void {
    if (isBlocked.current) return;
    isBlocked.current = true;
    mutateAsync(input).then(
      (result) => {
        isBlocked.current = runsOnce;
        onSuccess?.(result);
      },
      (failure: unknown) => {
        isBlocked.current = false;
        if (!hasInlineError) showSnackbar({ message: getErrorMessage(failure), tone: 'error' });
      },
    );
  }

  return { run, isPending, error, errorMessage: error ? getErrorMessage(error) : undefined, reset };
}
