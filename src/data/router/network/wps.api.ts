import { hasFaultCode } from '../../../domain/errors';
import type { WpsStatus } from '../../../domain/network/wps';
import {
  GET_WPS_INFO,
  SET_WPS_CONFIG,
  SET_WPS_CONFIG_WITH_PIN,
  SET_WPS_ENABLE,
} from '../actions/wifi.actions';
import type { RouterClient } from '../client/router-client';

const STATUS_BY_ROUTER_STATUS = new Map<string, WpsStatus>([
  ['active', 'active'],
  ['success', 'success'],
  ['off', 'disabled'],
  ['err_timeout', 'timeout'],
  ['err_abort', 'aborted'],
]);

export async function fetchWpsStatus({ tr064 }: RouterClient): Promise<WpsStatus> {
  const { 'NewX_AVM-DE_WPSStatus': status } = await tr064.callAction(GET_WPS_INFO, {});
  return STATUS_BY_ROUTER_STATUS.get(status) ?? (status.startsWith('err_') ? 'failed' : 'ended');
}

/** Starts or stops push-button pairing for the main network. */
export async function writeWpsActive({ tr064 }: RouterClient, isActive: boolean): Promise<void> {
  const args = { 'NewX_AVM-DE_WPSMode': isActive ? 'pbc' : 'stop' };
  try {
    await tr064.callAction(SET_WPS_CONFIG, args);
  } catch (error) {
    // Fault 402 rejects the argument list, so the first request had no effect.
    if (!hasFaultCode(error, 402)) {
      throw error;
    }
    await tr064.callAction(SET_WPS_CONFIG_WITH_PIN, { ...args, 'NewX_AVM-DE_WPSClientPIN': '' });
  }
}

/** Turns on the router's persistent WPS setting. */
export async function enableWps({ tr064 }: RouterClient): Promise<void> {
  try {
    await tr064.callAction(SET_WPS_ENABLE, { 'NewX_AVM-DE_WPSEnable': true });
  } catch (error) {
    // FRITZ!OS 7.12 lacks the action. The status after the start then shows whether WPS works.
    if (!hasFaultCode(error, 401)) {
      throw error;
    }
  }
}
