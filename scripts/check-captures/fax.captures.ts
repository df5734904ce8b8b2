import assert from 'node:assert/strict';
import { decodeSff } from '../../dev/testing/fax-bitmaps';
import { encodeSffPage } from '../../src/data/fax/sff';
import type { CaptureCheck } from './capture-check';

export const CAPTURE_CHECKS: CaptureCheck[] = [
  {
    // The encoder must produce the same bytes as the router's own page for the same pixels.
    pathPattern: /fax_upload_request_body/,
    checkCapture(text) {
      const sff = Buffer.from(/name="FaxUploadFile"\s+(\S+)/.exec(text)?.[1] ?? '', 'base64');
      const capturedPages = sff.subarray(sff.readUInt16LE(10), -2);
      assert.ok(Buffer.concat(decodeSff(sff).map(encodeSffPage)).equals(capturedPages));
    },
  },
];
