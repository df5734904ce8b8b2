import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

/**
 * A query without data drops its error when it fetches again, so each poll would replace the error
 * view with a skeleton. This keeps the error until that fetch has a result.
 */
export function useRetainedError<T>(result: UseQueryResult<T>): UseQueryResult<T> {
  const [error, setError] = useState(result.error);
  if (result.error && result.error !== error) {
    setError(result.error);
  }
  // `errorUpdateCount` is 0 after a change of the query key.
  if (!error || !result.isPending || result.errorUpdateCount === 0) {
    return result;
  }
  return {
    ...result,
    error,
    status: 'error',
    isError: true,
    isLoadingError: true,
    isPending: false,
    isLoading: false,
  };
}
