import { useTranslation } from 'react-i18next';
import {
  getAccessState,
  sortByProfile,
  type FamilyDevice,
} from '../../../domain/parental-control/family-device';
import { StackScreen } from '../../components/StackScreen';
import { useRouterTime } from '../../hooks/useRouterTime';
import { DeviceList } from './DeviceList';
import { DeviceRow } from './DeviceRow';
import { InternetSwitch } from './InternetSwitch';
import { useFamily } from './useFamily';
import { useFamilyFormat } from './useFamilyFormat';

export function FamilyDevicesScreen() {
  const { t } = useTranslation();
  const { formatProfileName } = useFamilyFormat();
  const { profiles, devices } = useFamily();
  const now = useRouterTime();
  const findProfile = (profileId?: string) => profiles.data?.find(({ id }) => id === profileId);

  function formatSection(profileId: string) {
    const profile = findProfile(profileId);
    return profile ? formatProfileName(profile) : t('family.devices.withoutProfile');
  }

  function renderRow(device: FamilyDevice) {
    const timePlan = findProfile(device.filterProfileId)?.timePlan;
    return (
      <DeviceRow
        device={device}
        state={getAccessState(device, { timePlan, now })}
        // The list reuses rows, and a pending write must not move to another device.
        control={<InternetSwitch key={device.mac} device={device} />}
      />
    );
  }

  return (
    <StackScreen title={t('family.devices.title')}>
      <DeviceList
        devices={sortByProfile(devices.data ?? [], profiles.data ?? [])}
        hint={t('family.devices.hint')}
        getSection={device => findProfile(device.filterProfileId)?.id ?? 'unknown'}
        formatSection={formatSection}
        renderRow={renderRow}
      />
    </StackScreen>
  );
}
