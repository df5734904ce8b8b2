import { z } from 'zod';
import { certificatePinSchema } from './certificate';

export const DEFAULT_HOST = 'fritz.box';
export const DEFAULT_LAN_ADDRESS = '192.168.178.1';
export const DEFAULT_TR064_PORT = 49443;
export const DEFAULT_HTTPS_PORT = 443;

export const routerSchema = z.object({
  id: z.string(),
  name: z.string(),
  localHost: z.string(),
  /** The IP address behind `localHost`, for networks that do not resolve the name, such as a VPN. */
  lanAddress: z.string().optional(),
  /** The TLS port of TR-064 in the home network. */
  port: z.number(),
  webPort: z.number(),
  remoteHost: z.string().optional(),
  remotePort: z.number(),
  username: z.string(),
  /** The password's key in the credential store. */
  passwordRef: z.string(),
  /** Stops automatic logins, also in background tasks, because retries lock the account. */
  isPasswordRejected: z.boolean(),
  pins: z.object({
    tr064: certificatePinSchema,
    web: certificatePinSchema.optional(),
    remote: certificatePinSchema.optional(),
  }),
  homeSsid: z.string().optional(),
  /** The unique device name from the description. It outlives certificates and addresses. */
  udn: z.string(),
  model: z.string(),
  firmware: z.string(),
  /** Control URLs by service, such as `Hosts:1`. Stored so that a connection needs no description. */
  controlUrls: z.record(z.string(), z.string()),
  /** Unix time in milliseconds at which `model`, `firmware` and `controlUrls` were read. */
  describedAt: z.number(),
  isDefault: z.boolean(),
  /** Unix time in milliseconds of the last reply. */
  lastSeen: z.number(),
  /** Unix time in milliseconds until which a requested restart keeps the router offline. */
  restartEndsAt: z.number().optional(),
});

export type Router = z.infer<typeof routerSchema>;
export type EndpointKind = keyof Router['pins'];
export type RouterDescription = Pick<Router, 'udn' | 'model' | 'firmware' | 'controlUrls'>;

export interface Credentials {
  username: string;
  password: string;
}

export const ROUTERS_DIRECTORY = 'routers';

/** The prefix of a router's record keys, keychain keys, file paths and notification ids. */
export function getRouterPrefix(routerId: string): string {
  return `${ROUTERS_DIRECTORY}/${routerId}/`;
}

/** Returns undefined for a key that does not start with a router's prefix. */
export function parseRouterId(key: string): string | undefined {
  const [directory, routerId] = key.split('/');
  return directory === ROUTERS_DIRECTORY ? routerId : undefined;
}
