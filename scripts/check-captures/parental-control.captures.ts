import assert from 'node:assert/strict';
import { parseDevicePage } from '../../src/data/router/parental-control/device-table.api';
import { parseProfileTable } from '../../src/data/router/parental-control/profile-list.api';
import { parseTicketPool } from '../../src/data/router/parental-control/tickets.api';
import type { CaptureCheck } from './capture-check';

export const CAPTURE_CHECKS: CaptureCheck[] = [
  {
    pathPattern: /profile-table/,
    checkCapture(text) {
      const profiles = parseProfileTable(text, 'router');
      assert.equal(profiles.length, text.match(/name="edit"/g)?.length);
      assert.ok(profiles.every(({ id, name }) => /^filtprof\d+$/.test(id) && name));
    },
  },
  {
    pathPattern: /ticket-list/,
    checkCapture: text => assert.equal(parseTicketPool(text).length, text.match(/"id"/g)?.length),
  },
  {
    pathPattern: /edit-device-read/,
    checkCapture: text => assert.match(parseDevicePage(text)?.profileId ?? '', /^filtprof\d+$/),
  },
];
