import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApp } from './useApp';
import { useAppMutation } from './useAppMutation';

/** Follows the system's limit on background work, also after a change in the system settings. */
export function useBackgroundRestriction() {
  const { t } = useTranslation();
  const { scheduler, device } = useApp().platform;
  const check = useQuery({
    queryKey: ['backgroundRestriction'],
    queryFn: () => scheduler.isRestricted(),
    staleTime: 0,
  });
  const openSettings = useAppMutation(() => scheduler.openRestrictionSettings());

  return {
    isRestricted: check.data === true,
    consequence: t(`settings.backgroundActivity.restriction.${device.operatingSystem}`),
    action: { label: t('permissions.openSettings'), onPress: () => openSettings.mutate() },
  };
}
