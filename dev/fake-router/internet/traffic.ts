import { createJsonReply, createStatusReply } from '../core/http';
import type { RouterCore } from '../core/router-core';
import { SoapFault } from '../core/soap';
import type { FakeHosts } from '../hosts';
import type { FakeHost } from '../hosts/sample-hosts';

const SAMPLE_COUNT = 20;
const SAMPLE_INTERVAL_MS = 5000;

type Direction = 'downloadRate' | 'uploadRate';

function formatMacDigits({ mac }: FakeHost): string {
  return mac.replaceAll(':', '').toLowerCase();
}

/** The online monitor: totals on every profile, and rates per device on FRITZ!OS 8. */
export class FakeTraffic {
  /** Scales a host's average rate. `sampleAge` is 0 for the newest sample. Tests replace it. */
  getLoadFactor = (sampleAge: number, averageRate: number): number => {
    const sampleNumber = Math.floor(Date.now() / SAMPLE_INTERVAL_MS) - sampleAge;
    return (
      1 + 0.45 * Math.sin(sampleNumber / 1.4) + 0.4 * Math.sin(sampleNumber / 0.8 + averageRate)
    );
  };

  constructor(
    private readonly core: RouterCore,
    private readonly hosts: FakeHosts,
    private readonly isOnline: () => boolean,
  ) {
    const { osVersion } = core.profile;
    this.installTotals();
    if (osVersion >= 8.4) {
      this.installOnlineRoutes();
    } else if (osVersion >= 8) {
      this.installDatasetRoutes();
    } else {
      this.installWebTotals();
    }
  }

  /** Returns the sum over `hosts` in bytes/s, newest first. */
  private listSamples(direction: Direction, hosts = this.hosts.entries): number[] {
    const rates = hosts
      .filter(host => host.isActive && this.isOnline())
      .map(host => host[direction]);
    return Array.from({ length: SAMPLE_COUNT }, (_, sampleAge) =>
      Math.round(rates.reduce((sum, rate) => sum + rate * this.getLoadFactor(sampleAge, rate), 0)),
    );
  }

  private listMonitoredHosts(): FakeHost[] {
    return this.hosts.entries.filter(host => host.isMonitored && host.mac);
  }

  private addMonitorRoute(route: string, createBody: () => unknown, status = 200): void {
    this.core.web.addRoute(`/api/v0/monitor/${route}`, {
      right: 'BoxAdmin',
      handleRequest: () => createJsonReply(createBody(), status),
    });
  }

  private installTotals(): void {
    // The 5690 Pro has an idle DSL group before its fibre group.
    const groupCount = this.core.profile.model.includes('5690') ? 2 : 1;
    this.core.tr064.addAction('WANCommonInterfaceConfig:1', 'X_AVM-DE_GetOnlineMonitor', {
      right: 'BoxAdmin',
      inputs: ['NewSyncGroupIndex'],
      handleAction: ({ NewSyncGroupIndex }) => {
        const groupIndex = Number(NewSyncGroupIndex);
        if (groupIndex >= groupCount) {
          throw new SoapFault(713);
        }
        const hosts = groupIndex === groupCount - 1 ? this.hosts.entries : [];
        return {
          NewTotalNumberSyncGroups: groupCount,
          Newds_current_bps: this.listSamples('downloadRate', hosts).join(),
          Newmc_current_bps: this.listSamples('downloadRate', []).join(),
          Newus_current_bps: this.listSamples('uploadRate', hosts).join(),
        };
      },
    });
  }

  private installWebTotals(): void {
    this.core.web.addRoute('/internet/inetstat_monitor.lua', {
      right: 'BoxAdmin',
      handleRequest: ({ fields }) =>
        fields.get('action') === 'get_graphic'
          ? createJsonReply([
              {
                _node: 'sg0',
                ds_bps_curr: this.listSamples('downloadRate'),
                us_default_bps_curr: this.listSamples('uploadRate'),
                us_realtime_bps_curr: this.listSamples('uploadRate', []),
              },
            ])
          : createStatusReply(400),
    });
  }

  private installOnlineRoutes(): void {
    this.addMonitorRoute('online/subsets', () => [
      { id: 1, sampleInterval: 60_000 },
      { id: 0, sampleInterval: SAMPLE_INTERVAL_MS },
    ]);
    this.addMonitorRoute('online/0', () => ({
      lastSampleTime: Math.floor(Date.now() / 1000),
      categories: [],
      devices: [
        { UID: 'others', downstream: [0], upstream: [0] },
        ...this.listMonitoredHosts().map(host => ({
          UID: `mac${formatMacDigits(host)}`,
          downstream: this.listSamples('downloadRate', [host]).reverse(),
          upstream: this.listSamples('uploadRate', [host]).reverse(),
        })),
      ],
    }));
  }

  private installDatasetRoutes(): void {
    const createSource = (host: FakeHost, prefix: string, direction: Direction) => ({
      dataSourceName: `${prefix}_${formatMacDigits(host)}`,
      timestamp: new Date().toISOString(),
      measurements: this.listSamples(direction, [host]).reverse(),
    });
    this.addMonitorRoute('', () => ({ errors: [{ message: 'bad path' }] }), 400);
    this.addMonitorRoute('datasets', () => [
      {
        UID: 'macaddrs',
        subsets: [
          { UID: 'subset0001', duration: 3600, sampleInterval: 60 },
          { UID: 'subset0000', duration: 100, sampleInterval: 5 },
        ],
      },
    ]);
    this.addMonitorRoute('macaddrs/subset0000', () =>
      this.listMonitoredHosts().flatMap(host => [
        createSource(host, 'rcv', 'downloadRate'),
        createSource(host, 'snd', 'uploadRate'),
      ]),
    );
  }
}
