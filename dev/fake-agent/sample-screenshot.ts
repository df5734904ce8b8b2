import { PNG } from 'pngjs';

const WIDTH = 1280;
const HEIGHT = 720;

type Rectangle = [x: number, y: number, width: number, height: number, color: string];

const CHART_HEIGHTS = [70, 120, 96, 168, 140, 210];
const LINE_WIDTHS = [440, 400, 430, 260, 0, 420, 445, 380, 410, 180];

// A desktop with icons, a text document, a chart and a taskbar.
const RECTANGLES: Rectangle[] = [
  [0, 0, WIDTH, HEIGHT, '2563EB'],
  [0, 420, WIDTH, 300, '1D4ED8'],
  ...[0, 1, 2].map((index): Rectangle => [28, 32 + index * 84, 52, 44, 'FBBF24']),
  [140, 60, 540, 520, 'FFFFFF'],
  [140, 60, 540, 36, 'E2E8F0'],
  [648, 70, 16, 16, 'EF4444'],
  [184, 136, 240, 22, '0F172A'],
  ...LINE_WIDTHS.map((width, index): Rectangle => [184, 190 + index * 34, width, 10, 'CBD5E1']),
  [720, 180, 480, 340, 'F8FAFC'],
  [720, 180, 480, 36, 'E2E8F0'],
  [1168, 190, 16, 16, 'EF4444'],
  ...CHART_HEIGHTS.map((height, index): Rectangle => [
    764 + index * 68,
    484 - height,
    48,
    height,
    '10B981',
  ]),
  [0, 672, WIDTH, 48, '0F172A'],
  ...['60A5FA', 'FBBF24', '34D399', 'F1F5F9'].map((color, index): Rectangle => [
    552 + index * 48,
    682,
    28,
    28,
    color,
  ]),
];

export function drawSampleScreenshot(): Buffer {
  const image = new PNG({ width: WIDTH, height: HEIGHT });
  for (const [x, y, width, height, color] of RECTANGLES) {
    for (let row = y; row < y + height; row += 1) {
      const offset = (row * WIDTH + x) * 4;
      image.data.fill(`${color}FF`, offset, offset + width * 4, 'hex');
    }
  }
  return PNG.sync.write(image, { filterType: 0, deflateStrategy: 0 });
}
