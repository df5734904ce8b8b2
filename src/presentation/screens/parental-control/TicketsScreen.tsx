import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  TICKET_MINUTES,
  type Ticket,
  type TicketOverview,
} from '../../../domain/parental-control/ticket';
import { getOwnTicketsOptions, ticketsQuery } from '../../../infrastructure/queries/tickets.query';
import { ActionButton } from '../../components/ActionButton';
import { EmptyView } from '../../components/EmptyView';
import { HeaderCard } from '../../components/HeaderCard';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { QueryContent } from '../../components/QueryContent';
import { RowGroup } from '../../components/RowGroup';
import { ScrollContent } from '../../components/ScrollContent';
import { SettingsRow } from '../../components/SettingsRow';
import { StackScreen } from '../../components/StackScreen';
import { StatusBadge } from '../../components/StatusBadge';
import { useApp, useRouterId } from '../../hooks/useApp';
import { useIsOffline } from '../../hooks/useConnectionState';
import { useFormat } from '../../hooks/useFormat';
import { useRouterQuery } from '../../hooks/useRouterQuery';
import { RouterPageNotice } from './RouterPageNotice';
import { useTicketActions } from './useTicketActions';

function TicketRow({ ticket, onOpen }: { ticket: Ticket; onOpen: (ticket: Ticket) => void }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const { code, createdAt, used } = ticket;
  return (
    <ListRow
      leading={
        <IconBadge name={used ? 'done' : 'local-activity'} tone={used ? 'neutral' : 'primary'} />
      }
      title={code}
      titleColor={used ? 'secondaryText' : undefined}
      subtitle={createdAt ? formatTimestamp(createdAt) : t('family.tickets.issuedElsewhere')}
      trailing={
        <StatusBadge
          label={t(used ? 'family.tickets.used' : 'family.tickets.issued')}
          tone={used ? 'neutral' : 'success'}
        />
      }
      hasChevron={!used}
      onPress={used ? undefined : () => onOpen(ticket)}
    />
  );
}

export function TicketsScreen() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const actions = useTicketActions();
  const { data, error, refetch } = useRouterQuery(ticketsQuery);
  const { data: ownTickets = [] } = useQuery(getOwnTicketsOptions(useApp(), useRouterId()));
  // An issued code can be shared without the router.
  const overview: TicketOverview | undefined =
    data ?? (error && ownTickets.length > 0 ? { tickets: ownTickets } : undefined);

  return (
    <StackScreen
      title={t('family.tickets.title')}
      footer={
        <ActionButton
          icon="add"
          label={t('family.tickets.create')}
          isDisabled={isOffline}
          isLoading={actions.isPending}
          onPress={actions.createTicket}
        />
      }
    >
      <ScrollContent onRefresh={refetch}>
        <QueryContent query={{ data: overview, error, refetch }} rowCount={3}>
          {({ tickets, unusedCount }) => (
            <>
              <HeaderCard
                leading={<IconBadge name="local-activity" tone="warning" size={56} />}
                title={
                  unusedCount === undefined
                    ? t('family.tickets.ownTitle')
                    : t('family.tickets.unused', { unusedCount })
                }
                subtitle={t('family.tickets.description', { minutes: TICKET_MINUTES })}
              />
              {data && unusedCount === undefined && (
                <RouterPageNotice message={t('family.tickets.listUnavailable')} />
              )}
              {tickets.length === 0 ? (
                <EmptyView
                  icon="more-time"
                  title={t('family.tickets.empty.title')}
                  message={t('family.tickets.empty.message')}
                />
              ) : (
                <RowGroup>
                  {tickets.map(ticket => (
                    <TicketRow key={ticket.code} ticket={ticket} onOpen={actions.showTicket} />
                  ))}
                  <SettingsRow
                    icon="autorenew"
                    title={t('family.tickets.renewal.action')}
                    subtitle={isOffline ? t('common.needsConnection') : undefined}
                    isDestructive
                    isDisabled={isOffline || actions.isPending}
                    onPress={actions.requestRenewal}
                  />
                </RowGroup>
              )}
            </>
          )}
        </QueryContent>
      </ScrollContent>
      {actions.sheets}
    </StackScreen>
  );
}
