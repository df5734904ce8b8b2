import { z } from 'zod';

const LINK_PATTERN = /^boxline:\/\/routers\/([^/]+)\/([^/]+)(?:\/([^/]+))?\/?$/i;

const routerLinkSchema = z.object({ routerId: z.string() });

/** `itemId` is the caller's number, the fax's id, the device's AIN or the voicemail's id. */
const appLinkSchema = z.discriminatedUnion('target', [
  routerLinkSchema.extend({
    target: z.enum([
      'calls',
      'missed-calls',
      'live-calls',
      'diversions',
      'guest-access',
      'smart-home',
    ]),
  }),
  routerLinkSchema.extend({
    target: z.enum(['caller', 'fax', 'smart-device']),
    itemId: z.string(),
  }),
  routerLinkSchema.extend({ target: z.literal('voicemail'), itemId: z.string().optional() }),
]);

/** A screen of one router. Any app can open a link, so a link only navigates. */
export type AppLink = z.infer<typeof appLinkSchema>;

/** Returns `boxline://routers/<routerId>/<target>[/<itemId>]`. */
export function formatAppLink(link: AppLink): string {
  const itemSegments = 'itemId' in link && link.itemId ? [link.itemId] : [];
  const path = [link.routerId, link.target, ...itemSegments].map(encodeURIComponent).join('/');
  return `boxline://routers/${path}`;
}

/** Returns undefined for a URL that `formatAppLink` cannot have produced. */
export function parseAppLink(url: string): AppLink | undefined {
  const segments = LINK_PATTERN.exec(url)?.slice(1).filter(Boolean) ?? [];
  try {
    const [routerId, target, itemId] = segments.map(decodeURIComponent);
    return appLinkSchema.parse({ routerId, target, itemId });
  } catch {
    return undefined;
  }
}
