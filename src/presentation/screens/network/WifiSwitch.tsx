import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getSwitchOffWarning,
  isGuestUnavailable,
  type SwitchOffWarning,
  type WifiBand,
} from '../../../domain/network/wifi-band';
import { readCurrentSsid } from '../../../infrastructure/connection/phone-location';
import { switchWifiBand } from '../../../infrastructure/queries/wifi.query';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ToggleSwitch } from '../../components/ToggleSwitch';
import { useAppMutation } from '../../hooks/useAppMutation';
import { useRouterSwitch } from '../../hooks/useRouterSwitch';
import { useToast } from '../../providers/ToastProvider';
import { useNetworkFormat } from './useNetworkFormat';

/** Switches `band`, which is one of `bands`, and asks first where that can disconnect the phone. */
export function WifiSwitch({ band, bands }: { band: WifiBand; bands: WifiBand[] }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const name = useNetworkFormat().formatBandName(band, bands);
  const [warning, setWarning] = useState<SwitchOffWarning>();
  const {
    isOn,
    isDisabled,
    onChange: setEnabled,
  } = useRouterSwitch(
    band.enabled,
    (app, routerId, enabled) => switchWifiBand(app, routerId, { ...band, enabled }),
    outcome => {
      if (outcome === 'disconnected') {
        showToast({ message: t('network.wifi.disconnected') });
      }
    },
  );
  const switchOffRequest = useAppMutation(
    async ({ platform }) => getSwitchOffWarning(band, bands, await readCurrentSsid(platform)),
    { onSuccess: result => (result ? setWarning(result) : setEnabled(false)) },
  );

  return (
    <>
      <ToggleSwitch
        label={name}
        isOn={isOn}
        isDisabled={isDisabled || isGuestUnavailable(band, bands)}
        onChange={enabled => (enabled ? setEnabled(true) : switchOffRequest.mutate())}
      />
      {warning && (
        <ConfirmSheet
          icon="wifi-off"
          title={t('network.wifi.switchOff.title', { name })}
          message={t(`network.wifi.switchOff.${warning}`)}
          confirmLabel={t('network.wifi.switchOff.confirm')}
          onConfirm={() => setEnabled(false)}
          onClose={() => setWarning(undefined)}
        />
      )}
    </>
  );
}
