import { z } from 'zod';
import { AppError, hasFaultCode } from '../../../domain/errors';
import { assertSuccess } from '../../http/reply';
import { parseJson } from '../../json';
import {
  DISCARD_ALL_TICKETS,
  GET_TICKET_STATUS,
  HOST_FILTER_SERVICE,
  MARK_TICKET,
} from '../actions/parental-control.actions';
import { readBack } from '../client/read-back';
import type { RouterClient } from '../client/router-client';
import { createFormRequest } from '../client/web-login';
import { fetchPage } from './web-pages';

const TICKET_CODE = /^\d{6}$/;

const ticketPoolSchema = z
  .array(z.object({ id: z.string().regex(TICKET_CODE), assigned: z.string() }))
  .min(1);

interface PoolTicket {
  code: string;
  /** Marked or redeemed: no source says which. */
  isAssigned: boolean;
}

/** Finds the JSON array that the page embeds in a script. */
export function parseTicketPool(html: string): PoolTicket[] {
  const pool = (html.match(/\[\s*{[^[\]]*]/g) ?? [])
    .map(text => parseJson(text, ticketPoolSchema))
    .find(Boolean);
  if (!pool) {
    throw new AppError('unexpectedReply', 'Page has no ticket list');
  }
  return pool.map(({ id, assigned }) => ({ code: id, isAssigned: assigned !== '0' }));
}

/** Fails with `featureUnavailable` on FRITZ!OS 8.40. */
export async function fetchTicketPool(client: RouterClient): Promise<PoolTicket[]> {
  return parseTicketPool(await fetchPage(client, 'kidPro'));
}

/** `pool` is undefined where the firmware does not list its tickets. */
export async function checkTicketUsed(
  { tr064 }: RouterClient,
  code: string,
  pool: PoolTicket[] | undefined,
): Promise<boolean> {
  const poolTicket = pool?.find(ticket => ticket.code === code);
  if (pool && !poolTicket?.isAssigned) {
    return poolTicket === undefined;
  }
  // Without the service nothing marks a code, so an assigned one was redeemed.
  if (!tr064.hasService(HOST_FILTER_SERVICE)) {
    return poolTicket !== undefined;
  }
  try {
    const { NewTicketIDStatus } = await tr064.callAction(GET_TICKET_STATUS, { NewTicketID: code });
    return NewTicketIDStatus === 'invalid';
  } catch (error) {
    // Fault 402 is the answer for a code that has left the pool.
    if (hasFaultCode(error, 402)) {
      return true;
    }
    throw error;
  }
}

function throwNoTicketLeft(): never {
  throw new AppError('noTicketLeft', 'Ticket pool has no unissued code');
}

async function markTicket({ tr064 }: RouterClient): Promise<string> {
  const { NewTicketID } = await tr064
    .callAction(MARK_TICKET, {})
    .catch((error: unknown) =>
      hasFaultCode(error, 714) ? throwNoTicketLeft() : Promise.reject(error),
    );
  if (!TICKET_CODE.test(NewTicketID)) {
    throw new AppError('unexpectedReply', 'NewTicketID is not six digits');
  }
  return NewTicketID;
}

/** Returns a code that is not in `issuedCodes`, and marks it on a router that can do so. */
export async function reserveTicketCode(
  client: RouterClient,
  issuedCodes: string[],
): Promise<string> {
  if (!client.tr064.hasService(HOST_FILTER_SERVICE)) {
    const pool = await fetchTicketPool(client);
    const ticket = pool.find(({ code, isAssigned }) => !isAssigned && !issuedCodes.includes(code));
    return ticket?.code ?? throwNoTicketLeft();
  }
  // A code that was issued before a firmware update is still unmarked on the router.
  for (let attemptCount = 0; attemptCount <= issuedCodes.length; attemptCount += 1) {
    const code = await markTicket(client);
    if (!issuedCodes.includes(code)) {
      return code;
    }
  }
  return throwNoTicketLeft();
}

/** Replaces every code, including the issued ones. */
export async function replaceTicketPool(client: RouterClient): Promise<void> {
  if (client.tr064.hasService(HOST_FILTER_SERVICE)) {
    await client.tr064.callAction(DISCARD_ALL_TICKETS, {});
    return;
  }
  const oldCodes = (await fetchTicketPool(client)).map(({ code }) => code);
  const reply = await client.web.send(sid =>
    createFormRequest('write', '/internet/kids_profilelist.lua', { sid, refresh: '' }),
  );
  const pool = await readBack(fetchTicketPool(client));
  if (pool.every(({ code }) => oldCodes.includes(code))) {
    assertSuccess(reply);
    throw new AppError('writeNotApplied', 'Ticket pool is unchanged after the write');
  }
}
