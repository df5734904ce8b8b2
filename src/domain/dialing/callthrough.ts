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

/** True when `showLandline` asks for a withheld number that no test call has confirmed yet. */
export function needsTestCall(config: CallthroughConfig | null, showLandline: boolean): boolean {
  return !showLandline && config?.showLandline !== false;
}

export function getCallthroughStatus(config: CallthroughConfig | null) {
  if (!config) {
    return 'notSetUp';
  }
  return config.showLandline ? 'showsLandline' : 'showsUnknown';
}
