import { queryOptions } from '@tanstack/react-query';
import { z } from 'zod';
import { parseJson } from '../../data/json';
import type { RouterClient } from '../../data/router/client/router-client';
import {
  checkTicketUsed,
  fetchTicketPool,
  replaceTicketPool,
  reserveTicketCode,
} from '../../data/router/parental-control/tickets.api';
import { ignoreMissingPage } from '../../data/router/parental-control/web-pages';
import {
  ticketSchema,
  type Ticket,
  type TicketOverview,
} from '../../domain/parental-control/ticket';
import { getRouterPrefix } from '../../domain/routers/router';
import { defineRouterLock, type AppContext } from '../app-context';
import { readSecret, writeSecret } from '../services/app/secrets.service';
import { defineRouterQuery } from './router-query';

const MAX_USED_TICKET_COUNT = 10;

// Two overlapping calls could pick the same code, or overwrite each other's keychain entry.
const runExclusively = defineRouterLock();

function getSecretKey(routerId: string): string {
  return `${getRouterPrefix(routerId)}issued-tickets`;
}

async function readOwnTickets({ platform }: AppContext, routerId: string): Promise<Ticket[]> {
  const text = await readSecret(platform, getSecretKey(routerId));
  return parseJson(text ?? '', z.array(ticketSchema)) ?? [];
}

/** The tickets that this phone issued, newest first. They can be shown without the router. */
export function getOwnTicketsOptions(app: AppContext, routerId: string) {
  return queryOptions({
    queryKey: [routerId, 'own-tickets'],
    queryFn: () => readOwnTickets(app, routerId),
  });
}

async function writeOwnTickets(app: AppContext, routerId: string, tickets: Ticket[]) {
  await writeSecret(app.platform, getSecretKey(routerId), JSON.stringify(tickets));
  app.queryClient.setQueryData(getOwnTicketsOptions(app, routerId).queryKey, tickets);
}

async function fetchTicketOverview(client: RouterClient, app: AppContext): Promise<TicketOverview> {
  const { routerId } = client;
  const storedTickets = await readOwnTickets(app, routerId);
  const pool = (await ignoreMissingPage(fetchTicketPool(client))) ?? undefined;
  const updateStatus = async (ticket: Ticket): Promise<Ticket> => ({
    ...ticket,
    used: ticket.used || (await checkTicketUsed(client, ticket.code, pool)),
  });

  const checkedTickets = await Promise.all(storedTickets.map(updateStatus));
  const ownTickets = [
    ...checkedTickets.filter(({ used }) => !used),
    ...checkedTickets.filter(({ used }) => used).slice(0, MAX_USED_TICKET_COUNT),
  ];
  if (JSON.stringify(ownTickets) !== JSON.stringify(storedTickets)) {
    await writeOwnTickets(app, routerId, ownTickets);
  }

  const otherCodes = pool?.filter(({ code }) => !ownTickets.some(own => own.code === code));
  const otherTickets = await Promise.all(
    (otherCodes ?? [])
      .filter(({ isAssigned }) => isAssigned)
      .map(({ code }) => updateStatus({ code, routerId, used: false })),
  );
  return {
    tickets: [...ownTickets, ...otherTickets].sort(
      (first, second) => Number(first.used) - Number(second.used),
    ),
    unusedCount: otherCodes?.filter(({ isAssigned }) => !isAssigned).length,
  };
}

/** It has no `cacheSchema`, because ticket codes are stored only in the keychain. */
export const ticketsQuery = defineRouterQuery({
  name: 'tickets',
  fetchData(client, app) {
    return runExclusively(app, client.routerId, () => fetchTicketOverview(client, app));
  },
});

/** Returns a code that was not issued before. It is in the keychain before anyone sees it. */
export function issueTicket(app: AppContext, routerId: string): Promise<Ticket> {
  return runExclusively(app, routerId, async () => {
    const ownTickets = await readOwnTickets(app, routerId);
    const issuedCodes = ownTickets.map(({ code }) => code);
    const ticket: Ticket = {
      code: await app.connections.runOperation(routerId, client =>
        reserveTicketCode(client, issuedCodes),
      ),
      routerId,
      createdAt: Date.now(),
      used: false,
    };
    await writeOwnTickets(app, routerId, [ticket, ...ownTickets]);
    await ticketsQuery.setData(app, routerId, ({ tickets, unusedCount }) => ({
      tickets: [ticket, ...tickets],
      unusedCount: unusedCount && unusedCount - 1,
    }));
    return ticket;
  });
}

/** Replaces all codes, so that the issued ones stop working. */
export async function renewTickets(app: AppContext, routerId: string): Promise<void> {
  await runExclusively(app, routerId, async () => {
    await app.connections.runOperation(routerId, replaceTicketPool);
    await writeOwnTickets(app, routerId, []);
    await ticketsQuery.setData(app, routerId, overview => ({ ...overview, tickets: [] }));
  });
  await ticketsQuery.invalidate(app, routerId);
}
