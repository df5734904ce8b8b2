import { useTranslation } from 'react-i18next';
import type { FamilyDevice } from '../../../domain/parental-control/family-device';
import { setDeviceBlocked } from '../../../infrastructure/services/parental-control/device-access.service';
import { ToggleSwitch } from '../../components/ToggleSwitch';
import { useRouterSwitch } from '../../hooks/useRouterSwitch';
import { useOwnPhoneGuard } from './useOwnPhoneGuard';

/** Off while the device is blocked. */
export function InternetSwitch({ device }: { device: FamilyDevice }) {
  const { t } = useTranslation();
  const {
    isOn,
    isDisabled,
    onChange: setAllowed,
  } = useRouterSwitch(!device.isBlocked, (app, routerId, isAllowed) =>
    setDeviceBlocked(app, routerId, { device, isBlocked: !isAllowed }),
  );
  const ownPhoneGuard = useOwnPhoneGuard(() => setAllowed(false));

  return (
    <>
      <ToggleSwitch
        label={t('family.devices.internetFor', { name: device.name })}
        isOn={isOn}
        isDisabled={isDisabled || !device.ip}
        onChange={isAllowed =>
          isAllowed ? setAllowed(true) : ownPhoneGuard.requestBlock([device])
        }
      />
      {ownPhoneGuard.sheet}
    </>
  );
}
