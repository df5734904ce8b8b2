import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LockoutError } from '../../../domain/errors';
import type { Credentials } from '../../../domain/routers/router';
import { loginFormSchema } from '../../../domain/routers/router-forms';
import type { AppContext } from '../../../infrastructure/app-context';
import { useAppMutation } from '../../hooks/useAppMutation';
import { useCountdown } from '../../hooks/useCountdown';

interface LoginFormOptions<Result> {
  suggestedUsername: string;
  logIn: (app: AppContext, credentials: Credentials) => Promise<Result>;
  onSuccess: (result: Result) => void;
}

/** The login form of the wizard and of a saved router. It submits nothing during a lockout. */
export function useLoginForm<Result>({
  suggestedUsername,
  logIn,
  onSuccess,
}: LoginFormOptions<Result>) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(loginFormSchema),
    // The suggestion can arrive after the user has started to type.
    values: { username: suggestedUsername, password: '' },
    resetOptions: { keepDirtyValues: true },
  });
  const { mutate, error, submittedAt, isPending } = useAppMutation(logIn, {
    showsErrorInline: true,
  });
  const lockoutSec = useCountdown(
    error instanceof LockoutError ? submittedAt + error.durationSec * 1000 : 0,
  );

  function submitForm() {
    if (lockoutSec === 0 && !isPending) {
      void form.handleSubmit(credentials => mutate(credentials, { onSuccess }))();
    }
  }

  const submitAction = {
    label: t('setup.login.submit'),
    isLoading: isPending,
    isDisabled: lockoutSec > 0,
    onPress: submitForm,
  };
  return { form, error, lockoutSec, submitAction };
}
