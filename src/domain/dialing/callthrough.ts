import { z } from 'zod';

export const callthroughConfigSchema = z.object({
  routerId: z.string(),
  /** The landline number on which the router accepts callthrough. */
  accessNumber: z.string(),
  /** The PIN's key in the credential store. */
  pinRef: z.string(),
  /** False only after a test call has confirmed that the router withholds the number. */
  showLandline: z.boolean(),
});

export type CallthroughConfig = z.infer<typeof callthroughConfigSchema>;
