import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  createDeviceRows,
  filterDevices,
  listKindFilters,
  NO_DEVICE_FILTER,
  type DeviceRow,
} from '../../../domain/smart-home/device-rows';
import { EmptyView } from '../../components/EmptyView';
import { FilterTabs } from '../../components/FilterTabs';
import { GroupedList } from '../../components/GroupedList';
import { NoResultsView } from '../../components/NoResultsView';
import { QueryPlaceholder, RefreshErrorNotice } from '../../components/QueryContent';
import { TabScreen } from '../../components/TabScreen';
import { SPACING } from '../../constants/theme';
import { useRouterPageAction } from '../../hooks/useRouterPageAction';
import { DeviceCard } from './DeviceCard';
import { useFavoriteAins, useSmartDevices } from './useSmartDevices';

/** At the normal text size, two sockets share a row from this window width. */
const MIN_TWO_COLUMN_WIDTH = 280;

const getRowKey = (row: DeviceRow) => row.ains.join();

function renderRow({ ains }: DeviceRow) {
  return (
    <View style={styles.row}>
      {ains.map(ain => (
        <DeviceCard key={ain} ain={ain} isHalfWidth={ains.length > 1} />
      ))}
    </View>
  );
}

export function SmartHomeScreen() {
  const { t } = useTranslation();
  const routerPageAction = useRouterPageAction();
  const query = useSmartDevices();
  const devices = query.data;
  const favoriteAins = useFavoriteAins();
  const { width, fontScale } = useWindowDimensions();
  const socketsPerRow = width / fontScale >= MIN_TWO_COLUMN_WIDTH ? 2 : 1;

  const [filter, setFilter] = useState(NO_DEVICE_FILTER);
  const kindFilters = listKindFilters(devices ?? [], filter);
  const rows = useMemo(
    () => createDeviceRows(filterDevices(devices ?? [], filter), favoriteAins, socketsPerRow),
    [devices, filter, favoriteAins, socketsPerRow],
  );
  const getSectionTitle = useCallback(
    (row: DeviceRow) => t(`smartHome.sections.${row.section}`),
    [t],
  );

  function renderPlaceholder() {
    if (!devices) {
      return <QueryPlaceholder query={query} />;
    }
    if (devices.length === 0) {
      return (
        <EmptyView
          icon="lightbulb"
          title={t('smartHome.empty.title')}
          message={t('smartHome.empty.message')}
          action={routerPageAction}
        />
      );
    }
    return (
      <NoResultsView
        message={t('smartHome.noMatches.message')}
        action={{
          label: t('smartHome.noMatches.action'),
          onPress: () => setFilter(NO_DEVICE_FILTER),
        }}
      />
    );
  }

  return (
    <TabScreen
      title={t('smartHome.title')}
      search={{
        query: filter.query,
        placeholder: t('smartHome.searchPlaceholder'),
        onChange: text => setFilter({ ...filter, query: text }),
      }}
      filters={
        kindFilters.length > 1 && (
          <FilterTabs
            isInHeader
            values={kindFilters}
            selectedValue={filter.kind}
            getLabel={kind => t(`smartHome.filters.${kind}`)}
            onSelect={kind => setFilter({ ...filter, kind })}
          />
        )
      }
    >
      <GroupedList
        hasSeparateCards
        items={rows}
        getKey={getRowKey}
        getSection={rows[0]?.section === 'favorites' ? getSectionTitle : undefined}
        renderRow={renderRow}
        header={devices && <RefreshErrorNotice query={query} />}
        placeholder={renderPlaceholder()}
        scrollResetKey={filter}
        onRefresh={query.refetch}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: SPACING.gap } });
