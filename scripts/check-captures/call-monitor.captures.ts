import assert from 'node:assert/strict';
import { createMonitorParser } from '../../src/data/router/telephony/call-monitor.api';
import type { CaptureCheck } from './capture-check';

export const CAPTURE_CHECKS: CaptureCheck[] = [
  {
    pathPattern: /call_monitor_lines/,
    checkCapture(text) {
      const events = createMonitorParser()(Buffer.from(`${text}\n`));
      assert.equal(events.length, text.trim().split('\n').length);
      events.forEach(event => 'number' in event && assert.match(event.number, /^\d+$/));
    },
  },
];
