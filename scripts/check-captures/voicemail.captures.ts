import assert from 'node:assert/strict';
import { parseMessageList } from '../../src/data/router/telephony/voicemail.api';
import { listUnheard } from '../../src/domain/voicemail/voicemail';
import type { CaptureCheck } from './capture-check';

export const CAPTURE_CHECKS: CaptureCheck[] = [
  {
    pathPattern: /tam_message_list/,
    checkCapture(text) {
      const messages = parseMessageList(text, 0);
      assert.equal(new Set(messages.map(({ id }) => id)).size, text.match(/<Message>/g)?.length);
      assert.equal(listUnheard(messages).length, text.match(/<New>1/g)?.length ?? 0);
      messages.forEach(({ audioPath }) => assert.match(audioPath, /^\/download\.lua\?path=/));
    },
  },
];
