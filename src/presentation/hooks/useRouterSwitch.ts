import type { AppContext } from '../../infrastructure/app-context';
import { useRouterMutation } from './useAppMutation';
import { useIsOffline } from './useConnectionState';

/** A switch that writes to the active router. It shows the requested position while that lasts. */
export function useRouterSwitch<Result>(
  isOn: boolean,
  operation: (app: AppContext, routerId: string, isOn: boolean) => Promise<Result>,
  onSuccess?: (result: Result) => void,
) {
  const isOffline = useIsOffline();
  const write = useRouterMutation(operation, { onSuccess });
  return {
    isOn: write.isPending ? write.variables : isOn,
    isDisabled: isOffline || write.isPending,
    onChange: write.mutate,
  };
}
