import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CallEntry } from '../../../domain/calls/call';
import {
  CALL_TYPE_FILTERS,
  createCallSearch,
  NO_CALL_FILTER,
  type CallFilter,
} from '../../../domain/calls/call-filter';
import { getCalendarDay } from '../../../domain/routers/router-time';
import { blockListQuery } from '../../../infrastructure/queries/block-list.query';
import { callsQuery } from '../../../infrastructure/queries/calls.query';
import { phonebookQuery } from '../../../infrastructure/queries/phonebook.query';
import { regionQuery } from '../../../infrastructure/queries/region.query';
import { ActionTile, ActionTileRow } from '../../components/ActionTile';
import { EmptyView } from '../../components/EmptyView';
import { FilterTabs } from '../../components/FilterTabs';
import { GroupedList } from '../../components/GroupedList';
import { NoResultsView } from '../../components/NoResultsView';
import { NoticeCard } from '../../components/NoticeCard';
import { QueryPlaceholder, RefreshErrorNotice } from '../../components/QueryContent';
import { TabScreen } from '../../components/TabScreen';
import { useCallerDirectory } from '../../hooks/useCallerDirectory';
import { useCalls } from '../../hooks/useCalls';
import { useIsOffline } from '../../hooks/useConnectionState';
import { useFormat } from '../../hooks/useFormat';
import { useRegion } from '../../hooks/useRegion';
import { useRouterQuery } from '../../hooks/useRouterQuery';
import type { ScreenProps } from '../../navigation/routes';
import { CallMonitorButton } from '../call-monitor/CallMonitorButton';
import { DiversionsTile } from '../diversions/DiversionsTile';
import { FaxTile } from '../fax/FaxTile';
import { VoicemailTile } from '../voicemail/VoicemailTile';
import { CallRow } from './CallRow';
import { CallsMenu } from './CallsMenu';
import { useCallDeletion } from './useCallDeletion';

const POLL_INTERVAL_MS = 30_000;

const getCallId = (call: CallEntry) => call.id;
const getCallDay = (call: CallEntry) => getCalendarDay(call.date);

export function CallsScreen({ navigation, route }: ScreenProps<'Calls'>) {
  const { t } = useTranslation();
  const { formatDay, formatPhoneNumber } = useFormat();
  const calls = useCalls();
  const region = useRegion();
  const sync = useRouterQuery(callsQuery, { pollIntervalMs: POLL_INTERVAL_MS });
  // The calls come first. What resolves their numbers follows in sequence, on the same socket.
  const regionSync = useRouterQuery(regionQuery, { isEnabled: sync.isFetched });
  const hasRegion = calls !== undefined && sync.isFetched && !regionSync.isPending;
  const phonebookSync = useRouterQuery(phonebookQuery, { isEnabled: hasRegion });
  useRouterQuery(blockListQuery, { isEnabled: hasRegion && !phonebookSync.isPending });
  const directory = useCallerDirectory();

  const [filter, setFilter] = useState(NO_CALL_FILTER);
  const updateFilter = (changes: Partial<CallFilter>) => setFilter({ ...filter, ...changes });
  const searchCalls = useMemo(
    () => createCallSearch(calls ?? [], region, call => directory.findCallName(call)),
    [calls, region, directory],
  );
  const matchingCalls = useMemo(() => searchCalls(filter), [searchCalls, filter]);

  // A notification or a shortcut asks for a filter. Clearing the parameter lets it ask again.
  const requestedType = route.params?.filter;
  useEffect(() => {
    if (requestedType) {
      setFilter({ ...NO_CALL_FILTER, type: requestedType });
      navigation.setParams({ filter: undefined });
    }
  }, [requestedType, navigation]);

  const isOffline = useIsOffline();
  const deleteCall = useCallDeletion();
  const renderRow = useCallback(
    (call: CallEntry) => (
      <CallRow call={call} directory={directory} isReadOnly={isOffline} onDelete={deleteCall} />
    ),
    [directory, isOffline, deleteCall],
  );

  function renderPlaceholder() {
    if (!calls) {
      return <QueryPlaceholder query={sync} rowCount={8} />;
    }
    if (calls.length === 0) {
      return (
        <EmptyView icon="call" title={t('calls.empty.title')} message={t('calls.empty.message')} />
      );
    }
    return (
      <NoResultsView
        message={t('calls.noMatches.message')}
        action={{ label: t('calls.noMatches.action'), onPress: () => setFilter(NO_CALL_FILTER) }}
      />
    );
  }

  return (
    <TabScreen
      title={t('calls.title')}
      search={{
        query: filter.query,
        placeholder: t('calls.searchPlaceholder'),
        onChange: query => updateFilter({ query }),
      }}
      actions={
        <>
          <CallMonitorButton />
          <CallsMenu
            calls={calls ?? []}
            ownNumber={filter.ownNumber}
            onSelectOwnNumber={ownNumber => updateFilter({ ownNumber })}
            onRefresh={() => void sync.refetch()}
          />
        </>
      }
      filters={
        <FilterTabs
          isInHeader
          values={CALL_TYPE_FILTERS}
          selectedValue={filter.type}
          getLabel={type => t(`calls.filters.${type}`)}
          onSelect={type => updateFilter({ type })}
        />
      }
    >
      <GroupedList
        items={matchingCalls}
        getKey={getCallId}
        getSection={getCallDay}
        formatSection={formatDay}
        renderRow={renderRow}
        placeholder={renderPlaceholder()}
        scrollResetKey={filter}
        onRefresh={sync.refetch}
        header={
          <>
            {filter.query === '' && (
              <ActionTileRow>
                <VoicemailTile />
                <ActionTile
                  icon="contacts"
                  tone="success"
                  label={t('phonebook.title')}
                  onPress={() => navigation.navigate('Phonebook')}
                />
                <DiversionsTile />
                <FaxTile />
              </ActionTileRow>
            )}
            {calls && <RefreshErrorNotice query={sync} />}
            {filter.ownNumber !== undefined && (
              <NoticeCard
                icon="filter-list"
                message={t('calls.ownNumber.active', {
                  number: formatPhoneNumber(filter.ownNumber),
                })}
                action={{
                  label: t('calls.ownNumber.all'),
                  onPress: () => updateFilter({ ownNumber: undefined }),
                }}
              />
            )}
          </>
        }
      />
    </TabScreen>
  );
}
