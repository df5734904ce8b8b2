import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FamilyDevice } from '../../../domain/parental-control/family-device';
import type { ProfileSummary } from '../../../domain/parental-control/profile';
import { assignProfile } from '../../../infrastructure/services/parental-control/device-access.service';
import { OptionSheet } from '../../components/OptionSheet';
import { SettingsRow } from '../../components/SettingsRow';
import { useRouterMutation } from '../../hooks/useAppMutation';
import { useIsOffline } from '../../hooks/useConnectionState';
import { ICON_BY_PROFILE_KIND } from './profile-icons';
import { useFamilyFormat } from './useFamilyFormat';

export function DeviceProfileRow({
  device,
  profiles,
}: {
  device: FamilyDevice;
  profiles: ProfileSummary[];
}) {
  const { t } = useTranslation();
  const { formatProfileName } = useFamilyFormat();
  const isOffline = useIsOffline();
  const [isSelecting, setIsSelecting] = useState(false);
  const write = useRouterMutation(assignProfile);
  const currentId = write.isPending ? write.variables.profileId : device.filterProfileId;
  const currentProfile = profiles.find(({ id }) => id === currentId);
  const isAssignable = !isOffline && !device.isGuest && device.ip !== '' && profiles.length > 0;

  return (
    <>
      <SettingsRow
        icon="person"
        title={t('family.profile.title')}
        subtitle={
          currentProfile ? formatProfileName(currentProfile) : t('family.devices.unknownProfile')
        }
        onPress={isAssignable ? () => setIsSelecting(true) : undefined}
      />
      {isSelecting && (
        <OptionSheet
          title={t('family.profile.title')}
          options={profiles
            .filter(({ kind }) => kind !== 'guest')
            .map(profile => ({
              value: profile.id,
              label: formatProfileName(profile),
              icon: ICON_BY_PROFILE_KIND[profile.kind],
            }))}
          selectedValue={currentId ?? ''}
          onSelect={profileId => profileId !== currentId && write.mutate({ device, profileId })}
          onClose={() => setIsSelecting(false)}
        />
      )}
    </>
  );
}
