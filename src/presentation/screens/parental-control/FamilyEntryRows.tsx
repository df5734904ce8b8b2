import { useTranslation } from 'react-i18next';
import type { FamilyDevice } from '../../../domain/parental-control/family-device';
import { TICKET_MINUTES } from '../../../domain/parental-control/ticket';
import { filterListQueries } from '../../../infrastructure/queries/filter-lists.query';
import { ticketsQuery } from '../../../infrastructure/queries/tickets.query';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { joinDetails } from '../../hooks/useFormat';
import { useRouterQuery } from '../../hooks/useRouterQuery';
import { useAppNavigation } from '../../navigation/routes';

interface FamilyEntryRowsProps {
  devices: FamilyDevice[];
  /** The counts need a web UI login, which must not delay the cards. */
  isReadyToFetch: boolean;
}

export function FamilyEntryRows({ devices, isReadyToFetch }: FamilyEntryRowsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const options = { isEnabled: isReadyToFetch };
  const unusedCount = useRouterQuery(ticketsQuery, options).data?.unusedCount;
  const blockedSites = useRouterQuery(filterListQueries.black, options).data;
  const allowedSites = useRouterQuery(filterListQueries.white, options).data;
  const blockedCount = devices.filter(device => device.isBlocked).length;

  return (
    <RowGroup>
      <ListRow
        leading={<IconBadge name="devices" />}
        title={t('family.devices.title')}
        subtitle={joinDetails(
          t('common.deviceCount', { count: devices.length }),
          blockedCount > 0 && t('family.devices.blockedCount', { blockedCount }),
        )}
        hasChevron
        onPress={() => navigation.navigate('FamilyDevices')}
      />
      <ListRow
        leading={<IconBadge name="local-activity" tone="warning" />}
        title={t('family.tickets.title')}
        subtitle={
          unusedCount === undefined
            ? t('family.tickets.summary', { minutes: TICKET_MINUTES })
            : t('family.tickets.unused', { unusedCount })
        }
        hasChevron
        onPress={() => navigation.navigate('Tickets')}
      />
      <ListRow
        leading={<IconBadge name="filter-alt" tone="error" />}
        title={t('family.filters.title')}
        subtitle={
          blockedSites && allowedSites
            ? t('family.filters.counts', {
                blockedCount: blockedSites.length,
                allowedCount: allowedSites.length,
              })
            : t('family.filters.summary')
        }
        hasChevron
        onPress={() => navigation.navigate('FilterLists')}
      />
    </RowGroup>
  );
}
