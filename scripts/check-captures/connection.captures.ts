import assert from 'node:assert/strict';
import { ResponseReader } from '../../src/data/http/http-response';
import { GET_SECURITY_PORT } from '../../src/data/router/actions/device.actions';
import { parseEnvelope } from '../../src/data/router/client/soap';
import { parseSessionInfo } from '../../src/data/router/client/web-login';
import {
  parseBoxInfoFirmware,
  parseDescription,
} from '../../src/data/router/device/description.api';
import { parseCallList } from '../../src/data/router/telephony/calls.api';
import type { CaptureCheck } from './capture-check';

export const CAPTURE_CHECKS: CaptureCheck[] = [
  {
    pathPattern: /tr64desc_/,
    checkCapture(text) {
      const { model, firmware, controlUrls } = parseDescription(text, 'FRITZ!Box 113.06.30');
      assert.match(`${model} ${firmware}`, /^FRITZ!Box \d{4}.* \d\.\d\d$/);
      assert.equal(controlUrls['Hosts:1'], '/upnp/control/hosts');
    },
  },
  {
    pathPattern: /jason_boxinfo_/,
    checkCapture: text => assert.match(parseBoxInfoFirmware(text), /^\d\.\d\d$/),
  },
  {
    pathPattern: /login_sid_/,
    checkCapture(text) {
      const { sid, challenge } = parseSessionInfo(text);
      assert.equal(sid, undefined);
      assert.match(challenge, /^[\da-f]{8}$/);
    },
  },
  {
    pathPattern: /soap\/fault_/,
    checkCapture: (text, relativePath) =>
      assert.throws(() => parseEnvelope(text, GET_SECURITY_PORT), {
        faultCode: Number(/fault_(\d+)/.exec(relativePath)?.[1]),
      }),
  },
  {
    pathPattern: /get_security_port_response/,
    checkCapture: text =>
      assert.match(
        parseEnvelope(text, { ...GET_SECURITY_PORT, outputs: ['NewSecurityPort'] }).NewSecurityPort,
        /^\d+$/,
      ),
  },
  {
    pathPattern: /soap_response_port_443/,
    checkCapture: text =>
      assert.equal(new ResponseReader(10_000).readChunk(Buffer.from(text))?.keepsAlive, false),
  },
  {
    pathPattern: /call_list\.xml$/,
    checkCapture: text =>
      assert.equal(parseCallList(text, 'router').length, text.match(/<Call>/g)?.length),
  },
];
