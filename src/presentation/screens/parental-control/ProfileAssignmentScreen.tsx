import { useTranslation } from 'react-i18next';
import type { FamilyDevice } from '../../../domain/parental-control/family-device';
import { STANDARD_PROFILE_ID, type ProfileSummary } from '../../../domain/parental-control/profile';
import { assignProfile } from '../../../infrastructure/services/parental-control/device-access.service';
import { CheckRow } from '../../components/CheckRow';
import { StackScreen } from '../../components/StackScreen';
import { useRouterMutation } from '../../hooks/useAppMutation';
import { useIsOffline } from '../../hooks/useConnectionState';
import type { ScreenProps } from '../../navigation/routes';
import { DeviceIcon } from '../network/DeviceIcon';
import { DeviceList } from './DeviceList';
import { useFamily } from './useFamily';
import { useFamilyFormat } from './useFamilyFormat';

interface AssignmentRowProps {
  device: FamilyDevice;
  profileId: string;
  profiles: ProfileSummary[] | undefined;
}

function AssignmentRow({ device, profileId, profiles }: AssignmentRowProps) {
  const { t } = useTranslation();
  const { formatProfileName } = useFamilyFormat();
  const isOffline = useIsOffline();
  const write = useRouterMutation(assignProfile);
  const currentId = write.isPending ? write.variables.profileId : device.filterProfileId;
  const currentProfile = profiles?.find(({ id }) => id === currentId);
  const isMember = currentId === profileId;

  return (
    <CheckRow
      role="checkbox"
      isChecked={isMember}
      isDisabled={isOffline || !device.ip}
      leading={<DeviceIcon device={device} tone={isMember ? 'primary' : 'neutral'} />}
      title={device.name}
      subtitle={
        device.ip
          ? currentProfile && formatProfileName(currentProfile)
          : t('family.devices.noAddress')
      }
      onPress={() =>
        write.mutate({ device, profileId: isMember ? STANDARD_PROFILE_ID : profileId })
      }
    />
  );
}

export function ProfileAssignmentScreen({ route }: ScreenProps<'ProfileAssignment'>) {
  const { profileId } = route.params;
  const { t } = useTranslation();
  const { formatProfileName } = useFamilyFormat();
  const { profiles, devices } = useFamily();
  const profile = profiles.data?.find(({ id }) => id === profileId);

  return (
    <StackScreen title={t('family.assignment.title')}>
      <DeviceList
        // The router keeps guests in the guest profile.
        devices={devices.data?.filter(device => !device.isGuest) ?? []}
        hint={
          profile
            ? t('family.assignment.hint', { name: formatProfileName(profile) })
            : t('family.profile.missing')
        }
        renderRow={device => (
          <AssignmentRow
            key={device.mac}
            device={device}
            profileId={profileId}
            profiles={profiles.data}
          />
        )}
      />
    </StackScreen>
  );
}
