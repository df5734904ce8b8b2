import { useTranslation } from 'react-i18next';
import type { SmartDevice } from '../../../domain/smart-home/smart-device';
import { formatEnergy, formatPercent } from '../../../i18n/format-measurement';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { SettingsRow } from '../../components/SettingsRow';

export function DeviceProperties({ device }: { device: SmartDevice }) {
  const { t, i18n } = useTranslation();
  const { batteryPercent, energyWh, productName } = device;
  return (
    <>
      <SectionTitle variant="label" title={t('smartHome.details.title')} />
      <RowGroup>
        {batteryPercent !== undefined && (
          <SettingsRow
            icon={device.isBatteryLow ? 'battery-alert' : 'battery-std'}
            tone={device.isBatteryLow ? 'error' : 'primary'}
            title={t('smartHome.details.battery')}
            subtitle={formatPercent(i18n.language, batteryPercent)}
          />
        )}
        {energyWh !== undefined && device.kind !== 'meter' && (
          <SettingsRow
            icon="bolt"
            title={t('smartHome.details.totalEnergy')}
            subtitle={formatEnergy(i18n.language, energyWh)}
          />
        )}
        {productName !== '' && (
          <SettingsRow icon="memory" title={t('smartHome.details.model')} subtitle={productName} />
        )}
        <SettingsRow icon="tag" title={t('smartHome.details.identifier')} subtitle={device.ain} />
      </RowGroup>
    </>
  );
}
