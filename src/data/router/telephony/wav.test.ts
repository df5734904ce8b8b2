import fc from 'fast-check';
import { createSampleWav } from '../../../../dev/fake-router/voicemail/sample-audio';
import { isCompleteWav } from './wav';

const WAV = createSampleWav(0.1, 0);

test('accepts a complete file', () => {
  expect(isCompleteWav(WAV)).toBe(true);
});

test('accepts a streamed file that declares the largest size', () => {
  const streamedWav = Buffer.from(WAV);
  streamedWav.writeUInt32LE(0x7fffffff, 4);

  expect(isCompleteWav(streamedWav)).toBe(true);
});

test('rejects a file that lacks more than its last 8 bytes', () => {
  fc.assert(
    fc.property(fc.nat(WAV.length - 9), byteCount => {
      expect(isCompleteWav(WAV.subarray(0, byteCount))).toBe(false);
    }),
  );
});

test('rejects other content', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 44 }), content => {
      expect(isCompleteWav(content)).toBe(false);
    }),
  );
});
