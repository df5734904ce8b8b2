import { z } from 'zod';

/** Fixed by the router. */
export const TICKET_MINUTES = 45;

export const ticketSchema = z.object({
  code: z.string(),
  routerId: z.string(),
  /** Unix time in milliseconds. Absent for a ticket that this phone did not issue. */
  createdAt: z.number().optional(),
  /** The router does not tell a redeemed code from one that was replaced elsewhere. */
  used: z.boolean(),
});

export type Ticket = z.infer<typeof ticketSchema>;

export interface TicketOverview {
  /** The issued and the used tickets. Unused codes stay hidden, or one could be handed out twice. */
  tickets: Ticket[];
  /** Absent where the firmware does not list its tickets. */
  unusedCount?: number;
}
