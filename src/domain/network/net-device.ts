import { z } from 'zod';
import { deviceClassSchema } from './device-class';

export const netDeviceSchema = z.object({
  /** Unique in the host list: `mac`, unless that is empty or repeated. */
  id: z.string(),
  /** `AA:BB:CC:DD:EE:FF`, or empty, as for a VPN client. */
  mac: z.string(),
  routerId: z.string(),
  name: z.string(),
  /** The IPv4 address, or empty. */
  ip: z.string(),
  active: z.boolean(),
  /** Rates are not part of the host list. The online monitor adds them where the router has any. */
  downKbps: z.number().optional(),
  upKbps: z.number().optional(),
  /** The default class. The user's choice is in the device icons store. */
  iconClass: deviceClassSchema,
  connection: z.enum(['wifi', 'lan', 'vpn', 'unknown']),
  lanPort: z.number().optional(),
  linkSpeedMbps: z.number().optional(),
  model: z.string().optional(),
  isGuest: z.boolean(),
  /** The manual block. `wanAccess` also reflects the access profile. */
  isBlocked: z.boolean(),
  wanAccess: z.enum(['granted', 'denied', 'unknown']),
  /** Reported from FRITZ!OS 8.20, like `isExtraTimeAvailable`. */
  filterProfileId: z.string().optional(),
  isExtraTimeAvailable: z.boolean().optional(),
});

export type NetDevice = z.infer<typeof netDeviceSchema>;
