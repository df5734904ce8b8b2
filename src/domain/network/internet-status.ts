import { z } from 'zod';

export const internetStatusSchema = z.object({
  isOnline: z.boolean(),
  /** Unix time in milliseconds at which the connection was established. Valid while `isOnline`. */
  connectedAt: z.number(),
  /** Empty while offline, and on a line without an IPv4 address of its own (DS-Lite). */
  externalAddress: z.string(),
  lineType: z.enum(['dsl', 'fiber', 'cable', 'mobile', 'ethernet']).optional(),
  /** The line speed, or 0 where the router does not report it. */
  maxDownKbps: z.number(),
  maxUpKbps: z.number(),
});

export type InternetStatus = z.infer<typeof internetStatusSchema>;
