import { ignoreRefusal } from '../../../domain/errors';
import type { GuestAccess } from '../../../domain/network/guest-access';
import {
  GET_BEACON_ADVERTISEMENT,
  GET_SECURITY_KEYS,
  GET_WLAN_INFO,
  SET_SECURITY_KEYS,
  SET_SSID,
} from '../actions/wifi.actions';
import type { RouterClient } from '../client/router-client';

// In this module, `instance` is always a result of `findGuestInstance`.

function parseSecurity(beaconType: string): GuestAccess['security'] {
  if (['None', 'OWE', 'OWETrans'].includes(beaconType)) {
    return 'open';
  }
  return beaconType === 'Basic' ? 'wep' : 'wpa';
}

export async function fetchGuestAccess(
  { tr064 }: RouterClient,
  instance: number,
): Promise<GuestAccess> {
  const [info, keys, beacon] = await Promise.all([
    tr064.callAction(GET_WLAN_INFO, {}, instance),
    tr064.callAction(GET_SECURITY_KEYS, {}, instance),
    ignoreRefusal(tr064.callAction(GET_BEACON_ADVERTISEMENT, {}, instance)),
  ]);
  return {
    ssid: info.NewSSID,
    password: keys.NewKeyPassphrase,
    security: parseSecurity(info.NewBeaconType),
    isHidden: beacon?.NewBeaconAdvertisementEnabled === '0',
  };
}

export async function writeGuestSsid(
  { tr064 }: RouterClient,
  instance: number,
  ssid: string,
): Promise<void> {
  await tr064.callAction(SET_SSID, { NewSSID: ssid }, instance);
}

/** `SetSecurityKeys` requires all six keys, so the other five are sent back unchanged. */
export async function writeGuestPassword(
  { tr064 }: RouterClient,
  instance: number,
  password: string,
): Promise<void> {
  const keys = await tr064.callAction(GET_SECURITY_KEYS, {}, instance);
  await tr064.callAction(SET_SECURITY_KEYS, { ...keys, NewKeyPassphrase: password }, instance);
}
