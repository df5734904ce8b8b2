import { BLACK_CODES, WHITE_CODES, type CodeWord } from '../../src/data/fax/huffman-codes';
import { ROW_BYTE_COUNT, type Bitmap } from '../../src/domain/fax/page-layout';

export function isBlackAt(bitmap: Bitmap, x: number, y: number): boolean {
  return (bitmap[y * ROW_BYTE_COUNT + (x >> 3)]! & (0x80 >> (x & 7))) !== 0;
}

function indexRunLengths({ terminating, makeUp }: typeof WHITE_CODES): Map<string, number> {
  const getKey = ({ bits, length }: CodeWord) => `${length} ${bits}`;
  return new Map([
    ...terminating.map((word, index) => [getKey(word), index] as const),
    ...makeUp.map((word, index) => [getKey(word), (index + 1) * 64] as const),
  ]);
}

const WHITE_RUNS = indexRunLengths(WHITE_CODES);
const BLACK_RUNS = indexRunLengths(BLACK_CODES);

function decodeRow(data: Uint8Array): Uint8Array {
  let pixels = '';
  let isBlack = false;
  let word = { bits: 0, length: 0 };
  for (let bitIndex = 0; bitIndex < data.length * 8; bitIndex++) {
    const bit = (data[bitIndex >> 3]! >> (bitIndex & 7)) & 1;
    word = { bits: word.bits | (bit << word.length), length: word.length + 1 };
    const runs: Map<string, number> = isBlack ? BLACK_RUNS : WHITE_RUNS;
    const runLength = runs.get(`${word.length} ${word.bits}`);
    if (runLength !== undefined) {
      pixels += (isBlack ? '1' : '0').repeat(runLength);
      isBlack = runLength < 64 ? !isBlack : isBlack;
      word = { bits: 0, length: 0 };
    }
  }
  if (pixels.length !== 1728) {
    throw new Error(`A row must have 1728 pixels, received ${pixels.length}`);
  }
  return Uint8Array.from(pixels.match(/.{8}/g)!, byte => parseInt(byte, 2));
}

/** Returns the pages of an SFF file. */
export function decodeSff(file: Uint8Array): Bitmap[] {
  const sff = Buffer.from(file);
  const pages: Uint8Array[][] = [];
  let offset = sff.readUInt16LE(10);
  while (sff.readUInt16BE(offset) !== 0xfe00) {
    const recordType = sff.readUInt8(offset);
    if (recordType === 0xfe) {
      pages.push([]);
      offset += 2 + sff.readUInt8(offset + 1);
    } else {
      const start = offset + (recordType === 0 ? 3 : 1);
      offset = start + (recordType || sff.readUInt16LE(offset + 1));
      pages.at(-1)!.push(decodeRow(sff.subarray(start, offset)));
    }
  }
  return pages.map(rows => new Uint8Array(Buffer.concat(rows)));
}
