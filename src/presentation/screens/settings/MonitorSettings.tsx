import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { getServiceStateStore } from '../../../infrastructure/services/call-monitor/background-monitor';
import { NoticeCard } from '../../components/NoticeCard';
import { RowGroup } from '../../components/RowGroup';
import { useApp } from '../../hooks/useApp';
import { useBackgroundRestriction } from '../../hooks/useBackgroundRestriction';
import { SettingSwitchRow } from './SettingSwitchRow';

/** The call monitor's switches. `children` are further rows of the same card. */
export function MonitorSettings({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const app = useApp();
  const serviceState = useStore(getServiceStateStore(app));
  const { isRestricted, consequence, action } = useBackgroundRestriction();
  return (
    <>
      <RowGroup>
        <SettingSwitchRow name="voiceAnnounce" />
        {app.platform.device.operatingSystem === 'android' && (
          <SettingSwitchRow
            name="monitorInBackground"
            errorText={serviceState === 'failed' ? t('callMonitor.serviceFailed') : undefined}
          />
        )}
        {children}
      </RowGroup>
      {serviceState === 'running' && isRestricted && (
        <NoticeCard icon="battery-alert" tone="warning" message={consequence} action={action} />
      )}
    </>
  );
}
