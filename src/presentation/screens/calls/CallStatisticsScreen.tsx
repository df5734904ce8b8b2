import type { Day } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CallEntry } from '../../../domain/calls/call';
import {
  countCallsByHour,
  countCallsByWeekday,
  listCallsInPeriod,
  listFrequentCallers,
  STATISTICS_PERIODS,
  type StatisticsPeriod,
} from '../../../domain/calls/call-statistics';
import { callsQuery } from '../../../infrastructure/queries/calls.query';
import { EmptyView } from '../../components/EmptyView';
import { FilterTabs } from '../../components/FilterTabs';
import { InitialsAvatar } from '../../components/InitialsAvatar';
import { ListRow } from '../../components/ListRow';
import { QueryPlaceholder } from '../../components/QueryContent';
import { RowGroup } from '../../components/RowGroup';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionTitle } from '../../components/SectionTitle';
import { StackScreen } from '../../components/StackScreen';
import { SurfaceCard } from '../../components/SurfaceCard';
import { useCallerName } from '../../hooks/useCallerName';
import { useCalls } from '../../hooks/useCalls';
import { joinDetails, useFormat } from '../../hooks/useFormat';
import { useRegion } from '../../hooks/useRegion';
import { useRouterQuery } from '../../hooks/useRouterQuery';
import { useRouterTime } from '../../hooks/useRouterTime';
import { useAppNavigation } from '../../navigation/routes';
import { CallCountChart } from './CallCountChart';
import { CallFigures } from './CallFigures';

const FREQUENT_CALLER_COUNT = 5;
const HOUR_AXIS_LABELS = ['0:00', '6:00', '12:00', '18:00', '24:00'];

function FrequentCallers({ calls }: { calls: CallEntry[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDuration, formatPhoneNumber } = useFormat();
  const findName = useCallerName();
  const callers = listFrequentCallers(calls, useRegion(), FREQUENT_CALLER_COUNT);

  if (callers.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('calls.statistics.frequentCallers')} />
      <RowGroup>
        {callers.map(({ number, callCount, missedCount, talkTimeSec }) => (
          <ListRow
            key={number}
            leading={<InitialsAvatar name={findName(number)} />}
            title={findName(number) ?? formatPhoneNumber(number)}
            subtitle={joinDetails(
              t('calls.statistics.callCount', { count: callCount }),
              missedCount > 0 && t('calls.statistics.missedCount', { count: missedCount }),
              talkTimeSec > 0 && formatDuration(talkTimeSec),
            )}
            hasChevron
            onPress={() => navigation.navigate('Caller', { number })}
          />
        ))}
      </RowGroup>
    </>
  );
}

function CallTimeCharts({ calls }: { calls: CallEntry[] }) {
  const { t } = useTranslation();
  const { localize } = useFormat().locale;
  const weekdays = countCallsByWeekday(calls).map((count, index) => {
    // date-fns counts days from Sunday.
    const day = ((index + 1) % 7) as Day;
    return {
      count,
      label: localize.day(day),
      shortLabel: localize.day(day, { width: 'abbreviated' }),
    };
  });
  const hours = countCallsByHour(calls).map((count, hour) => ({
    count,
    label: `${hour}:00–${hour + 1}:00`,
  }));

  return (
    <>
      <SectionTitle title={t('calls.statistics.byWeekday')} />
      <SurfaceCard>
        <CallCountChart columns={weekdays} axisLabels={weekdays.map(day => day.shortLabel)} />
      </SurfaceCard>
      <SectionTitle title={t('calls.statistics.byHour')} />
      <SurfaceCard>
        <CallCountChart columns={hours} axisLabels={HOUR_AXIS_LABELS} />
      </SurfaceCard>
    </>
  );
}

export function CallStatisticsScreen() {
  const { t } = useTranslation();
  const allCalls = useCalls();
  const sync = useRouterQuery(callsQuery);
  const [period, setPeriod] = useState<StatisticsPeriod>('all');
  const now = useRouterTime();
  const calls = listCallsInPeriod(allCalls ?? [], period, now);

  return (
    <StackScreen title={t('calls.statistics.title')}>
      <ScrollContent onRefresh={sync.refetch}>
        {allCalls ? (
          <SurfaceCard>
            <FilterTabs
              values={STATISTICS_PERIODS}
              selectedValue={period}
              getLabel={value => t(`calls.statistics.periods.${value}`)}
              onSelect={setPeriod}
            />
            <CallFigures calls={calls} />
          </SurfaceCard>
        ) : (
          <QueryPlaceholder query={sync} />
        )}
        {allCalls && calls.length === 0 && (
          <EmptyView
            icon="bar-chart"
            title={t('calls.statistics.empty')}
            message={t('calls.empty.message')}
          />
        )}
        <FrequentCallers calls={calls} />
        {calls.length > 0 && <CallTimeCharts calls={calls} />}
      </ScrollContent>
    </StackScreen>
  );
}
