import { z } from 'zod';
import { getRouterPrefix } from '../routers/router';

const savedCommandSchema = z.object({
  id: z.string(),
  name: z.string(),
  commandLine: z.string(),
  needsConfirmation: z.boolean(),
});

export const computerSchema = z.object({
  id: z.string(),
  /** The router that sends the wake packet. */
  routerId: z.string(),
  name: z.string(),
  /** `AA:BB:CC:DD:EE:FF` */
  mac: z.string(),
  /** The agent's IP address or host name. Waking needs none. */
  ip: z.string().optional(),
  agentPort: z.number(),
  /** The agent secret's key in the credential store. */
  agentSecretRef: z.string(),
  /** The pinned certificate. Undefined until the agent is paired. */
  agentFingerprint: z.string().optional(),
  commands: z.array(savedCommandSchema),
});

export type Computer = z.infer<typeof computerSchema>;
export type SavedCommand = z.infer<typeof savedCommandSchema>;

/** The prefix of a computer's keychain keys and file paths. Deletion relies on it. */
export function getComputerPrefix({ id, routerId }: Pick<Computer, 'id' | 'routerId'>): string {
  return `${getRouterPrefix(routerId)}computers/${id}/`;
}
