import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../i18n/describe-error';
import type { AppContext } from '../../infrastructure/app-context';
import { useToast } from '../providers/ToastProvider';
import { useApp, useRouterId } from './useApp';

interface MutationOptions<Result, Input> {
  successMessage?: string;
  /** The caller renders `error` itself, so no toast is shown. */
  showsErrorInline?: boolean;
  onSuccess?: (result: Result, input: Input) => void;
}

/** Runs a service function. A failure shows as a toast, also after the screen was left. */
export function useAppMutation<Result, Input = void>(
  operation: (app: AppContext, input: Input) => Promise<Result>,
  { successMessage, showsErrorInline, onSuccess }: MutationOptions<Result, Input> = {},
): UseMutationResult<Result, Error, Input> {
  const { t } = useTranslation();
  const app = useApp();
  const showToast = useToast();

  return useMutation({
    mutationFn: (input: Input) => operation(app, input),
    onSuccess(result, input) {
      if (successMessage) {
        showToast({ message: successMessage });
      }
      onSuccess?.(result, input);
    },
    onError(error) {
      if (!showsErrorInline) {
        showToast({ message: describeError(t, error), isError: true });
      }
    },
  });
}

/** Runs a write on the active router. While `isPending`, `variables` holds the pending value. */
export function useRouterMutation<Result, Input = void>(
  operation: (app: AppContext, routerId: string, input: Input) => Promise<Result>,
  options?: MutationOptions<Result, Input>,
): UseMutationResult<Result, Error, Input> {
  const routerId = useRouterId();
  return useAppMutation((app, input: Input) => operation(app, routerId, input), options);
}
