import type { Page } from '@playwright/test';
import { createLetterPdf } from '../../dev/fake-router/fax/letter-pdf';
import type { Phone } from './phone';

interface ChosenFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

const LETTER_LINES = [
  'Dear Sir or Madam,',
  '',
  'I hereby cancel my contract number 4711-0815 with effect from',
  'the earliest possible date. Please confirm the date in writing,',
  'and delete my bank details once the last invoice has been paid.',
  '',
  'Yours faithfully',
  'Anna Weber',
];

export function createPdf(pageCount: number): ChosenFile {
  const pages = Array.from({ length: pageCount }, () => LETTER_LINES);
  const buffer = createLetterPdf({ title: 'Notice of cancellation', pages });
  return { name: 'Kündigung 2027.pdf', mimeType: 'application/pdf', buffer };
}

/** Runs in the browser: a slightly blurred letter, askew, under fading light and a phone's shadow. */
function drawPhoto(lines: string[]): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: 1800, height: 2400 });
  const context = canvas.getContext('2d')!;
  context.fillStyle = '#f2ead8';
  context.fillRect(0, 0, 1800, 2400);
  context.rotate(0.015);
  context.fillStyle = '#45454f';
  context.font = '40px serif';
  [...lines, '', ...lines, '', ...lines].forEach((line, index) =>
    context.fillText(line, 260, 320 + index * 68),
  );
  context.resetTransform();

  const light = context.createLinearGradient(0, 0, 1800, 900);
  light.addColorStop(0, 'transparent');
  light.addColorStop(1, 'rgb(0 0 0 / 35%)');
  context.fillStyle = light;
  context.fillRect(0, 0, 1800, 2400);
  context.filter = 'blur(18px)';
  context.fillStyle = 'rgb(0 0 10 / 50%)';
  context.ellipse(1150, 2100, 520, 1000, -0.4, 0, 2 * Math.PI);
  context.fill();
  context.filter = 'blur(1px)';
  context.drawImage(canvas, 0, 0);
  return canvas.toDataURL('image/jpeg', 0.8).split(',')[1]!;
}

export async function createPhoto(page: Page): Promise<ChosenFile> {
  const buffer = Buffer.from(await page.evaluate(drawPhoto, LETTER_LINES), 'base64');
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

export async function chooseFile(page: Page, source: string, file: ChosenFile): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: source, exact: true }).click();
  await (await chooser).setFiles(file);
}

export function openFaxList(phone: Phone): Promise<void> {
  return phone.pressButton(/^Fax(, \d+)?$/);
}

export async function launchComposer(phone: Phone): Promise<void> {
  await phone.launchWithRouter();
  await openFaxList(phone);
  await phone.pressButton('Send a fax');
}
