import type { DialHelper, HomePhone } from '../../../domain/dialing/dial-helper';
import { hasFaultCode } from '../../../domain/errors';
import {
  DIAL_HANGUP,
  DIAL_NUMBER,
  GET_DIAL_CONFIG,
  GET_PHONE_PORT,
  SET_DIAL_CONFIG,
} from '../actions/dialing.actions';
import type { RouterClient } from '../client/router-client';

// More than the analogue, ISDN and DECT ports of any model together.
const MAX_PORT_COUNT = 32;

const KIND_BY_PORT_TYPE: Record<string, HomePhone['kind']> = {
  DECT: 'cordless',
  FON: 'corded',
  ISDN: 'isdn',
};

/** Reads a port name such as `FON1: Telefon` or `DECT: Mobilteil 1`. */
function parseHomePhone(portName: string): HomePhone {
  const [, portType = '', name = portName] = /^([A-Z]+)\d*: *(\S.*)$/.exec(portName) ?? [];
  return { id: portName, name, kind: KIND_BY_PORT_TYPE[portType] ?? 'other' };
}

/** Returns an empty string past the last port. */
async function fetchPortName({ tr064 }: RouterClient, portNumber: number): Promise<string> {
  try {
    return (await tr064.callAction(GET_PHONE_PORT, { NewIndex: portNumber }))[
      'NewX_AVM-DE_PhoneName'
    ];
  } catch (error) {
    if (hasFaultCode(error, 402, 713)) {
      return '';
    }
    throw error;
  }
}

/** No action lists or counts the ports. They are numbered from 1. */
async function fetchHomePhones(client: RouterClient): Promise<HomePhone[]> {
  const phones: HomePhone[] = [];
  while (phones.length < MAX_PORT_COUNT) {
    const portName = await fetchPortName(client, phones.length + 1);
    if (!portName) {
      break;
    }
    phones.push(parseHomePhone(portName));
  }
  return phones;
}

async function fetchSelectedPhoneId({ tr064 }: RouterClient): Promise<string | undefined> {
  const portName = (await tr064.callAction(GET_DIAL_CONFIG, {}))['NewX_AVM-DE_PhoneName'];
  return portName === 'unconfigured' ? undefined : portName;
}

export async function fetchDialHelper(client: RouterClient): Promise<DialHelper> {
  return {
    selectedPhoneId: await fetchSelectedPhoneId(client),
    phones: await fetchHomePhones(client),
  };
}

/** Writes only a change, because the router demands the second factor for every write of this setting. */
export async function selectHomePhone(client: RouterClient, phoneId: string): Promise<void> {
  if ((await fetchSelectedPhoneId(client)) !== phoneId) {
    await client.tr064.callAction(SET_DIAL_CONFIG, { 'NewX_AVM-DE_PhoneName': phoneId });
  }
}

export async function dialNumber({ tr064 }: RouterClient, number: string): Promise<void> {
  await tr064.callAction(DIAL_NUMBER, { 'NewX_AVM-DE_PhoneNumber': number });
}

/** Does not end a call that is already connected. */
export async function stopDialing({ tr064 }: RouterClient): Promise<void> {
  await tr064.callAction(DIAL_HANGUP, {});
}
