import { writeFile } from 'node:fs/promises';
import { PDFDocument } from '@cantoo/pdf-lib';
import { decodeSff } from '../dev/testing/fax-bitmaps';
import { chooseFile, createPdf, createPhoto, launchComposer, openFaxList } from './support/fax';
import { expect, test } from './support/fixtures';

const INSURER = { name: 'Health insurer', number: '04066969150' };

test('a received fax opens, counts as read, and stays readable offline', async ({
  phone,
  page,
  home,
  router,
}) => {
  router.fax.receiveFax(INSURER);
  await phone.launchWithRouter();
  await phone.pressButton('Fax, 3');
  await phone.pressButton(/^Health insurer, New, Received/);
  await expect(page.getByAltText(/^Document page/)).toHaveCount(2);

  home.network.moveTo('away');
  await phone.launch();
  await phone.pressButton('Fax, 2');
  await phone.pressButton(/^Health insurer, Received · 2 pages/);

  await expect(page.getByAltText(/^Document page/)).toHaveCount(2);
});

test('a photo and a PDF are sent as one fax', async ({ phone, page, router }, testInfo) => {
  await launchComposer(phone);
  await phone.getField('To').fill('+49 30 23125-199');
  await phone.pressButton(/^From:/);
  await page.getByRole('radio', { name: '030 23125901' }).click();
  await chooseFile(page, 'Camera', await createPhoto(page));
  await chooseFile(page, 'PDF', createPdf(2));
  await phone.pressButton('Remove page 3');

  await phone.pressButton('Send 2 pages');

  await expect(phone.getText('35 % sent')).toBeVisible();
  await expect(phone.getText('Sent · 2 pages')).toBeVisible();
  const { sff, ...numbers } = router.fax.line.uploads[0]!;
  await writeFile(testInfo.outputPath('sent-fax.sff'), sff);
  expect(numbers).toEqual({ destination: '03023125199', source: '23125901' });
  expect(decodeSff(sff).map(bitmap => bitmap.length / 216)).toEqual([2287, 2287]);
});

test('a fax interrupted by closing the app is sent again only after a confirmation', async ({
  phone,
  page,
  router,
}) => {
  router.fax.line.progressSteps = [];
  router.fax.line.isPaused = true;
  await launchComposer(phone);
  await phone.getField('To').fill('03023125199');
  await chooseFile(page, 'PDF', createPdf(1));
  await phone.pressButton('Send 1 page');
  await expect.poll(() => router.fax.line.isBusy).toBe(true);

  await phone.launch();
  router.fax.line.isPaused = false;
  await openFaxList(phone);
  await expect(phone.getText('Outcome unknown · 1 page')).toBeVisible();
  await phone.pressButton('Send again');
  expect(router.fax.line.uploads).toHaveLength(1);
  await phone.pressButton('Send');

  await expect(phone.getText(/^Sent · 1 page/)).toBeVisible();
  expect(router.fax.line.uploads).toHaveLength(2);
});

test('an encrypted PDF is refused with its reason', async ({ phone, page }) => {
  const file = createPdf(1);
  const pdf = await PDFDocument.load(file.buffer);
  pdf.encrypt({ userPassword: 'secret' });
  await launchComposer(phone);

  await chooseFile(page, 'PDF', { ...file, buffer: Buffer.from(await pdf.save()) });

  await expect(phone.getText(/protected by a password/)).toBeVisible();
});
