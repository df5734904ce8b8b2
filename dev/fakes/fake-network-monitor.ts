import type { StoreApi } from 'zustand/vanilla';
import type { NetworkMonitor } from '../../src/domain/platform/network';
import { SAMPLE_PHONE_ADDRESS, SAMPLE_SSID } from '../sample-login';

/** With `vpn`, the phone is in a foreign WiFi and reaches the home network. */
export type NetworkLocation = 'home' | 'away' | 'vpn';

export function createFakeNetworkMonitor(location: StoreApi<NetworkLocation>): NetworkMonitor {
  const isHome = () => location.getState() === 'home';
  return {
    getSsid: () => Promise.resolve(isHome() ? SAMPLE_SSID : 'Café Mitte'),
    getWifiAddress: () => Promise.resolve(isHome() ? SAMPLE_PHONE_ADDRESS : '192.0.2.20'),
    subscribe: onChange => location.subscribe(onChange),
  };
}
