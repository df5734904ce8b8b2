import type { RouterCore } from '../core/router-core';
import { SoapFault } from '../core/soap';
import { HOME_PHONES } from '../sample-household';

const SERVICE = 'X_VoIP:1';
const UNCONFIGURED = 'unconfigured';
const FIRST_DECT_PORT = 10;

function listPortNames(hasIsdnPort: boolean): string[] {
  const phones = HOME_PHONES.map(
    ({ name, port }) => `${port < FIRST_DECT_PORT ? `FON${port + 1}` : 'DECT'}: ${name}`,
  );
  return hasIsdnPort ? [...phones, 'ISDN: ISDN/DECT Rundruf'] : phones;
}

/** The dial helper. Callthrough has no TR-064 actions. */
export function installDialing({ tr064, profile }: RouterCore) {
  const dialing = {
    portNames: listPortNames(!profile.model.includes('5690')),
    selectedPortName: profile.osVersion < 8 ? UNCONFIGURED : 'DECT: Kitchen',
    /** The call that the router is setting up. */
    pendingCall: undefined as { portName: string; number: string } | undefined,
  };

  tr064.addAction(SERVICE, 'X_AVM-DE_GetPhonePort', {
    right: 'Phone',
    inputs: ['NewIndex'],
    handleAction({ NewIndex }) {
      const portName = dialing.portNames[Number(NewIndex) - 1];
      if (!portName) {
        throw new SoapFault(402);
      }
      return { 'NewX_AVM-DE_PhoneName': portName };
    },
  });
  tr064.addAction(SERVICE, 'X_AVM-DE_DialGetConfig', {
    right: 'Phone',
    handleAction: () => ({ 'NewX_AVM-DE_PhoneName': dialing.selectedPortName }),
  });
  tr064.addAction(SERVICE, 'X_AVM-DE_DialSetConfig', {
    right: 'Phone',
    inputs: ['NewX_AVM-DE_PhoneName'],
    needsSecondFactor: true,
    handleAction({ 'NewX_AVM-DE_PhoneName': portName }) {
      if (!dialing.portNames.includes(portName)) {
        throw new SoapFault(600);
      }
      dialing.selectedPortName = portName;
    },
  });
  tr064.addAction(SERVICE, 'X_AVM-DE_DialNumber', {
    right: 'Phone',
    inputs: ['NewX_AVM-DE_PhoneNumber'],
    isWrite: true,
    handleAction({ 'NewX_AVM-DE_PhoneNumber': number }) {
      if (dialing.selectedPortName === UNCONFIGURED) {
        throw new SoapFault(501);
      }
      if (!/^[\d*#]+$/.test(number)) {
        throw new SoapFault(402);
      }
      dialing.pendingCall = { portName: dialing.selectedPortName, number };
    },
  });
  tr064.addAction(SERVICE, 'X_AVM-DE_DialHangup', {
    right: 'Phone',
    isWrite: true,
    handleAction() {
      dialing.pendingCall = undefined;
    },
  });
  return dialing;
}
