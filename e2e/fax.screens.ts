import { chooseFile, createPdf, createPhoto, launchComposer, openFaxList } from './support/fax';
import { test } from './support/screenshots';

test('received faxes', async ({ phone, home, captureScreen }) => {
  await phone.launchWithRouter();
  await phone.pressButton('Fax, 2');
  await phone.pressButton(/^Dental practice, New/);
  await phone.getText('Page 1 of 2').waitFor();
  await captureScreen('fax-viewer');
  await phone.pressButton('Remove from this phone');
  await captureScreen('fax-remove');
  await phone.pressButton('Cancel');
  await phone.pressButton('Back');
  home.network.moveTo('away');
  await phone.pressButton(/^Garage, New/);
  await phone.getText('No connection').waitFor();
  await captureScreen('fax-viewer-offline');
});

test('without faxes', async ({ phone, router, captureScreen }) => {
  router.calls.clear();
  router.fax.settings.sendingNumbers = [];
  await phone.launchWithRouter();
  await openFaxList(phone);
  await phone.getText('No faxes yet').waitFor();
  await captureScreen('fax-empty');
  await phone.pressButton('Send a fax');
  await phone.getText('This router cannot send faxes yet').waitFor();
  await captureScreen('fax-not-set-up');
});

test('composing a fax', async ({ phone, page, captureScreen }) => {
  await launchComposer(phone);
  await phone.pressButton('Send');
  await chooseFile(page, 'PDF', createPdf(11));
  await phone.getText(/up to 10 pages/).waitFor();
  await captureScreen('fax-compose-errors');
  await phone.getField('To').fill('030 23125120');
  await chooseFile(page, 'Camera', await createPhoto(page));
  await chooseFile(page, 'PDF', createPdf(1));
  await phone.getButton('Send 2 pages').waitFor();
  await captureScreen('fax-compose');
  await phone.pressButton('Preview page 1');
  await phone.getText(/^Page 1 of 2/).waitFor();
  await captureScreen('fax-preview');
});

test('sending states', async ({ phone, page, router, captureScreen }) => {
  async function sendFax(number: string, expectedText: RegExp) {
    await phone.pressButton('Send a fax');
    await phone.getField('To').fill(number);
    await chooseFile(page, 'PDF', createPdf(1));
    await phone.pressButton('Send 1 page');
    await phone.getText(expectedText).waitFor();
  }

  await phone.launchWithRouter();
  await openFaxList(phone);
  router.fax.line.progressSteps = [35];
  await sendFax('03023125150', /^Sent · 1 page/);
  await captureScreen('fax-list');
  router.faults.inject('/cgi-bin/firmwarecfg', 'unexpectedDocument', 1);
  await sendFax('04066969150', /^Outcome unknown/);
  router.fax.line.failNextFax();
  await sendFax('03023125110', /line was busy/);
  router.fax.line.isPaused = true;
  await sendFax('03023125199', /35 % sent/);
  await sendFax('08999998120', /^Queued/);
  await captureScreen('fax-statuses');
  await phone.pressButton(/Not sent/);
  await phone.getText('Page 1 of 1').waitFor();
  await captureScreen('fax-viewer-failed');
});
