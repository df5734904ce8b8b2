import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../domain/errors';
import type { FamilyDevice } from '../../../domain/parental-control/family-device';
import { TICKET_MINUTES } from '../../../domain/parental-control/ticket';
import { grantExtraTime } from '../../../infrastructure/services/parental-control/device-access.service';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useRouterMutation } from '../../hooks/useAppMutation';
import { useResultsToast } from './useResultsToast';
import { useTicketActions } from './useTicketActions';

/** `grant` gives devices more time, or offers a ticket where the router does not add it directly. */
export function useExtraTime() {
  const { t } = useTranslation();
  const showResults = useResultsToast('extraTime');
  const ticketActions = useTicketActions();
  const [isOfferingTicket, setIsOfferingTicket] = useState(false);
  const grant = useRouterMutation(async (app, routerId, devices: FamilyDevice[]) => {
    try {
      showResults(await grantExtraTime(app, routerId, devices));
    } catch (error) {
      if (!hasErrorCode(error, 'extraTimeUnavailable')) {
        throw error;
      }
      setIsOfferingTicket(true);
    }
  });

  return {
    label: t('family.extraTime.action', { minutes: TICKET_MINUTES }),
    isPending: grant.isPending || ticketActions.isPending,
    grant,
    sheets: (
      <>
        {isOfferingTicket && (
          <ConfirmSheet
            icon="local-activity"
            tone="warning"
            title={t('family.extraTime.offerTitle')}
            message={t('family.extraTime.offerMessage', { minutes: TICKET_MINUTES })}
            confirmLabel={t('family.tickets.create')}
            onConfirm={ticketActions.createTicket}
            onClose={() => setIsOfferingTicket(false)}
          />
        )}
        {ticketActions.sheets}
      </>
    ),
  };
}
