import { parsePhoneNumber } from '../phone-number';
import type { Region } from '../routers/region';
import { getCalendarDay } from '../routers/router-time';
import type { Fax } from './fax';
import { setBlack } from './page-body';
import { HEADER_HEIGHT, PAGE_HEIGHT, PAGE_WIDTH, ROW_BYTE_COUNT, type Bitmap } from './page-layout';

const GLYPH_WIDTH = 5;
const GLYPH_SCALE = 3;
const CHARACTER_WIDTH = (GLYPH_WIDTH + 1) * GLYPH_SCALE;
const SIDE_MARGIN = 80;
const TOP_MARGIN = 32;

/** Seven rows of five bits. The header has no other words, so it reads the same in any language. */
const GLYPHS: Record<string, number[]> = {
  '0': [0b01110, 0b10001, 0b10001, 0b10001, 0b10001, 0b10001, 0b01110],
  '1': [0b00100, 0b01100, 0b00100, 0b00100, 0b00100, 0b00100, 0b01110],
  '2': [0b01110, 0b10001, 0b00001, 0b00010, 0b00100, 0b01000, 0b11111],
  '3': [0b01110, 0b10001, 0b00001, 0b00110, 0b00001, 0b10001, 0b01110],
  '4': [0b00010, 0b00110, 0b01010, 0b10010, 0b11111, 0b00010, 0b00010],
  '5': [0b11111, 0b10000, 0b11110, 0b00001, 0b00001, 0b10001, 0b01110],
  '6': [0b00110, 0b01000, 0b10000, 0b11110, 0b10001, 0b10001, 0b01110],
  '7': [0b11111, 0b00001, 0b00010, 0b00100, 0b01000, 0b01000, 0b01000],
  '8': [0b01110, 0b10001, 0b10001, 0b01110, 0b10001, 0b10001, 0b01110],
  '9': [0b01110, 0b10001, 0b10001, 0b01111, 0b00001, 0b00010, 0b01100],
  '+': [0b00000, 0b00100, 0b00100, 0b11111, 0b00100, 0b00100, 0b00000],
  '-': [0b00000, 0b00000, 0b00000, 0b01110, 0b00000, 0b00000, 0b00000],
  '/': [0b00001, 0b00001, 0b00010, 0b00100, 0b01000, 0b10000, 0b10000],
  '>': [0b00000, 0b00100, 0b00010, 0b11111, 0b00010, 0b00100, 0b00000],
  A: [0b01110, 0b10001, 0b10001, 0b11111, 0b10001, 0b10001, 0b10001],
  F: [0b11111, 0b10000, 0b10000, 0b11110, 0b10000, 0b10000, 0b10000],
  X: [0b10001, 0b10001, 0b01010, 0b00100, 0b01010, 0b10001, 0b10001],
};

function drawGlyph(page: Bitmap, rows: number[], left: number): void {
  for (let y = 0; y < rows.length * GLYPH_SCALE; y++) {
    const row = rows[Math.floor(y / GLYPH_SCALE)] ?? 0;
    for (let x = 0; x < GLYPH_WIDTH * GLYPH_SCALE; x++) {
      if (row & (0b10000 >> Math.floor(x / GLYPH_SCALE))) {
        setBlack(page, (TOP_MARGIN + y) * PAGE_WIDTH + left + x);
      }
    }
  }
}

function drawText(page: Bitmap, text: string, left: number): void {
  [...text].forEach((character, index) =>
    drawGlyph(page, GLYPHS[character] ?? [], left + index * CHARACTER_WIDTH),
  );
}

interface PageHeader {
  parties: string;
  day: string;
}

export function createPageHeader(
  { ownNumber, number, date }: Pick<Fax, 'ownNumber' | 'number' | 'date'>,
  region: Region,
): PageHeader {
  const numbers = [ownNumber, number]
    .filter(Boolean)
    .map(digits => parsePhoneNumber(digits, region)?.formatInternational() ?? digits);
  return { parties: `FAX  ${numbers.join('  >  ')}`, day: getCalendarDay(date) };
}

/** Returns the whole page: the header line above `body`. `pageLabel` is `1/2`. */
export function addPageHeader(body: Bitmap, header: PageHeader, pageLabel: string): Bitmap {
  const page = new Uint8Array(ROW_BYTE_COUNT * PAGE_HEIGHT);
  const rightText = `${header.day}   ${pageLabel}`;
  drawText(page, header.parties, SIDE_MARGIN);
  drawText(page, rightText, PAGE_WIDTH - SIDE_MARGIN - rightText.length * CHARACTER_WIDTH);
  page.set(body, ROW_BYTE_COUNT * HEADER_HEIGHT);
  return page;
}
