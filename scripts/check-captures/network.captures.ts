import assert from 'node:assert/strict';
import { parseHostList } from '../../src/data/router/network/hosts.api';
import { parseSampleList, parseWebMonitor } from '../../src/data/router/network/total-traffic.api';
import { netDeviceSchema } from '../../src/domain/network/net-device';
import type { CaptureCheck } from './capture-check';

export const CAPTURE_CHECKS: CaptureCheck[] = [
  {
    pathPattern: /host-list-/,
    checkCapture(text) {
      const hosts = netDeviceSchema.array().parse(parseHostList(text, 'router'));
      assert.equal(new Set(hosts.map(host => host.id)).size, text.match(/<Item>/g)?.length);
      assert.ok(hosts.every(host => host.name !== ''));
      assert.ok(
        hosts.some(host => host.active && host.mac && host.ip && host.connection === 'wifi'),
      );
    },
  },
  {
    pathPattern: /inetstat-monitor/,
    checkCapture(text) {
      const { downKbps, upKbps } = parseWebMonitor(text);
      assert.deepEqual([downKbps.length, upKbps.length], [20, 20]);
      assert.ok(Math.max(...downKbps) > 0 && Math.max(...upKbps) > 0);
    },
  },
  {
    pathPattern: /online-monitor-decoded/,
    checkCapture(text) {
      // The capture holds the decoded arguments, so the comma-separated list is restored first.
      const { Newds_current_bps: samples } = JSON.parse(text) as { Newds_current_bps: [number] };
      const downKbps = parseSampleList(samples.join());
      assert.equal(downKbps.length, 20);
      assert.equal(downKbps.at(-1), Math.round(samples[0] / 125));
    },
  },
];
