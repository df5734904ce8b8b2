import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { getDeviceIconsStore } from '../../../data/store/device-icons.store';
import { listIconEntries, type IconEntry } from '../../../domain/network/device-icons';
import { hostsQuery } from '../../../infrastructure/queries/hosts.query';
import { resetDeviceIcons } from '../../../infrastructure/services/network/device-icons.service';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { GroupedList } from '../../components/GroupedList';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { RefreshErrorNotice } from '../../components/QueryContent';
import { StackScreen } from '../../components/StackScreen';
import { useApp, useRouterId } from '../../hooks/useApp';
import { useRouterMutation } from '../../hooks/useAppMutation';
import { joinDetails } from '../../hooks/useFormat';
import { useRouterQuery } from '../../hooks/useRouterQuery';
import { DeviceIcon } from './DeviceIcon';
import { DeviceIconSheet } from './DeviceIconSheet';
import { NoDevicesView } from './NoDevicesView';

const getMac = (entry: IconEntry) => entry.mac;

export function DeviceIconsScreen() {
  const { t } = useTranslation();
  const hosts = useRouterQuery(hostsQuery);
  const icons = useStore(getDeviceIconsStore(useApp().storage, useRouterId()));
  const entries = useMemo(() => listIconEntries(hosts.data ?? [], icons), [hosts.data, icons]);
  const [editedEntry, setEditedEntry] = useState<IconEntry>();
  const [isResetSheetOpen, setIsResetSheetOpen] = useState(false);
  const reset = useRouterMutation(resetDeviceIcons);

  const getSection = useCallback(
    ({ isCustom }: IconEntry) => t(isCustom ? 'network.icons.custom' : 'network.icons.automatic'),
    [t],
  );
  const renderRow = useCallback(
    (entry: IconEntry) => (
      <ListRow
        leading={<DeviceIcon device={entry} />}
        title={entry.name}
        subtitle={joinDetails(t(`network.icons.classes.${entry.iconClass}`), entry.mac)}
        maxLineCount={1}
        hasChevron
        onPress={() => setEditedEntry(entry)}
      />
    ),
    [t],
  );

  return (
    <StackScreen
      title={t('network.icons.title')}
      hidesConnectionBanner
      action={
        entries.some(entry => entry.isCustom) && (
          <IconButton
            icon="settings-backup-restore"
            label={t('network.icons.reset.action')}
            onPress={() => setIsResetSheetOpen(true)}
          />
        )
      }
    >
      <GroupedList
        items={entries}
        getKey={getMac}
        getSection={getSection}
        renderRow={renderRow}
        header={entries.length > 0 && <RefreshErrorNotice query={hosts} />}
        placeholder={<NoDevicesView hosts={hosts} />}
        onRefresh={hosts.refetch}
      />
      {editedEntry && (
        <DeviceIconSheet device={editedEntry} onClose={() => setEditedEntry(undefined)} />
      )}
      {isResetSheetOpen && (
        <ConfirmSheet
          icon="settings-backup-restore"
          title={t('network.icons.reset.title')}
          message={t('network.icons.reset.message')}
          confirmLabel={t('network.icons.reset.confirm')}
          onConfirm={reset.mutate}
          onClose={() => setIsResetSheetOpen(false)}
        />
      )}
    </StackScreen>
  );
}
