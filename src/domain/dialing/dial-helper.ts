import { z } from 'zod';

const homePhoneSchema = z.object({
  /** The router's name of the port, which its actions take: `DECT: Kitchen`. */
  id: z.string(),
  name: z.string(),
  kind: z.enum(['cordless', 'corded', 'isdn', 'other']),
});

/** The phones that the router can dial for. */
export const dialHelperSchema = z.object({
  phones: z.array(homePhoneSchema),
  /** Absent while the dial helper is off. */
  selectedPhoneId: z.string().optional(),
});

export type HomePhone = z.infer<typeof homePhoneSchema>;
export type DialHelper = z.infer<typeof dialHelperSchema>;
