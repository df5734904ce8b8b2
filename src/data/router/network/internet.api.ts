import { AppError, hasFaultCode } from '../../../domain/errors';
import type { InternetStatus } from '../../../domain/network/internet-status';
import {
  FORCE_TERMINATION,
  GET_COMMON_LINK_PROPERTIES,
  GET_CONNECTION_STATUS,
  GET_DEFAULT_CONNECTION_SERVICE,
  GET_EXTERNAL_ADDRESS,
  REBOOT,
} from '../actions/internet.actions';
import type { RouterClient } from '../client/router-client';

const FAULT_DISCONNECT_IN_PROGRESS = 707;
const FAULT_ALREADY_DISCONNECTED = 711;

const LINE_TYPE_BY_ACCESS_TYPE = new Map<string, InternetStatus['lineType']>([
  ['DSL', 'dsl'],
  ['Ethernet', 'ethernet'],
  ['X_AVM-DE_Fiber', 'fiber'],
  ['X_AVM-DE_Cable', 'cable'],
  ['X_AVM-DE_LTE', 'mobile'],
  ['X_AVM-DE_UMTS', 'mobile'],
]);

/** Every model lists both connection services, so the router is asked which one is active. */
async function fetchConnectionService({ tr064 }: RouterClient): Promise<string> {
  const { NewDefaultConnectionService } = await tr064.callAction(
    GET_DEFAULT_CONNECTION_SERVICE,
    {},
  );
  const service = /WAN(PPP|IP)Connection/.exec(NewDefaultConnectionService)?.[0];
  if (!service) {
    throw new AppError('featureUnavailable', 'NewDefaultConnectionService names no WAN service');
  }
  return service;
}

export async function fetchInternetStatus(client: RouterClient): Promise<InternetStatus> {
  const service = await fetchConnectionService(client);
  const [status, { NewExternalIPAddress: address }, link] = await Promise.all([
    client.tr064.callAction({ ...GET_CONNECTION_STATUS, service }, {}),
    client.tr064.callAction({ ...GET_EXTERNAL_ADDRESS, service }, {}),
    client.tr064.callAction(GET_COMMON_LINK_PROPERTIES, {}),
  ]);
  const isOnline = status.NewConnectionStatus === 'Connected';
  return {
    isOnline,
    connectedAt: Date.now() - (Number(status.NewUptime) || 0) * 1000,
    externalAddress: isOnline && address !== '0.0.0.0' ? address : '',
    lineType: LINE_TYPE_BY_ACCESS_TYPE.get(link.NewWANAccessType),
    maxDownKbps: Number(link.NewLayer1DownstreamMaxBitRate) / 1000 || 0,
    maxUpKbps: Number(link.NewLayer1UpstreamMaxBitRate) / 1000 || 0,
  };
}

/** Ends the internet connection. The router then connects again by itself. */
export async function terminateConnection(client: RouterClient): Promise<void> {
  const service = await fetchConnectionService(client);
  try {
    await client.tr064.callAction({ ...FORCE_TERMINATION, service }, {});
  } catch (error) {
    if (!hasFaultCode(error, FAULT_DISCONNECT_IN_PROGRESS, FAULT_ALREADY_DISCONNECTED)) {
      throw error;
    }
  }
}

export async function rebootRouter({ tr064 }: RouterClient): Promise<void> {
  await tr064.callAction(REBOOT, {});
}
