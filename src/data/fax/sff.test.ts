import fc from 'fast-check';
import { decodeSff } from '../../../dev/testing/fax-bitmaps';
import { encodeSffDocument, encodeSffPage, encodeSffRow } from './sff';

const createRow = (byte: number) => new Uint8Array(216).fill(byte);
const toHex = (bytes: Uint8Array) => Buffer.from(bytes).toString('hex');
const encodeAndDecode = (page: Uint8Array) =>
  decodeSff(encodeSffDocument([encodeSffPage(page)]))[0]!;

test('encodes the white row vector', () => {
  expect(toHex(encodeSffRow(createRow(0)))).toBe('03b25901');
});

test('encodes the black row vector', () => {
  expect(toHex(encodeSffRow(createRow(0xff)))).toBe('04acc01476');
});

test('gives a row of more than 216 bytes a 16-bit length', () => {
  // 864 pairs of a 6-bit and a 3-bit code word are 972 bytes.
  expect(toHex(encodeSffRow(createRow(0x55)).subarray(0, 3))).toBe('00cc03');
});

test('writes the page header that the router’s own page writes', () => {
  expect(toHex(encodeSffPage(createRow(0)))).toBe('fe1001000000c0060000010000000000000003b25901');
});

test('frames the pages with the document header and the end marker', () => {
  const sff = encodeSffDocument([Uint8Array.of(0xaa), Uint8Array.of(0xbb)]);

  expect(toHex(sff)).toBe('5366666601000000020014000000000000000000aabbfe00');
});

test('a row of any pixels survives encoding', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 216, maxLength: 216 }), row => {
      expect(toHex(encodeAndDecode(row))).toBe(toHex(row));
    }),
  );
});

test('a white and a black run of any length survive encoding', () => {
  fc.assert(
    fc.property(fc.nat(215), fc.nat(7), (byteIndex, bitIndex) => {
      const row = createRow(0).fill(0xff, byteIndex);
      row[byteIndex] = 0xff >> bitIndex;

      expect(toHex(encodeAndDecode(row))).toBe(toHex(row));
    }),
  );
});
