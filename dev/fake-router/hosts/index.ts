import { createXmlReply } from '../core/http';
import type { RouterCore } from '../core/router-core';
import { SoapFault } from '../core/soap';
import { renderFields } from '../core/xml';
import { createHost, createSampleHosts, type FakeHost, type HostAccess } from './sample-hosts';

const INTERFACE_TYPES = { wifi: '802.11', lan: 'Ethernet', vpn: '' };
const FIRST_GENERATED_HOST_NUMBER = 256;

export class FakeHosts {
  entries = createSampleHosts();
  /** The MAC address of each Wake-on-LAN request. */
  readonly wakeRequests: string[] = [];
  /** Parental control replaces this to override a host's own fields whenever the list is rendered. */
  getAccess: (host: FakeHost) => Partial<HostAccess> = () => ({});

  constructor(private readonly core: RouterCore) {
    const { tr064 } = core;
    tr064.addAction('Hosts:1', 'X_AVM-DE_GetHostListPath', {
      right: 'any',
      handleAction: () => ({
        'NewX_AVM-DE_HostListPath': `/devicehostlist.lua?sid=${tr064.createUrlSid()}`,
      }),
    });
    tr064.addDocument('/devicehostlist.lua', () => {
      const items = this.entries.map((host, index) => this.renderHost(host, index));
      return createXmlReply(
        `<List>\n<!-- devicehosts :${items.length} -->\n${items.join('\n')}\n</List>`,
      );
    });
    tr064.addAction('Hosts:1', 'GetHostNumberOfEntries', {
      right: 'none',
      handleAction: () => ({ NewHostNumberOfEntries: this.entries.length }),
    });
    tr064.addAction('Hosts:1', 'GetGenericHostEntry', {
      right: 'any',
      inputs: ['NewIndex'],
      handleAction: ({ NewIndex }) => {
        const host = this.entries[Number(NewIndex)];
        if (!host) {
          throw new SoapFault(713);
        }
        return {
          NewIPAddress: host.ip,
          NewMACAddress: host.mac,
          NewActive: host.isActive,
          NewHostName: host.name,
          NewInterfaceType: INTERFACE_TYPES[host.link],
        };
      },
    });
    tr064.addAction('Hosts:1', 'X_AVM-DE_WakeOnLANByMACAddress', {
      right: 'none',
      inputs: ['NewMACAddress'],
      handleAction: ({ NewMACAddress }) => this.wakeHost(NewMACAddress),
    });
  }

  getByName(name: string): FakeHost {
    const host = this.entries.find(entry => entry.name === name);
    if (!host) {
      throw new Error(`No host has the name ${name}`);
    }
    return host;
  }

  /** Replaces the list with `count` hosts: the household first, then generated ones. */
  loadSamples(count: number): void {
    const household = createSampleHosts();
    this.entries = Array.from(
      { length: count },
      (_, index) => household[index] ?? createHost(FIRST_GENERATED_HOST_NUMBER + index),
    );
  }

  private wakeHost(mac: string): void {
    if (!/^([\dA-F]{2}:){5}[\dA-F]{2}$/.test(mac)) {
      throw new SoapFault(600);
    }
    this.wakeRequests.push(mac);
    const host = this.entries.find(entry => entry.mac === mac);
    if (host) {
      host.isActive = true;
    }
  }

  private renderHost(host: FakeHost, index: number): string {
    const { osVersion } = this.core.profile;
    const access = { ...host, ...this.getAccess(host) };
    return `<Item>${renderFields({
      Index: index + 1,
      IPAddress: host.ip,
      MACAddress: host.mac,
      Active: host.isActive,
      // Where `FriendlyName` exists, `HostName` is only the DNS label.
      HostName: osVersion >= 7.5 ? host.name.replace(/[^a-z\d]+/gi, '-') : host.name,
      InterfaceType: host.isActive ? INTERFACE_TYPES[host.link] : '',
      'X_AVM-DE_Port': host.isActive ? host.lanPort : 0,
      'X_AVM-DE_Speed': host.isActive ? host.speedMbps : 0,
      'X_AVM-DE_Model': host.model,
      'X_AVM-DE_Guest': host.isGuest,
      'X_AVM-DE_VPN': host.link === 'vpn',
      'X_AVM-DE_WANAccess': access.isBlocked || access.isDeniedByProfile ? 'denied' : 'granted',
      'X_AVM-DE_Disallow': access.isBlocked,
      ...(osVersion >= 7.5 && { 'X_AVM-DE_FriendlyName': host.name }),
      ...(osVersion >= 8.2 && {
        'X_AVM-DE_DeviceClass': host.deviceClass,
        'X_AVM-DE_DeviceClassUser': 'Generic',
        'X_AVM-DE_FilterProfileID': access.profileId,
        'X_AVM-DE_AddTicketAvailable': access.isTicketAvailable,
      }),
    })}</Item>`;
  }
}

export function installHosts(core: RouterCore): FakeHosts {
  return new FakeHosts(core);
}
