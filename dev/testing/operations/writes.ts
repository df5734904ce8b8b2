import { FAMILY_WRITES } from './family-writes';
import { NETWORK_WRITES } from './network-writes';
import { PHONE_WRITES } from './phone-writes';
import { WIDGET_WRITES } from './widget-taps';

/** Every write that the app sends to a router. The restart is last, so they can run in sequence. */
export const ROUTER_WRITES = [
  ...PHONE_WRITES,
  ...FAMILY_WRITES,
  ...WIDGET_WRITES,
  ...NETWORK_WRITES,
];
