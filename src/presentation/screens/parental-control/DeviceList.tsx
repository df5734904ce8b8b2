import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FamilyDevice } from '../../../domain/parental-control/family-device';
import { createSearchKey, createSearchMatcher } from '../../../domain/search';
import { AppText } from '../../components/AppText';
import { GroupedList } from '../../components/GroupedList';
import { NoResultsView } from '../../components/NoResultsView';
import { QueryPlaceholder, RefreshErrorNotice } from '../../components/QueryContent';
import { SearchField } from '../../components/SearchField';
import { useFamily } from './useFamily';

const getMac = (device: FamilyDevice) => device.mac;

interface DeviceListProps {
  devices: FamilyDevice[];
  /** Says what the control of a row does. */
  hint: string;
  getSection?: (device: FamilyDevice) => string;
  formatSection?: (section: string) => string;
  renderRow: (device: FamilyDevice) => ReactElement;
}

/** A searchable list of devices, with the states of the query that they come from. */
export function DeviceList({ devices, hint, ...listProps }: DeviceListProps) {
  const { t } = useTranslation();
  const { devices: query, refreshScreen } = useFamily();
  const [searchText, setSearchText] = useState('');
  const matchesSearch = createSearchMatcher(searchText);

  return (
    <GroupedList
      {...listProps}
      items={devices.filter(({ name, ip }) => matchesSearch(createSearchKey(`${name} ${ip}`)))}
      getKey={getMac}
      onRefresh={refreshScreen}
      header={
        <>
          <SearchField
            query={searchText}
            placeholder={t('family.devices.search')}
            onChange={setSearchText}
          />
          <AppText variant="detail" color="secondaryText">
            {hint}
          </AppText>
          {query.data && <RefreshErrorNotice query={query} />}
        </>
      }
      placeholder={
        query.data ? (
          <NoResultsView message={t('family.devices.noMatches')} />
        ) : (
          <QueryPlaceholder query={query} />
        )
      }
    />
  );
}
