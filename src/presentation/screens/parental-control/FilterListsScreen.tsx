import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../domain/errors';
import {
  FILTER_LISTS,
  formatDomain,
  MAX_FILTER_ENTRY_COUNT,
  type FilterEntry,
  type FilterList,
} from '../../../domain/parental-control/filter-entry';
import {
  addFilterDomains,
  filterListQueries,
  removeFilterEntry,
} from '../../../infrastructure/queries/filter-lists.query';
import { ActionButton } from '../../components/ActionButton';
import { EmptyView } from '../../components/EmptyView';
import { FilterTabs } from '../../components/FilterTabs';
import { GroupedList } from '../../components/GroupedList';
import { IconBadge } from '../../components/IconBadge';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { QueryPlaceholder, RefreshErrorNotice } from '../../components/QueryContent';
import { StackScreen } from '../../components/StackScreen';
import { SurfaceCard } from '../../components/SurfaceCard';
import { useRouterMutation } from '../../hooks/useAppMutation';
import { useIsOffline } from '../../hooks/useConnectionState';
import { useRouterPageAction } from '../../hooks/useRouterPageAction';
import { useRouterQuery } from '../../hooks/useRouterQuery';
import { useToast } from '../../providers/ToastProvider';
import { FilterEntryField } from './FilterEntryField';

function FilterEntryRow({ entry }: { entry: FilterEntry }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const { list } = entry;
  const domain = formatDomain(entry.domain);
  const restoration = useRouterMutation(addFilterDomains);
  const removal = useRouterMutation(removeFilterEntry, {
    onSuccess: () =>
      showToast({
        message: t('family.filters.removed', { domain }),
        action: {
          label: t('common.undo'),
          onPress: () => restoration.mutate({ list, domains: [entry.domain] }),
        },
      }),
  });

  return (
    <ListRow
      leading={
        <IconBadge
          name={list === 'black' ? 'block' : 'check'}
          tone={list === 'black' ? 'error' : 'success'}
          size={36}
        />
      }
      title={domain}
      isDisabled={removal.isPending}
      control={
        <IconButton
          icon="delete-outline"
          color="secondaryText"
          label={t('family.filters.remove', { domain })}
          isDisabled={isOffline || removal.isPending}
          onPress={() => removal.mutate(entry)}
        />
      }
    />
  );
}

const getEntryId = (entry: FilterEntry) => entry.id;
const getEntryList = (entry: FilterEntry) => entry.list;
const renderEntry = (entry: FilterEntry) => <FilterEntryRow key={entry.id} entry={entry} />;

function sortEntries(entries: FilterEntry[]): FilterEntry[] {
  return [...entries].sort((first, second) =>
    formatDomain(first.domain) < formatDomain(second.domain) ? -1 : 1,
  );
}

export function FilterListsScreen() {
  const { t } = useTranslation();
  const routerPageAction = useRouterPageAction();
  const [list, setList] = useState<FilterList>('black');
  const query = useRouterQuery(filterListQueries[list]);
  const entries = useMemo(() => sortEntries(query.data ?? []), [query.data]);

  function renderPlaceholder() {
    if (query.data === undefined) {
      return <QueryPlaceholder query={query} />;
    }
    return query.data ? (
      <EmptyView
        icon="filter-alt"
        title={t(`family.filters.${list}.empty`)}
        message={t('family.filters.emptyMessage')}
      />
    ) : (
      <EmptyView
        icon="info"
        title={t('common.errorTitles.unavailable')}
        message={t('family.filters.unavailable')}
        action={routerPageAction}
      />
    );
  }

  return (
    <StackScreen
      title={t('family.filters.title')}
      footer={
        // The reply format of firmware before 7.62 is not known.
        hasErrorCode(query.error, 'unexpectedReply') && <ActionButton {...routerPageAction} />
      }
    >
      <GroupedList
        items={entries}
        getKey={getEntryId}
        getSection={getEntryList}
        formatSection={() =>
          t('family.filters.capacity', {
            entryCount: entries.length,
            maxCount: MAX_FILTER_ENTRY_COUNT,
          })
        }
        renderRow={renderEntry}
        placeholder={renderPlaceholder()}
        onRefresh={query.refetch}
        header={
          query.data !== null && (
            <>
              <SurfaceCard>
                <FilterTabs
                  values={FILTER_LISTS}
                  selectedValue={list}
                  getLabel={value => t(`family.filters.${value}.tab`)}
                  onSelect={setList}
                />
                {query.data && <FilterEntryField list={list} />}
              </SurfaceCard>
              {query.data && <RefreshErrorNotice query={query} />}
            </>
          )
        }
      />
    </StackScreen>
  );
}
