import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessState, FamilyDevice } from '../../../domain/parental-control/family-device';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../navigation/routes';
import { DeviceIcon } from '../network/DeviceIcon';
import { TONE_BY_STATE } from './AccessBadge';

interface DeviceRowProps {
  device: FamilyDevice;
  state: AccessState;
  control?: ReactNode;
}

export function DeviceRow({ device, state, control }: DeviceRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // Beside a switch that is on, a bare "No internet" would look like a fault.
  const stateText = t(
    state === 'denied' ? 'family.devices.deniedByProfile' : `family.states.${state}`,
  );
  return (
    <ListRow
      leading={<DeviceIcon device={device} tone={TONE_BY_STATE[state]} />}
      title={device.name}
      subtitle={device.ip ? stateText : t('family.devices.noAddress')}
      control={control}
      hasChevron={!control}
      onPress={() => navigation.navigate('FamilyDevice', { mac: device.mac })}
    />
  );
}
