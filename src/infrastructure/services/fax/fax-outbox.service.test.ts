import { inflateSync } from 'node:zlib';
import type { Fault } from '../../../../dev/fake-router/core/faults';
import { advanceUntil } from '../../../../dev/testing/fake-clock';
import { decodeSff } from '../../../../dev/testing/fax-bitmaps';
import {
  composeFax,
  listAppFaxes,
  queueFax,
  isOutboxEmpty,
} from '../../../../dev/testing/fax-fixtures';
import { startSimulatedApp } from '../../../../dev/testing/simulated-app';
import { launchApp, type TestApp } from '../../../../dev/testing/test-app';
import { getFaxPdfPath } from '../../../domain/fax/fax';
import { removeFax, saveFax } from './fax-archive.service';
import { sendDraft } from './fax-compose.service';
import { enqueueFax } from './fax-outbox.service';

const UPLOAD_PATH = '/cgi-bin/firmwarecfg';

async function startWithFastLine() {
  const context = await startSimulatedApp();
  context.router.fax.line.progressSteps = [];
  return context;
}

async function sendFax(context: TestApp) {
  await queueFax(context);
  await advanceUntil(() => isOutboxEmpty(context));
  return listAppFaxes(context)[0]!;
}

/** Queues a fax, and holds it while the router dials. */
async function startWithSendingFax() {
  const context = await startWithFastLine();
  context.router.fax.line.isPaused = true;
  await queueFax(context);
  await advanceUntil(() => context.router.fax.line.isBusy);
  return context;
}

/** Queues a fax while the router sends one of another phone. */
async function startWithQueuedFax() {
  const context = await startWithFastLine();
  context.router.fax.line.isPaused = true;
  context.router.fax.line.start({ destination: 'other', source: '', sff: Buffer.from('Sfff') });
  await queueFax(context);
  return context;
}

function releaseLine(context: TestApp): Promise<void> {
  context.router.fax.line.isPaused = false;
  return advanceUntil(() => isOutboxEmpty(context));
}

const listDestinations = ({ router }: TestApp) =>
  router.fax.line.uploads.map(upload => upload.destination);

test('shows the router’s progress, and then the fax as sent', async () => {
  const context = await startSimulatedApp();
  context.router.fax.line.progressSteps = [29];

  await queueFax(context);

  await advanceUntil(() => listAppFaxes(context)[0]?.progress === 29);
  await advanceUntil(() => isOutboxEmpty(context));
  expect(listAppFaxes(context)).toMatchObject([{ status: 'sent', pages: 1, isRead: true }]);
});

test('the sent copy has exactly the pixels that the router received', async () => {
  const context = await startWithFastLine();

  const fax = await sendFax(context);

  const pdf = Buffer.from(await context.platform.files.read(getFaxPdfPath(fax)));
  const pdfPixels = inflateSync(pdf.subarray(pdf.indexOf('stream\n', pdf.indexOf('/Image')) + 7));
  const [uploadedPixels] = decodeSff(context.router.fax.line.uploads[0]!.sff);
  expect(pdfPixels.equals(uploadedPixels!)).toBe(true);
});

test('sends a second fax only after the first', async () => {
  const context = await startWithSendingFax();

  await queueFax(context, '08999998120');

  expect(listAppFaxes(context).map(fax => fax.status)).toEqual(['queued', 'sending']);
  await releaseLine(context);
  expect(listDestinations(context)).toEqual(['03023125199', '08999998120']);
});

test('a draft that is submitted twice becomes one fax', async () => {
  const context = await startWithFastLine();
  const input = await composeFax(context);

  await Promise.all([sendDraft(context.app, input), sendDraft(context.app, input)]);

  expect(listAppFaxes(context)).toHaveLength(1);
});

test('does not send a fax that was removed while it was queued', async () => {
  const context = await startWithQueuedFax();

  await removeFax(context.app, listAppFaxes(context)[0]!);

  await releaseLine(context);
  expect(listDestinations(context)).toEqual(['other']);
});

test('does not take the previous fax’s success for the result', async () => {
  const context = await startWithFastLine();
  context.router.fax.line.startDelayCount = 1;
  context.router.fax.line.failNextFax();

  expect(await sendFax(context)).toMatchObject({
    status: 'failed',
    failure: { code: 'faxRecipientBusy' },
  });
});

test('two retries at once send a failed fax once', async () => {
  const context = await startWithFastLine();
  context.router.faults.inject(UPLOAD_PATH, { status: 403 }, 1);
  const fax = await sendFax(context);

  await Promise.all([enqueueFax(context.app, fax), enqueueFax(context.app, fax)]);

  await advanceUntil(() => isOutboxEmpty(context));
  expect(listAppFaxes(context)).toMatchObject([{ status: 'sent' }]);
  expect(listDestinations(context)).toEqual(['03023125199']);
});

test.each<[string, (context: TestApp) => unknown]>([
  ['faxNotSetUp', ({ router }) => (router.fax.settings.sendingNumbers = [])],
  ['permissionDenied', ({ router }) => (router.accounts.owner.rights = ['NAS'])],
  ['certificateMismatch', ({ router }) => router.changeCertificate()],
  ['secondFactorRequired', ({ router }) => (router.secondFactor.isRequired = true)],
])('fails with %s before the upload', async (expectedCode, breakRouter) => {
  const context = await startWithFastLine();
  await breakRouter(context);

  expect(await sendFax(context)).toMatchObject({
    status: 'failed',
    failure: { code: expectedCode },
  });
  expect(context.router.requests.findByName(UPLOAD_PATH)).toEqual([]);
});

test.each<Fault>(['lostReply', 'reset', 'oversizedBody', 'unexpectedDocument'])(
  'an upload with %s has an unknown outcome, and is not repeated',
  async fault => {
    const context = await startWithFastLine();
    context.router.faults.inject(UPLOAD_PATH, fault);

    expect(await sendFax(context)).toMatchObject({ status: 'unknown' });
    expect(context.router.requests.findByName(UPLOAD_PATH)).toHaveLength(1);
  },
);

test('a connection lost during the transmission leaves the outcome unknown', async () => {
  const context = await startWithSendingFax();

  context.network.moveTo('away');

  await advanceUntil(() => isOutboxEmpty(context));
  expect(listAppFaxes(context)).toMatchObject([{ status: 'unknown', isRead: false }]);
});

test('after a relaunch, an uploaded fax has an unknown outcome and its document', async () => {
  const { phone, routerId } = await startWithSendingFax();

  const { app } = await launchApp(phone);

  const [fax] = listAppFaxes({ app, routerId });
  expect(fax?.status).toBe('unknown');
  expect(await saveFax(app, fax!)).toMatch(/\.pdf$/);
});

test('after a relaunch, a queued fax is not sent', async () => {
  const { phone, routerId } = await startWithQueuedFax();

  const { app } = await launchApp(phone);

  expect(listAppFaxes({ app, routerId })).toMatchObject([
    { status: 'failed', failure: { code: 'faxNotStarted' } },
  ]);
});

test('a fax that cannot be recorded is not sent', async () => {
  const context = await startWithFastLine();
  context.platform.keyValueStore.writeFailure = new Error('ENOSPC');

  await expect(queueFax(context)).rejects.toMatchObject({ code: 'storageFailed' });

  await advanceUntil(() => isOutboxEmpty(context));
  expect(context.router.requests.entries).toEqual([]);
});
