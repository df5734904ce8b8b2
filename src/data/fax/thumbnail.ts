import { Buffer } from 'buffer';
import { BODY_HEIGHT, PAGE_WIDTH, ROW_BYTE_COUNT, type Bitmap } from '../../domain/fax/page-layout';

const SCALE = 4;
const WIDTH = PAGE_WIDTH / SCALE;
const HEIGHT = BODY_HEIGHT / SCALE;
/** A thumbnail pixel's palette index is the number of black pixels that it covers. */
const MAX_PALETTE_INDEX = SCALE * SCALE;
const BIT_COUNT_BY_NIBBLE = [0, 1, 1, 2, 1, 2, 2, 3, 1, 2, 2, 3, 2, 3, 3, 4];
const PALETTE_OFFSET = 54;
const PIXEL_OFFSET = PALETTE_OFFSET + 256 * 4;

function createBmpHeader(): Uint8Array {
  const header = Buffer.alloc(PIXEL_OFFSET);
  header.write('BM');
  header.writeUInt32LE(PIXEL_OFFSET + WIDTH * HEIGHT, 2);
  header.writeUInt32LE(PIXEL_OFFSET, 10);
  header.writeUInt32LE(40, 14); // Length of the info header.
  header.writeUInt32LE(WIDTH, 18);
  header.writeUInt32LE(HEIGHT, 22);
  header.writeUInt16LE(1, 26); // Planes.
  header.writeUInt16LE(8, 28); // Bits a pixel.
  for (let index = 0; index <= MAX_PALETTE_INDEX; index++) {
    const offset = PALETTE_OFFSET + index * 4;
    header.fill(Math.round(255 * (1 - index / MAX_PALETTE_INDEX)), offset, offset + 3);
  }
  return header;
}

/** Returns a small greyscale BMP of a page body. At full size, an image view would need 15 MB. */
export function createThumbnail(body: Bitmap): Uint8Array {
  const pixels = new Uint8Array(WIDTH * HEIGHT);
  const addNibble = (index: number, nibble: number) => {
    pixels[index] = (pixels[index] ?? 0) + (BIT_COUNT_BY_NIBBLE[nibble] ?? 0);
  };
  body.forEach((byte, byteIndex) => {
    if (byte !== 0) {
      // A BMP starts with its bottom row.
      const rowIndex = HEIGHT - 1 - Math.floor(byteIndex / ROW_BYTE_COUNT / SCALE);
      const index = rowIndex * WIDTH + (byteIndex % ROW_BYTE_COUNT) * 2;
      addNibble(index, byte >> 4);
      addNibble(index + 1, byte & 0x0f);
    }
  });
  return Buffer.concat([createBmpHeader(), pixels]);
}
