import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { getTariffStore } from '../../../data/store/smart-home.store';
import type { SmartDevice } from '../../../domain/smart-home/smart-device';
import { formatTariff } from '../../../i18n/format-measurement';
import { RowGroup } from '../../components/RowGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useApp, useRouterId } from '../../hooks/useApp';
import { EnergyCard } from './EnergyCard';
import { TariffSheet } from './TariffSheet';

/** A device's consumption with its cost, and a two-way meter's export. */
export function EnergySection({ device: { ain, gridExport } }: { device: SmartDevice }) {
  const { t, i18n } = useTranslation();
  const eurosPerKwh = useStore(getTariffStore(useApp().storage, useRouterId()));
  const [isEditingTariff, setIsEditingTariff] = useState(false);

  return (
    <>
      <EnergyCard ain={ain} title={t('smartHome.statistics.energy')} eurosPerKwh={eurosPerKwh} />
      <RowGroup>
        <SettingsRow
          icon="euro"
          title={t('smartHome.tariff.title')}
          subtitle={
            eurosPerKwh === null
              ? t('smartHome.tariff.missing')
              : formatTariff(i18n.language, eurosPerKwh)
          }
          onPress={() => setIsEditingTariff(true)}
        />
      </RowGroup>
      {gridExport && (
        <EnergyCard
          ain={gridExport.ain}
          title={t('smartHome.statistics.gridExport')}
          eurosPerKwh={null}
        />
      )}
      {isEditingTariff && (
        <TariffSheet eurosPerKwh={eurosPerKwh} onClose={() => setIsEditingTariff(false)} />
      )}
    </>
  );
}
