import { useTranslation } from 'react-i18next';
import type { CallEntry } from '../../../domain/calls/call';
import { summarizeCalls } from '../../../domain/calls/call-statistics';
import { StatFigures } from '../../components/StatFigures';
import { useFormat } from '../../hooks/useFormat';

export function CallFigures({ calls }: { calls: CallEntry[] }) {
  const { t } = useTranslation();
  const { formatDecimal, formatDuration } = useFormat();
  const { callCount, missedCount, talkTimeSec } = summarizeCalls(calls);
  return (
    <StatFigures
      figures={[
        {
          value: formatDecimal(callCount),
          label: t('calls.statistics.callLabel', { count: callCount }),
        },
        { value: formatDecimal(missedCount), label: t('calls.types.missed') },
        { value: formatDuration(talkTimeSec), label: t('calls.statistics.talkTime') },
      ]}
    />
  );
}
