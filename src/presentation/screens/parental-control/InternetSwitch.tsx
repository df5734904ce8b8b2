import { useTranslation } from 'react-i18next';
import type { FamilyDevice } from '../../../domain/parental-control/family-device';
import { setDeviceBlocked } from '../../../infrastructure/services/device-access.service';
import { ToggleSwitch } from '../../components/ToggleSwitch';
import { useRouterMutation } from '../../hooks/useAppMutation';
import { useIsOffline } from '../../hooks/useConnectionState';
import { useOwnPhoneGuard } from './useOwnPhoneGuard';

/** Off while the device is blocked. */
export function InternetSwitch({ device }: { device: FamilyDevice }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const write = useRouterMutation(setDeviceBlocked);
  const ownPhoneGuard = useOwnPhoneGuard(() => write.mutate({ device, isBlocked: true }));
  const isBlocked = write.isPending ? write.variables.isBlocked : device.isBlocked;

  return (
    <>
      <ToggleSwitch
        label={t('family.devices.internetFor', { name: device.name })}
        isOn={!isBlocked}
        isDisabled={isOffline || !device.ip}
        onChange={isOn =>
          isOn ? write.mutate({ device, isBlocked: false }) : ownPhoneGuard.requestBlock([device])
        }
      />
      {ownPhoneGuard.sheet}
    </>
  );
}
