import { useQuery } from '@tanstack/react-query';
import type { PermissionName } from '../../domain/platform/device';
import { useApp } from './useApp';
import { useAppMutation } from './useAppMutation';

/** Follows a permission, also after the user changed it in the system settings. */
export function usePermission(name: PermissionName) {
  const { permissions } = useApp().platform;
  const check = useQuery({
    queryKey: ['permission', name],
    queryFn: () => permissions.check(name),
    staleTime: 0,
  });
  const request = useAppMutation(() => permissions.request(name), {
    onSuccess: () => void check.refetch(),
  });
  // Android reports `blocked` only as the result of a request.
  const status = check.data === 'denied' && request.data === 'blocked' ? 'blocked' : check.data;

  return {
    status,
    requestPermission: () =>
      status === 'blocked' ? void permissions.openSettings() : request.mutate(),
  };
}
