import { useTranslation } from 'react-i18next';
import { listCallsInPeriod } from '../../../domain/calls/call-statistics';
import { useCallerDirectory } from '../../hooks/useCallerDirectory';
import { useCalls } from '../../hooks/useCalls';
import { useRouterTime } from '../../hooks/useRouterTime';
import { ActiveRouterIdContext } from '../../providers/contexts';
import { StatusBadge } from '../StatusBadge';

function UnreturnedCountBadge() {
  const { t } = useTranslation();
  const directory = useCallerDirectory();
  const recentCalls = listCallsInPeriod(useCalls() ?? [], 'week', useRouterTime());
  const count = recentCalls.filter(call => directory.isUnreturned(call)).length;
  return count > 0 ? (
    <StatusBadge label={t('calls.statistics.missedCount', { count })} tone="error" />
  ) : null;
}

/** Counts a router's stored calls of the last week that nobody returned. It sends no request. */
export function MissedCallsBadge({ routerId }: { routerId: string }) {
  return (
    <ActiveRouterIdContext value={routerId}>
      <UnreturnedCountBadge />
    </ActiveRouterIdContext>
  );
}
