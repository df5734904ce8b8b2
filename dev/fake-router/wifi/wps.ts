import type { RouterCore } from '../core/router-core';
import { SoapFault } from '../core/soap';
import { parseBoolean } from './access-point';

const SERVICE = 'WLANConfiguration:1';
const PAIRING_DURATION_MS = 120_000;

type PairingStatus = 'inactive' | 'active' | 'success' | `err_${string}`;

export class FakeWps {
  /** The persistent setting. */
  isEnabled = true;
  private pairingStatus: PairingStatus = 'inactive';
  private pairingEndsAt = 0;

  constructor({ tr064, profile, triggers }: RouterCore) {
    const hasPinMethod = profile.osVersion < 7.29;
    tr064.addAction(SERVICE, 'X_AVM-DE_GetWPSInfo', {
      right: 'BoxAdmin',
      handleAction: () => ({
        'NewX_AVM-DE_WPSMode': this.status === 'active' ? 'pbc' : 'stop',
        'NewX_AVM-DE_WPSStatus': this.status,
      }),
    });
    tr064.addAction(SERVICE, 'X_AVM-DE_SetWPSConfig', {
      right: 'BoxAdmin',
      inputs: hasPinMethod
        ? ['NewX_AVM-DE_WPSMode', 'NewX_AVM-DE_WPSClientPIN']
        : ['NewX_AVM-DE_WPSMode'],
      isWrite: true,
      handleAction: args => {
        this.setMode(args['NewX_AVM-DE_WPSMode']);
        return { 'NewX_AVM-DE_WPSStatus': this.status };
      },
    });
    if (!hasPinMethod) {
      tr064.addAction(SERVICE, 'X_AVM-DE_SetWPSEnable', {
        right: 'BoxAdmin',
        inputs: ['NewX_AVM-DE_WPSEnable'],
        isWrite: true,
        handleAction: args => {
          this.isEnabled = parseBoolean(args['NewX_AVM-DE_WPSEnable']);
        },
      });
    }
    triggers.set('Pair a device by WPS', () => this.finishPairing('success'));
  }

  get status(): PairingStatus | 'off' {
    if (!this.isEnabled) {
      return 'off';
    }
    const isTimedOut = this.pairingStatus === 'active' && Date.now() >= this.pairingEndsAt;
    return isTimedOut ? 'err_timeout' : this.pairingStatus;
  }

  /** Has no effect unless pairing is active. */
  finishPairing(status: PairingStatus): void {
    if (this.status === 'active') {
      this.pairingStatus = status;
    }
  }

  private setMode(mode: string): void {
    if (mode !== 'pbc' && mode !== 'stop') {
      throw new SoapFault(600);
    }
    this.pairingStatus = mode === 'pbc' && this.isEnabled ? 'active' : 'inactive';
    this.pairingEndsAt = Date.now() + PAIRING_DURATION_MS;
  }
}
