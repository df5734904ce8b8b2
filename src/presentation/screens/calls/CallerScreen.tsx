import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CallEntry } from '../../../domain/calls/call';
import { countCallsByWeek } from '../../../domain/calls/call-statistics';
import { blockListQuery } from '../../../infrastructure/queries/block-list.query';
import { callsQuery } from '../../../infrastructure/queries/calls.query';
import { phonebookQuery } from '../../../infrastructure/queries/phonebook.query';
import { IconButton } from '../../components/IconButton';
import { NoticeCard } from '../../components/NoticeCard';
import { RowGroup } from '../../components/RowGroup';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionTitle } from '../../components/SectionTitle';
import { StackScreen } from '../../components/StackScreen';
import { SurfaceCard } from '../../components/SurfaceCard';
import { useCallerDirectory } from '../../hooks/useCallerDirectory';
import { useCallsWithNumber } from '../../hooks/useCalls';
import { useRouterQuery } from '../../hooks/useRouterQuery';
import { useRouterTime } from '../../hooks/useRouterTime';
import type { ScreenProps } from '../../navigation/routes';
import { CallOptionsSheet } from '../dialing/CallOptionsSheet';
import { CallCountChart } from './CallCountChart';
import { CallerActions } from './CallerActions';
import { CallerHeader } from './CallerHeader';
import { CallerOriginCard } from './CallerOriginCard';
import { CallFigures } from './CallFigures';
import { CallHistoryRow } from './CallHistoryRow';

const CHART_WEEK_COUNT = 8;
const RECENT_CALL_COUNT = 5;

function WeeklyCallChart({ calls }: { calls: CallEntry[] }) {
  const { t } = useTranslation();
  const now = useRouterTime();
  const formatWeek = (count: number) => t('caller.history.weeksAgo', { count });
  const columns = countCallsByWeek(calls, now, CHART_WEEK_COUNT)
    .map((count, weeksAgo) => ({ count, label: formatWeek(weeksAgo) }))
    .reverse();
  return (
    <CallCountChart
      columns={columns}
      axisLabels={[formatWeek(CHART_WEEK_COUNT - 1), formatWeek(0)]}
      height={64}
    />
  );
}

export function CallerScreen({ navigation, route }: ScreenProps<'Caller'>) {
  const { number } = route.params;
  const { t } = useTranslation();
  const directory = useCallerDirectory();
  const calls = useCallsWithNumber(number);
  const queries = [
    useRouterQuery(callsQuery),
    useRouterQuery(phonebookQuery),
    useRouterQuery(blockListQuery),
  ];
  const [showsCallOptions, setShowsCallOptions] = useState(false);
  const seeAllAction = {
    label: t('caller.history.seeAll'),
    onPress: () => navigation.navigate('CallerHistory', { number }),
  };

  return (
    <StackScreen
      title={t('caller.title')}
      action={
        number !== '' && (
          <IconButton
            icon="more-vert"
            label={t('caller.actions.callOptions')}
            onPress={() => setShowsCallOptions(true)}
          />
        )
      }
    >
      <ScrollContent onRefresh={() => Promise.all(queries.map(query => query.refetch()))}>
        <CallerHeader number={number} directory={directory} />
        <CallerActions number={number} directory={directory} />
        {number !== '' && <CallerOriginCard info={directory.findInfo(number)} />}
        {calls.length === 0 ? (
          <NoticeCard icon="history" message={t('caller.history.empty')} />
        ) : (
          <>
            <SurfaceCard>
              <CallFigures calls={calls} />
              <WeeklyCallChart calls={calls} />
            </SurfaceCard>
            <SectionTitle
              title={t('caller.history.title')}
              action={calls.length > RECENT_CALL_COUNT ? seeAllAction : undefined}
            />
            <RowGroup>
              {calls.slice(0, RECENT_CALL_COUNT).map(call => (
                <CallHistoryRow key={call.id} call={call} />
              ))}
            </RowGroup>
          </>
        )}
      </ScrollContent>
      {showsCallOptions && (
        <CallOptionsSheet
          number={number}
          name={directory.findName(number)}
          onClose={() => setShowsCallOptions(false)}
        />
      )}
    </StackScreen>
  );
}
