import type { RouterCore } from '../core/router-core';
import { SoapFault } from '../core/soap';

const PRE_SHARED_KEY = '5A'.repeat(32);

/** One instance of the `WLANConfiguration` service. */
export interface FakeAccessPoint {
  type: 'normal' | 'guest';
  frequency: '2400' | '5000' | '6000' | 'unknown';
  channel: number;
  isEnabled: boolean;
  ssid: string;
  passphrase: string;
  beaconType: string;
  isHidden: boolean;
}

export function parseBoolean(text: string): boolean {
  if (text !== '0' && text !== '1') {
    throw new SoapFault(600);
  }
  return text === '1';
}

function assertMatch(text: string, pattern: RegExp): void {
  if (!pattern.test(text)) {
    throw new SoapFault(402);
  }
}

export function installAccessPoint(
  core: RouterCore,
  instance: number,
  accessPoint: FakeAccessPoint,
  isUsedByPhone: () => boolean,
): void {
  const { tr064, profile } = core;
  const service = `WLANConfiguration:${instance}` as const;
  tr064.addAction(service, 'GetInfo', {
    right: 'any',
    handleAction: () => ({
      NewEnable: accessPoint.isEnabled,
      NewStatus: accessPoint.isEnabled ? 'Up' : 'Disabled',
      NewChannel: accessPoint.channel,
      NewSSID: accessPoint.ssid,
      NewBeaconType: accessPoint.beaconType,
      NewMinCharsPSK: 64,
      NewMaxCharsPSK: 64,
      'NewX_AVM-DE_FrequencyBand': profile.osVersion >= 7.5 ? accessPoint.frequency : undefined,
    }),
  });
  tr064.addAction(service, 'X_AVM-DE_GetWLANExtInfo', {
    right: 'any',
    handleAction: () => ({
      'NewX_AVM-DE_APEnabled': accessPoint.isEnabled,
      'NewX_AVM-DE_APType': accessPoint.type,
    }),
  });
  tr064.addAction(service, 'SetEnable', {
    right: 'BoxAdmin',
    inputs: ['NewEnable'],
    isWrite: true,
    handleAction({ NewEnable }, { request }) {
      const isEnabled = parseBoolean(NewEnable);
      if (!isEnabled && request.listener !== 'remote' && isUsedByPhone()) {
        // The phone's link ends before the reply is sent.
        core.dropConnections();
      }
      accessPoint.isEnabled = isEnabled;
    },
  });
  tr064.addAction(service, 'SetSSID', {
    right: 'BoxAdmin',
    inputs: ['NewSSID'],
    isWrite: true,
    handleAction({ NewSSID }) {
      assertMatch(NewSSID, /^[\x20-\x7e]{1,32}$/);
      accessPoint.ssid = NewSSID;
    },
  });
  tr064.addAction(service, 'GetSecurityKeys', {
    right: 'BoxAdmin',
    handleAction: () => ({
      NewWEPKey0: '',
      NewWEPKey1: '',
      NewWEPKey2: '',
      NewWEPKey3: '',
      NewPreSharedKey: PRE_SHARED_KEY,
      NewKeyPassphrase: accessPoint.passphrase,
    }),
  });
  tr064.addAction(service, 'SetSecurityKeys', {
    right: 'BoxAdmin',
    inputs: [
      'NewWEPKey0',
      'NewWEPKey1',
      'NewWEPKey2',
      'NewWEPKey3',
      'NewPreSharedKey',
      'NewKeyPassphrase',
    ],
    isWrite: true,
    handleAction({ NewKeyPassphrase }) {
      assertMatch(NewKeyPassphrase, /^[\x20-\x7e]{8,63}$/);
      accessPoint.passphrase = NewKeyPassphrase;
    },
  });
  tr064.addAction(service, 'GetBeaconAdvertisement', {
    right: 'BoxAdmin',
    handleAction: () => ({ NewBeaconAdvertisementEnabled: !accessPoint.isHidden }),
  });
}
