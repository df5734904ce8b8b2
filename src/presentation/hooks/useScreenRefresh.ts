import { useApp, useRouterId } from './useApp';

/** Returns the function that refetches every router query of the visible screen. */
export function useScreenRefresh(): () => Promise<void> {
  const { queryClient } = useApp();
  const routerId = useRouterId();
  return () => queryClient.refetchQueries({ queryKey: [routerId], type: 'active' });
}
