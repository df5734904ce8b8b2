import { Buffer } from 'buffer';
import { PAGE_WIDTH, ROW_BYTE_COUNT, type Bitmap } from '../../domain/fax/page-layout';
import { BLACK_CODES, WHITE_CODES, type CodeWord } from './huffman-codes';

// The Structured Fax File format of CAPI 2.0. Numbers are little-endian.

const DOCUMENT_HEADER_LENGTH = 20;
const PAGE_HEADER_LENGTH = 18;
const PAGE_MARKER = 0xfe;
const MAX_SHORT_ROW_LENGTH = 216;
const MAKE_UP_STEP = 64;

/** Returns the lengths of the alternating runs. The first is white, and can be 0. */
function listRuns(row: Uint8Array): number[] {
  const runs: number[] = [];
  let isBlack = false;
  let runLength = 0;
  for (let index = 0; index < row.length; index++) {
    const byte = row[index] ?? 0;
    if (byte === (isBlack ? 0xff : 0)) {
      runLength += 8;
      continue;
    }
    for (let mask = 0x80; mask > 0; mask >>= 1) {
      if (((byte & mask) !== 0) !== isBlack) {
        runs.push(runLength);
        runLength = 0;
        isBlack = !isBlack;
      }
      runLength += 1;
    }
  }
  runs.push(runLength);
  return runs;
}

function encodeRuns(runs: number[]): number[] {
  const bytes: number[] = [];
  let pendingBits = 0;
  let pendingLength = 0;

  function writeCodeWord(word: CodeWord | undefined): void {
    if (!word) {
      throw new Error(`Run length must be at most ${PAGE_WIDTH}`);
    }
    pendingBits |= word.bits << pendingLength;
    for (pendingLength += word.length; pendingLength >= 8; pendingLength -= 8) {
      bytes.push(pendingBits & 0xff);
      pendingBits >>= 8;
    }
  }

  runs.forEach((runLength, index) => {
    const codes = index % 2 === 0 ? WHITE_CODES : BLACK_CODES;
    if (runLength >= MAKE_UP_STEP) {
      writeCodeWord(codes.makeUp[Math.floor(runLength / MAKE_UP_STEP) - 1]);
    }
    writeCodeWord(codes.terminating[runLength % MAKE_UP_STEP]);
  });
  return pendingLength > 0 ? bytes.concat(pendingBits) : bytes;
}

/** Returns one row's record: its length, then its code words. */
export function encodeSffRow(row: Uint8Array): Uint8Array {
  const bytes = encodeRuns(listRuns(row));
  const { length } = bytes;
  const prefix = length <= MAX_SHORT_ROW_LENGTH ? [length] : [0, length & 0xff, length >> 8];
  return new Uint8Array(prefix.concat(bytes));
}

/** Like the router's own page, it leaves the optional row count and next page offset at 0. */
export function encodeSffPage(page: Bitmap): Uint8Array {
  const header = Buffer.alloc(PAGE_HEADER_LENGTH);
  header.writeUInt8(PAGE_MARKER, 0);
  header.writeUInt8(PAGE_HEADER_LENGTH - 2, 1);
  header.writeUInt8(1, 2); // Vertical resolution: 196 lines an inch.
  header.writeUInt16LE(PAGE_WIDTH, 6);
  header.writeUInt32LE(1, 10); // Previous page offset: none.
  const rows = Array.from({ length: page.length / ROW_BYTE_COUNT }, (_, index) =>
    encodeSffRow(page.subarray(index * ROW_BYTE_COUNT, (index + 1) * ROW_BYTE_COUNT)),
  );
  return Buffer.concat([header, ...rows]);
}

/** Joins results of `encodeSffPage` into a file. */
export function encodeSffDocument(encodedPages: Uint8Array[]): Uint8Array {
  const header = Buffer.alloc(DOCUMENT_HEADER_LENGTH);
  header.write('Sfff');
  header.writeUInt8(1, 4); // Version.
  header.writeUInt16LE(encodedPages.length, 8);
  header.writeUInt16LE(DOCUMENT_HEADER_LENGTH, 10);
  return Buffer.concat([header, ...encodedPages, Uint8Array.of(PAGE_MARKER, 0)]);
}
