import { useCallback } from 'react';
import { useCallerDirectory } from './useCallerDirectory';

/** Returns the function that resolves a number to a name. Also works outside the navigator. */
export function useCallerName(): (number: string) => string | undefined {
  const directory = useCallerDirectory();
  return useCallback(number => directory.findName(number), [directory]);
}
