import { SAMPLE_PHONE_ADDRESS, SAMPLE_SSID } from '../../sample-login';
import { createXmlReply } from '../core/http';
import type { RouterCore } from '../core/router-core';
import { renderFields } from '../core/xml';
import type { FakeHosts } from '../hosts';
import type { FakeHost } from '../hosts/sample-hosts';
import { installAccessPoint, type FakeAccessPoint } from './access-point';
import { FakeWps } from './wps';

const FREQUENCIES = ['2400', '5000', '6000'] as const;
const CHANNELS = [6, 36, 101];
const MAX_2_4_GHZ_SPEED_MBPS = 300;

function createRadio(frequency: FakeAccessPoint['frequency'], index: number): FakeAccessPoint {
  return {
    type: 'normal',
    frequency,
    channel: CHANNELS[index] ?? 0,
    isEnabled: true,
    ssid: SAMPLE_SSID,
    passphrase: '48213377120954668012',
    beaconType: '11iandWPA3',
    isHidden: false,
  };
}

class FakeWifi {
  radios: FakeAccessPoint[] = [];
  readonly guest: FakeAccessPoint = {
    ...createRadio('unknown', 0),
    type: 'guest',
    isEnabled: false,
    ssid: `${SAMPLE_SSID} Guests`,
    passphrase: 'apple-pie-at-four',
    beaconType: '11i',
  };
  readonly wps: FakeWps;

  constructor(
    private readonly core: RouterCore,
    private readonly hosts: FakeHosts,
  ) {
    const { tr064, profile } = core;
    this.wps = new FakeWps(core);
    this.installRadios(FREQUENCIES.slice(0, profile.radioCount));
    tr064.addAction('WLANConfiguration:1', 'X_AVM-DE_GetWLANDeviceListPath', {
      right: 'any',
      handleAction: () => ({
        'NewX_AVM-DE_WLANDeviceListPath': `/wlandevicelist.lua?sid=${tr064.createUrlSid()}`,
      }),
    });
    tr064.addDocument('/wlandevicelist.lua', () => createXmlReply(this.renderClientList()));
  }

  /** Gives the router these radios. The guest network is the instance after them. */
  installRadios(frequencies: readonly FakeAccessPoint['frequency'][]): void {
    for (let instance = 1; instance <= this.radios.length + 1; instance++) {
      this.core.tr064.serviceIds.delete(`WLANConfiguration:${instance}`);
    }
    this.radios = frequencies.map(createRadio);
    [...this.radios, this.guest].forEach((accessPoint, index) =>
      installAccessPoint(this.core, index + 1, accessPoint, () => this.isUsedByPhone(accessPoint)),
    );
  }

  /** A fast host prefers 5 GHz and falls back to any other radio. A slow one has only 2.4 GHz. */
  private findRadio({ isActive, link, speedMbps }: FakeHost): FakeAccessPoint | undefined {
    const radios = isActive && link === 'wifi' ? this.radios.filter(radio => radio.isEnabled) : [];
    return speedMbps > MAX_2_4_GHZ_SPEED_MBPS
      ? (radios.find(radio => radio.frequency === '5000') ?? radios[0])
      : radios.find(radio => radio.frequency === '2400');
  }

  private isUsedByPhone(accessPoint: FakeAccessPoint): boolean {
    return (
      this.core.network.location.getState() === 'home' &&
      this.hosts.entries.some(
        host => host.ip === SAMPLE_PHONE_ADDRESS && this.findRadio(host) === accessPoint,
      )
    );
  }

  /** A known client that is not associated is listed with channel 0. */
  private renderClientList(): string {
    const items = this.hosts.entries
      .filter(host => host.link === 'wifi')
      .map(
        (host, index) =>
          `<Item>${renderFields({
            AssociatedDeviceIndex: index + 1,
            AssociatedDeviceMACAddress: host.mac,
            AssociatedDeviceIPAddress: host.ip,
            'X_AVM-DE_SignalStrength': Math.min(40 + Math.round(host.speedMbps / 20), 100),
            AssociatedDeviceChannel: this.findRadio(host)?.channel ?? 0,
            AssociatedDeviceGuest: host.isGuest,
          })}</Item>`,
      );
    return `<List>${renderFields({ TotalAssociations: items.length })}${items.join('\n')}</List>`;
  }
}

export function installWifi(core: RouterCore, hosts: FakeHosts) {
  return new FakeWifi(core, hosts);
}
