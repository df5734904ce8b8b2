import { createThumbnail } from './thumbnail';

test('shows a half-black block at the top left as mid grey in the last BMP row', () => {
  const body = new Uint8Array(216 * 2224);
  body[0] = 0xf0;
  body[216] = 0xf0;

  const bmp = createThumbnail(body);

  const paletteIndex = bmp.at(-432)!;
  expect(bmp[54 + paletteIndex * 4]).toBe(128);
});
