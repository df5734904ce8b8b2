import type { RouterCore } from '../core/router-core';
import { SoapFault } from '../core/soap';
import type { FakeHosts } from '../hosts';
import { FakeTraffic } from './traffic';

const SAMPLE_UPTIME_MS = 12.2 * 24 * 3600_000;

interface FakeLine {
  accessType: string;
  service: 'WANPPPConnection' | 'WANIPConnection';
  downBitRate: number;
  upBitRate: number;
}

const DSL_LINE: FakeLine = {
  accessType: 'DSL',
  service: 'WANPPPConnection',
  downBitRate: 250_000_000,
  upBitRate: 40_000_000,
};

const FIBER_LINE: FakeLine = {
  accessType: 'X_AVM-DE_Fiber',
  service: 'WANIPConnection',
  downBitRate: 1_000_000_000,
  upBitRate: 500_000_000,
};

class FakeInternet {
  readonly traffic: FakeTraffic;
  externalAddress = '203.0.113.24';
  /** The address that the provider assigns at the next reconnect. */
  nextAddress = '203.0.113.87';
  reconnectDurationMs = 2000;
  /** Unix time in milliseconds. The line is down while this is in the future. */
  connectedAt: number;
  private readonly line: FakeLine;

  constructor(
    private readonly core: RouterCore,
    hosts: FakeHosts,
  ) {
    const { tr064, profile, options, triggers } = core;
    this.line = profile.model.includes('5690') ? FIBER_LINE : DSL_LINE;
    this.connectedAt = options.sampleTime.getTime() - SAMPLE_UPTIME_MS;
    this.traffic = new FakeTraffic(core, hosts, () => this.isOnline);
    tr064.addAction('Layer3Forwarding:1', 'GetDefaultConnectionService', {
      right: 'BoxAdmin',
      handleAction: () => ({ NewDefaultConnectionService: `1.${this.line.service}.1` }),
    });
    tr064.addAction('WANCommonInterfaceConfig:1', 'GetCommonLinkProperties', {
      right: 'any',
      handleAction: () => ({
        NewWANAccessType: this.line.accessType,
        NewLayer1UpstreamMaxBitRate: this.line.upBitRate,
        NewLayer1DownstreamMaxBitRate: this.line.downBitRate,
        NewPhysicalLinkStatus: 'Up',
      }),
    });
    tr064.addAction('DeviceConfig:1', 'Reboot', {
      right: 'BoxAdmin',
      isWrite: true,
      // Deferred, so that the reply is sent first.
      handleAction: () => void setImmediate(() => core.restart()),
    });
    this.installConnectionService('WANPPPConnection');
    this.installConnectionService('WANIPConnection');
    triggers.set('Cut or restore the internet line', () => {
      this.connectedAt = this.isOnline ? Infinity : Date.now();
    });
  }

  private get isOnline(): boolean {
    return Date.now() >= this.connectedAt;
  }

  /** Both services exist on every model, and the one that the line does not use is never connected. */
  private installConnectionService(service: FakeLine['service']): void {
    const { tr064 } = this.core;
    const isConnected = () => service === this.line.service && this.isOnline;
    tr064.addAction(`${service}:1`, 'GetStatusInfo', {
      right: 'BoxAdmin',
      handleAction: () => ({
        NewConnectionStatus: isConnected() ? 'Connected' : 'Connecting',
        NewLastConnectionError: 'ERROR_NONE',
        NewUptime: isConnected() ? Math.floor((Date.now() - this.connectedAt) / 1000) : 0,
      }),
    });
    tr064.addAction(`${service}:1`, 'GetExternalIPAddress', {
      right: 'BoxAdmin',
      handleAction: () => ({
        NewExternalIPAddress: isConnected() ? this.externalAddress : '0.0.0.0',
      }),
    });
    tr064.addAction(`${service}:1`, 'ForceTermination', {
      right: 'BoxAdmin',
      isWrite: true,
      handleAction: (_args, { request }) => {
        if (!isConnected()) {
          throw new SoapFault(711);
        }
        this.connectedAt = Date.now() + this.reconnectDurationMs;
        [this.externalAddress, this.nextAddress] = [this.nextAddress, this.externalAddress];
        if (request.listener === 'remote') {
          this.core.dropConnections();
        }
        // A real router reports success with this fault.
        throw new SoapFault(707);
      },
    });
  }
}

export function installInternet(core: RouterCore, hosts: FakeHosts) {
  return new FakeInternet(core, hosts);
}
