import type { Buffer } from 'buffer';
import type { ImageSize } from '../../domain/computers/agent';

// The signature and the start of the IHDR chunk, which the width and the height follow.
const HEADER_HEX = '89504e470d0a1a0a0000000d49484452';
const END_CHUNK_HEX = '0000000049454e44ae426082';
const WIDTH_OFFSET = HEADER_HEX.length / 2;
const HEIGHT_OFFSET = WIDTH_OFFSET + 4;

/** Returns undefined when `file` is not a PNG file, or is truncated. */
export function readPngSize(file: Buffer): ImageSize | undefined {
  const isComplete =
    file.toString('hex', 0, WIDTH_OFFSET) === HEADER_HEX &&
    file.toString('hex', file.length - END_CHUNK_HEX.length / 2) === END_CHUNK_HEX;
  return isComplete
    ? { width: file.readUInt32BE(WIDTH_OFFSET), height: file.readUInt32BE(HEIGHT_OFFSET) }
    : undefined;
}
