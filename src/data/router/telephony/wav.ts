import { Buffer } from 'buffer';
import { MAX_FILE_BYTES } from '../../http/pinned-http-client';

const HEADER_BYTES = 44;

export function isCompleteWav(content: Uint8Array): boolean {
  const header = Buffer.from(content.subarray(0, HEADER_BYTES));
  if (
    header.length < HEADER_BYTES ||
    header.toString('latin1', 0, 4) !== 'RIFF' ||
    header.toString('latin1', 8, 12) !== 'WAVE'
  ) {
    return false;
  }
  // An encoder that streams cannot know the size, and declares the largest possible one.
  const declaredSize = header.readUInt32LE(4);
  return declaredSize <= content.length || declaredSize > MAX_FILE_BYTES;
}
