import { useTranslation } from 'react-i18next';
import type { SmartDevice } from '../../../domain/smart-home/smart-device';
import { formatEnergy, formatPercent } from '../../../i18n/format-measurement';
import { SectionTitle } from '../../components/SectionTitle';
import { ValueRows } from '../../components/ValueRows';

export function DeviceProperties({ device }: { device: SmartDevice }) {
  const { t, i18n } = useTranslation();
  const { batteryPercent, energyWh, productName } = device;
  return (
    <>
      <SectionTitle variant="label" title={t('common.device')} />
      <ValueRows
        rows={[
          {
            label: t('smartHome.details.battery'),
            value: batteryPercent !== undefined && formatPercent(i18n.language, batteryPercent),
          },
          {
            label: t('smartHome.details.totalEnergy'),
            value:
              energyWh !== undefined &&
              device.kind !== 'meter' &&
              formatEnergy(i18n.language, energyWh),
          },
          { label: t('smartHome.details.model'), value: productName },
          { label: t('smartHome.details.identifier'), value: device.ain },
        ]}
      />
    </>
  );
}
