import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  isComputerClass,
  listComputerCandidates,
} from '../../../domain/computers/computer-candidates';
import type { NetDevice } from '../../../domain/network/net-device';
import { hostsQuery } from '../../../infrastructure/queries/hosts.query';
import { GroupedList } from '../../components/GroupedList';
import { ListRow } from '../../components/ListRow';
import { NoResultsView } from '../../components/NoResultsView';
import { QueryPlaceholder, RefreshErrorNotice } from '../../components/QueryContent';
import { RowGroup } from '../../components/RowGroup';
import { SearchField } from '../../components/SearchField';
import { SettingsRow } from '../../components/SettingsRow';
import { StackScreen } from '../../components/StackScreen';
import { joinDetails } from '../../hooks/useFormat';
import { useRouterQuery } from '../../hooks/useRouterQuery';
import type { ScreenProps } from '../../navigation/routes';
import { DeviceIcon } from '../network/DeviceIcon';
import { useComputers } from './useComputers';

const getDeviceKey = (device: NetDevice) => device.id;

export function ComputerPickerScreen({ navigation }: ScreenProps<'ComputerPicker'>) {
  const { t } = useTranslation();
  const hosts = useRouterQuery(hostsQuery);
  const computers = useComputers();
  const [query, setQuery] = useState('');
  const candidates = useMemo(() => {
    const addedMacs = computers.map(({ mac }) => mac);
    return listComputerCandidates(hosts.data ?? [], addedMacs, query);
  }, [hosts.data, computers, query]);

  const getSection = useCallback(
    (device: NetDevice) =>
      t(isComputerClass(device) ? 'computers.picker.computers' : 'computers.picker.otherDevices'),
    [t],
  );
  const renderRow = useCallback(
    ({ name, mac, ip, active, iconClass }: NetDevice) => (
      <ListRow
        leading={<DeviceIcon device={{ mac, iconClass }} tone={active ? 'success' : 'neutral'} />}
        title={name}
        subtitle={joinDetails(t(active ? 'computers.state.online' : 'computers.state.offline'), ip)}
        hasChevron
        onPress={() => navigation.navigate('ComputerAdd', { device: { name, mac, ip } })}
      />
    ),
    [navigation, t],
  );

  const header = (
    <>
      <RowGroup>
        <SettingsRow
          icon="keyboard"
          title={t('computers.picker.manual')}
          subtitle={t('computers.picker.manualHint')}
          onPress={() => navigation.navigate('ComputerAdd', {})}
        />
      </RowGroup>
      <SearchField query={query} placeholder={t('computers.picker.search')} onChange={setQuery} />
      {hosts.data && <RefreshErrorNotice query={hosts} />}
    </>
  );
  const placeholder = hosts.data ? (
    <NoResultsView message={t('computers.picker.empty')} />
  ) : (
    <QueryPlaceholder query={hosts} />
  );

  return (
    <StackScreen title={t('computers.addComputer')}>
      <GroupedList
        items={candidates}
        getKey={getDeviceKey}
        getSection={getSection}
        renderRow={renderRow}
        header={header}
        placeholder={placeholder}
        onRefresh={hosts.refetch}
      />
    </StackScreen>
  );
}
