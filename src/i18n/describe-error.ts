import type { TFunction } from 'i18next';
import { AppError } from '../domain/errors';

/** Returns the text that tells the user what went wrong and what to do. */
export function describeError(t: TFunction, error: unknown): string {
  return error instanceof AppError
    ? t(`errors.${error.code}`, {
        context: error.details.context?.toString(),
        replace: error.details,
      })
    : t('errors.unknown');
}
