import { AppError, hasErrorCode } from '../../../domain/errors';
import { parseMacAddress } from '../../../domain/network/mac-address';
import type { WifiBand, WifiClient } from '../../../domain/network/wifi-band';
import {
  GET_WLAN_DEVICE_LIST_PATH,
  GET_WLAN_EXT_INFO,
  GET_WLAN_INFO,
  SET_WLAN_ENABLE,
} from '../actions/wifi.actions';
import type { RouterClient } from '../client/router-client';
import { findChildren, getFields, parseXml } from '../client/xml';

const BAND_BY_FREQUENCY: Record<number, WifiBand['band']> = { 2400: '2.4', 5000: '5', 6000: '6' };
const HIGHEST_2_4_GHZ_CHANNEL = 14;

function listInstances({ tr064 }: RouterClient): number[] {
  const instances: number[] = [];
  while (tr064.hasService(GET_WLAN_INFO.service, instances.length + 1)) {
    instances.push(instances.length + 1);
  }
  return instances;
}

async function isGuestInstance({ tr064 }: RouterClient, instance: number): Promise<boolean> {
  try {
    return (
      (await tr064.callAction(GET_WLAN_EXT_INFO, {}, instance))['NewX_AVM-DE_APType'] === 'guest'
    );
  } catch (error) {
    if (hasErrorCode(error, 'featureUnavailable')) {
      return false;
    }
    throw error;
  }
}

/** The guest instance is 2, 3 or 4. A wrong number would overwrite the main network's settings. */
export async function findGuestInstance(client: RouterClient): Promise<number> {
  for (const instance of listInstances(client).reverse()) {
    if (await isGuestInstance(client, instance)) {
      return instance;
    }
  }
  throw new AppError('featureUnavailable', 'No WLAN instance has APType guest');
}

export async function fetchWifiBand(client: RouterClient, instance: number): Promise<WifiBand> {
  const [info, isGuest] = await Promise.all([
    client.tr064.callAction(GET_WLAN_INFO, {}, instance),
    isGuestInstance(client, instance),
  ]);
  const channel = Number(info.NewChannel) || 0;
  // FRITZ!OS 7.29 and earlier do not report the frequency.
  const radioBand =
    BAND_BY_FREQUENCY[Number(info['NewX_AVM-DE_FrequencyBand'])] ??
    (instance === 1 && channel <= HIGHEST_2_4_GHZ_CHANNEL ? '2.4' : '5');
  return {
    routerId: client.routerId,
    instance,
    band: isGuest ? 'guest' : radioBand,
    ssid: info.NewSSID,
    enabled: info.NewEnable === '1',
    channel,
  };
}

/** Returns the radios and the guest network. The list is empty for a router without WiFi. */
export function fetchWifiBands(client: RouterClient): Promise<WifiBand[]> {
  return Promise.all(listInstances(client).map(instance => fetchWifiBand(client, instance)));
}

export async function writeWifiEnabled(
  { tr064 }: RouterClient,
  instance: number,
  isEnabled: boolean,
): Promise<void> {
  await tr064.callAction(SET_WLAN_ENABLE, { NewEnable: isEnabled }, instance);
}

/** Every instance returns the same list, which holds the clients of all radios. */
export async function fetchWifiClients({ tr064 }: RouterClient): Promise<WifiClient[]> {
  const reply = await tr064.callAction(GET_WLAN_DEVICE_LIST_PATH, {});
  const xml = await tr064.fetchDocument(reply['NewX_AVM-DE_WLANDeviceListPath']);
  return findChildren(parseXml(xml, 'List'), 'Item').flatMap(item => {
    const fields = getFields(item);
    const mac = parseMacAddress(fields.AssociatedDeviceMACAddress ?? '');
    const channel = Number(fields.AssociatedDeviceChannel);
    const signalPercent = Number(fields['X_AVM-DE_SignalStrength']) || undefined;
    return mac && channel ? { mac, channel, signalPercent } : [];
  });
}
