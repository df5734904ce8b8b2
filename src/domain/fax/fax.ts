import { z } from 'zod';
import type { ErrorCode } from '../errors';
import { getRouterPrefix } from '../routers/router';
import { getCalendarDay } from '../routers/router-time';

export const faxSchema = z.object({
  id: z.string(),
  routerId: z.string(),
  direction: z.enum(['in', 'out']),
  /** The other party; empty when withheld. */
  number: z.string(),
  name: z.string().optional(),
  ownNumber: z.string(),
  /** Absent until the document is on the phone, because the call list has no page count. */
  pages: z.number().optional(),
  /** `unknown`: the router may have sent the fax, but the app did not see the result. */
  status: z.enum(['queued', 'sending', 'sent', 'failed', 'unknown', 'received']),
  /** In percent, while the router is connected to the recipient. */
  progress: z.number().optional(),
  failure: z
    .object({
      code: z.custom<ErrorCode>(value => typeof value === 'string'),
      details: z.record(z.string(), z.union([z.string(), z.number()])),
    })
    .optional(),
  /** A `RouterDateTime`. */
  date: z.string(),
  /** False for a received fax, or a failure, that the user has not opened. */
  isRead: z.boolean(),
  /** The router's download path. */
  downloadPath: z.string().optional(),
});

export type Fax = z.infer<typeof faxSchema>;

type FaxLocation = Pick<Fax, 'id' | 'routerId' | 'date'>;

export function getFaxDirectory({ id, routerId }: FaxLocation): string {
  return `${getRouterPrefix(routerId)}faxes/${id.replace(/\W/g, '-')}`;
}

/** Other apps see the file name when the fax is shared. */
export function getFaxPdfPath(fax: FaxLocation): string {
  return `${getFaxDirectory(fax)}/Fax-${getCalendarDay(fax.date)}.pdf`;
}

export function getFaxSffPath(fax: FaxLocation): string {
  return `${getFaxDirectory(fax)}/upload.sff`;
}
