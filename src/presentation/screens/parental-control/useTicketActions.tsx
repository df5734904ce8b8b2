import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../domain/errors';
import type { Ticket } from '../../../domain/parental-control/ticket';
import { issueTicket, renewTickets } from '../../../infrastructure/queries/tickets.query';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useRouterMutation } from '../../hooks/useAppMutation';
import { TicketSheet } from './TicketSheet';

/** Creates, shows and renews tickets. The caller renders `sheets`. */
export function useTicketActions() {
  const { t } = useTranslation();
  const [shownTicket, setShownTicket] = useState<Ticket>();
  const [renewalCause, setRenewalCause] = useState<'requested' | 'exhausted'>();
  const creation = useRouterMutation(async (app, routerId) => {
    try {
      setShownTicket(await issueTicket(app, routerId));
    } catch (error) {
      if (!hasErrorCode(error, 'noTicketLeft')) {
        throw error;
      }
      setRenewalCause('exhausted');
    }
  });
  const renewal = useRouterMutation(renewTickets, {
    successMessage: t('family.tickets.renewal.done'),
  });

  function confirmRenewal() {
    // After an exhausted pool, the creation that failed is repeated.
    const createsTicket = renewalCause === 'exhausted';
    renewal.mutate(undefined, { onSuccess: () => createsTicket && creation.mutate() });
  }

  return {
    isPending: creation.isPending || renewal.isPending,
    createTicket: () => creation.mutate(),
    showTicket: setShownTicket,
    requestRenewal: () => setRenewalCause('requested'),
    sheets: (
      <>
        {shownTicket && (
          <TicketSheet code={shownTicket.code} onClose={() => setShownTicket(undefined)} />
        )}
        {renewalCause && (
          <ConfirmSheet
            icon="autorenew"
            title={t(`family.tickets.renewal.${renewalCause}`)}
            message={t('family.tickets.renewal.message')}
            confirmLabel={t('family.tickets.renewal.action')}
            onConfirm={confirmRenewal}
            onClose={() => setRenewalCause(undefined)}
          />
        )}
      </>
    ),
  };
}
