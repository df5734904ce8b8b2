import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { LiveCall } from '../../../domain/call-monitor/live-calls';
import type { MonitorStatus } from '../../../domain/call-monitor/monitor-event';
import { blockListQuery } from '../../../infrastructure/queries/block-list.query';
import { phonebookQuery } from '../../../infrastructure/queries/phonebook.query';
import { HeaderCard } from '../../components/HeaderCard';
import { IconBadge } from '../../components/IconBadge';
import { NoticeCard } from '../../components/NoticeCard';
import { ProgressLabel } from '../../components/ProgressLabel';
import { ScrollContent } from '../../components/ScrollContent';
import { StackScreen } from '../../components/StackScreen';
import { SurfaceCard } from '../../components/SurfaceCard';
import { useApp } from '../../hooks/useApp';
import { useRouterQuery } from '../../hooks/useRouterQuery';
import { useSetting } from '../../hooks/useSetting';
import { MonitorSettings } from '../settings/MonitorSettings';
import { NotificationPermissionNotice } from '../settings/NotificationPermissionNotice';
import { ActivityFeed } from './ActivityFeed';
import { LiveCallCard } from './LiveCallCard';
import { MonitorSetupCard } from './MonitorSetupCard';
import { useCallMonitor } from './useCallMonitor';

function StatusSection({ status, calls }: { status: MonitorStatus; calls: LiveCall[] }) {
  const { t } = useTranslation('translation', { keyPrefix: 'callMonitor' });
  switch (status) {
    case 'connecting':
      return (
        <SurfaceCard>
          <ProgressLabel label={t('connecting')} />
        </SurfaceCard>
      );
    case 'portClosed':
      return <MonitorSetupCard />;
    case 'unreachable':
      return (
        <HeaderCard
          leading={<IconBadge name="vpn-lock" tone="neutral" size={56} />}
          title={t('unreachable.title')}
          subtitle={t('unreachable.message')}
        />
      );
    case 'connected':
      return calls.length > 0 ? (
        calls.map(call => <LiveCallCard key={call.id} call={call} />)
      ) : (
        <HeaderCard
          leading={<IconBadge name="call" tone="success" size={56} />}
          title={t('idle.title')}
          subtitle={t('idle.message')}
        />
      );
  }
}

export function CallMonitorScreen() {
  const { t } = useTranslation();
  const { operatingSystem } = useApp().platform.device;
  const [monitorsInBackground] = useSetting('monitorInBackground');
  const monitor = useCallMonitor();
  const { status, calls, feed } = useStore(monitor.state);
  const isConnected = status === 'connected';
  useRouterQuery(phonebookQuery);
  useRouterQuery(blockListQuery);

  return (
    <StackScreen title={t('callMonitor.title')}>
      <ScrollContent onRefresh={() => monitor.reconnect()}>
        <StatusSection status={status} calls={calls} />
        <MonitorSettings />
        {monitorsInBackground && <NotificationPermissionNotice />}
        {operatingSystem === 'ios' && <NoticeCard message={t('callMonitor.needsOpenApp')} />}
        {(isConnected || feed.length > 0) && <ActivityFeed feed={feed} isConnected={isConnected} />}
      </ScrollContent>
    </StackScreen>
  );
}
