import { z } from 'zod';

export const deviceClassSchema = z.enum([
  'phone',
  'tablet',
  'laptop',
  'computer',
  'tv',
  'console',
  'speaker',
  'watch',
  'printer',
  'camera',
  'server',
  'router',
  'smartHome',
  'appliance',
  'car',
  'generic',
]);

export type DeviceClass = z.infer<typeof deviceClassSchema>;

// The first match counts, so `Galaxy-Tab` is a tablet and `Pixel-Watch` a watch.
const NAME_PATTERNS: [DeviceClass, RegExp][] = [
  ['router', /fritz|repeater|powerline|router|access point|unifi/],
  ['watch', /watch|fitbit|garmin/],
  ['tablet', /tablet|ipad|\btab\b|kindle|tolino/],
  ['console', /[ck]onsole|playstation|\bps[345]\b|xbox|nintendo|steam ?deck/],
  ['tv', /tv\b|fernseher|chromecast|bravia|roku/],
  ['speaker', /speaker|lautsprecher|sonos|\becho\b|homepod|soundbar|radio/],
  ['phone', /phone|handy|android|galaxy|pixel|redmi|oneplus/],
  ['laptop', /laptop|book\b|macbook|thinkpad|surface/],
  ['printer', /printer|drucker|(laser|office|desk)jet|epson|canon|brother/],
  ['camera', /[ck]amera|cam\b|doorbell|klingel/],
  ['server', /server|\bnas\b|synology|diskstation|qnap|raspberry/],
  ['computer', /\bpc\b|computer|desktop|rechner|imac|mac ?mini/],
  ['smartHome', /\bhue\b|bridge|gateway|shelly|tasmota|\besp|thermostat|home ?assistant/],
  ['appliance', /vacuum|sauger|roborock|roomba|washer|waschmaschine|miele/],
  ['car', /\bcar\b|tesla|wallbox/],
];

// The router names any device without a host name `PC-` and its IP or MAC address.
const PLACEHOLDER_NAME = /^pc(-[\da-f]*){4,}/;

/** Derives a class from the English or German words in a device's name and model. */
export function inferDeviceClass(description: string): DeviceClass {
  const words = description.toLowerCase().replace(PLACEHOLDER_NAME, '').replace(/[-_]/g, ' ');
  return NAME_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? 'generic';
}
