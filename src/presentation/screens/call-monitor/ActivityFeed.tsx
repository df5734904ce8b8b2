import { useTranslation } from 'react-i18next';
import type { FeedEntry } from '../../../domain/call-monitor/live-calls';
import { toRouterDateTime } from '../../../domain/routers/router-time';
import { AppText } from '../../components/AppText';
import { EmptyView } from '../../components/EmptyView';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { StatusBadge } from '../../components/StatusBadge';
import { useCallerDirectory } from '../../hooks/useCallerDirectory';
import { joinDetails, useFormat } from '../../hooks/useFormat';
import { useRegion } from '../../hooks/useRegion';
import { APPEARANCE_BY_KIND } from './call-appearance';

const BLOCKED_APPEARANCE = { icon: 'block', tone: 'neutral' } as const;

function FeedRows({ feed }: { feed: FeedEntry[] }) {
  const { t } = useTranslation();
  const { formatDuration, formatPhoneNumber, formatTime } = useFormat();
  const { utcOffsetMinutes } = useRegion();
  const directory = useCallerDirectory();

  function renderEntry(entry: FeedEntry) {
    const { id, kind, number, deviceKind = 'phone', durationSec = 0, receivedAt } = entry;
    const caller = directory.identifyCaller(number ?? '');
    const isRefused = kind === 'missed' && caller.isBlocked;
    const { icon, tone } = isRefused ? BLOCKED_APPEARANCE : APPEARANCE_BY_KIND[kind];
    const duration =
      durationSec < 60
        ? t('callMonitor.seconds', { seconds: durationSec })
        : formatDuration(durationSec);
    const party =
      number === undefined
        ? t('callMonitor.earlierCall')
        : (caller.name ?? formatPhoneNumber(number));
    return (
      <ListRow
        key={id}
        leading={<IconBadge name={icon} tone={tone} />}
        title={isRefused ? t('calls.types.blocked') : t(`callMonitor.kinds.${kind}`, { duration })}
        subtitle={joinDetails(
          party,
          deviceKind === 'phone' ? caller.city : t(`calls.deviceKinds.${deviceKind}`),
        )}
        trailing={
          <AppText variant="detail" color="secondaryText">
            {formatTime(toRouterDateTime(receivedAt, utcOffsetMinutes))}
          </AppText>
        }
      />
    );
  }
  return <RowGroup>{feed.map(renderEntry)}</RowGroup>;
}

export function ActivityFeed({ feed, isConnected }: { feed: FeedEntry[]; isConnected: boolean }) {
  const { t } = useTranslation('translation', { keyPrefix: 'callMonitor' });
  return (
    <>
      <SectionTitle
        title={t('activity')}
        trailing={
          <StatusBadge
            label={t(isConnected ? 'connected' : 'disconnected')}
            tone={isConnected ? 'success' : 'neutral'}
          />
        }
      />
      {feed.length > 0 ? (
        <FeedRows feed={feed} />
      ) : (
        <EmptyView icon="history" title={t('emptyFeed.title')} message={t('emptyFeed.message')} />
      )}
    </>
  );
}
