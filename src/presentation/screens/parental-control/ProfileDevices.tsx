import { useTranslation } from 'react-i18next';
import type { FamilyDevice } from '../../../domain/parental-control/family-device';
import type { ProfileSummary } from '../../../domain/parental-control/profile';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { SettingsRow } from '../../components/SettingsRow';
import { useIsOffline } from '../../hooks/useConnectionState';
import { useAppNavigation } from '../../navigation/routes';
import { DeviceRow } from './DeviceRow';
import { useDeviceAccess } from './useFamily';

export function ProfileDevices({
  profile,
  devices,
}: {
  profile: ProfileSummary;
  devices: FamilyDevice[];
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // A built-in profile can have hundreds of devices, and each row costs a request.
  const listedDevices = profile.kind === 'personal' ? devices : [];
  const { getState } = useDeviceAccess(profile, listedDevices);
  const isAssignable = profile.kind === 'personal' || profile.kind === 'unrestricted';
  const assignAction = {
    label: t('family.assignment.action'),
    isDisabled: useIsOffline(),
    onPress: () => navigation.navigate('ProfileAssignment', { profileId: profile.id }),
  };

  return (
    <>
      <SectionTitle
        variant="label"
        title={t('family.devices.title')}
        action={isAssignable ? assignAction : undefined}
      />
      <RowGroup>
        {listedDevices.map(device => (
          <DeviceRow key={device.mac} device={device} state={getState(device)} />
        ))}
        {devices.length === 0 && (
          <SettingsRow icon="devices" tone="neutral" title={t('family.noDevices')} />
        )}
        {devices.length > listedDevices.length && (
          <SettingsRow
            icon="devices"
            title={t('common.deviceCount', { count: devices.length })}
            onPress={() => navigation.navigate('FamilyDevices')}
          />
        )}
      </RowGroup>
    </>
  );
}
