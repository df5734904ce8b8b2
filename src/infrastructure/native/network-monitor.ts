import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';
import WifiManager from 'react-native-wifi-reborn';
import type { NetworkMonitor } from '../../domain/platform/network';

function getWifiAddress(state: NetInfoState): string | undefined {
  return state.type === NetInfoStateType.wifi ? (state.details.ipAddress ?? undefined) : undefined;
}

export const nativeNetworkMonitor: NetworkMonitor = {
  // The library rejects when the phone is not connected to a WiFi.
  getSsid: () => WifiManager.getCurrentWifiSSID().catch(() => undefined),

  getWifiAddress: async () => getWifiAddress(await NetInfo.fetch()),

  subscribe(onChange) {
    // NetInfo also reports the initial state and changes of signal strength.
    let previousNetwork: string | undefined;
    return NetInfo.addEventListener(state => {
      const network = `${state.type} ${getWifiAddress(state)}`;
      if (previousNetwork !== undefined && network !== previousNetwork) {
        onChange();
      }
      previousNetwork = network;
    });
  },
};
