import { createJsonReply, createReply } from '../../../../dev/fake-router/core/http';
import { startTestClient } from '../../../../dev/testing/test-client';
import {
  authorizeRecipient,
  fetchFaxDocument,
  fetchFaxLineStatus,
  fetchSendingNumbers,
  uploadFax,
} from './fax.api';

const FAX_PAGE = '/fon_devices/fax_send.lua';
const UPLOAD_PATH = '/cgi-bin/firmwarecfg';
const DOMESTIC = { number: '03023125199', ownNumber: '23125902' };
const FOREIGN = { number: '00442079460123', ownNumber: '23125902' };
const SFF = Buffer.from('Sfff\x01\x00\xfe\x00', 'latin1');

describe('received document', () => {
  test.each(['truncatedBody', 'unexpectedDocument'] as const)(
    '%s is not taken for a PDF',
    async fault => {
      const { client, router } = await startTestClient();
      router.faults.inject('/download.lua', fault);

      await expect(fetchFaxDocument(client, router.fax.receiveFax().path)).rejects.toMatchObject({
        code: 'unexpectedReply',
      });
    },
  );
});

describe('sending numbers', () => {
  test('are the options of the src_num list', async () => {
    const { client } = await startTestClient();

    expect(await fetchSendingNumbers(client)).toEqual(['23125902', '23125901']);
  });

  test('are empty when the fax function is not set up', async () => {
    const { client, router } = await startTestClient();
    router.fax.settings.sendingNumbers = [];

    expect(await fetchSendingNumbers(client)).toEqual([]);
  });

  test.each([303, 404])('are empty when the fax page has status %i', async status => {
    const { client, router } = await startTestClient();
    router.faults.inject(FAX_PAGE, { status });

    expect(await fetchSendingNumbers(client)).toEqual([]);
  });

  test.each(['truncatedBody', 'unexpectedDocument'] as const)(
    '%s is not taken for an empty list',
    async fault => {
      const { client, router } = await startTestClient();
      router.faults.inject(FAX_PAGE, fault);

      await expect(fetchSendingNumbers(client)).rejects.toMatchObject({ code: 'unexpectedReply' });
    },
  );
});

describe('upload', () => {
  test('delivers both numbers and the file', async () => {
    const { client, router } = await startTestClient();

    await uploadFax(client, DOMESTIC, SFF);

    expect(router.fax.line.uploads).toEqual([
      { destination: '03023125199', source: '23125902', sff: SFF },
    ]);
  });

  test('takes effect once after the session has expired', async () => {
    const { client, router } = await startTestClient();
    await fetchSendingNumbers(client);
    router.expireSessions();

    await uploadFax(client, DOMESTIC, SFF);

    expect(router.fax.line.uploads).toHaveLength(1);
  });

  test('reports the reason of a refusal page', async () => {
    const { client } = await startTestClient();

    await expect(uploadFax(client, FOREIGN, SFF)).rejects.toMatchObject({
      code: 'routerRefused',
      details: { reason: 'Die Ausführung muss zusätzlich bestätigt werden.' },
    });
  });

  test('accepts an unfamiliar page when the line has become busy', async () => {
    const { client, router } = await startTestClient();
    router.web.addRoute(UPLOAD_PATH, {
      right: 'Phone',
      handleRequest() {
        router.fax.line.start({ destination: '', source: '', sff: SFF });
        return createReply('text/html', '<p>Bitte warten (ca. 1 Minute)</p>');
      },
    });

    await expect(uploadFax(client, DOMESTIC, SFF)).resolves.toBeUndefined();
  });

  test('to a foreign number succeeds after the second factor', async () => {
    const { client, router } = await startTestClient({
      secondFactorPrompt: {
        isAvailable: () => true,
        show: (): void => router.secondFactor.pressButton(),
        hide: () => {},
      },
    });

    await authorizeRecipient(client, FOREIGN);
    await uploadFax(client, FOREIGN, SFF);

    expect(router.fax.line.uploads).toHaveLength(1);
  });

  test('succeeds on firmware without the recipient check', async () => {
    const { client, router } = await startTestClient({ profile: '7490' });

    await authorizeRecipient(client, FOREIGN);
    await uploadFax(client, FOREIGN, SFF);

    expect(router.fax.line.uploads).toHaveLength(1);
  });
});

describe('line status', () => {
  test.each([
    [{ status: 1, reason: 0 }, false, undefined],
    [{ status: 5, reason: 0 }, false, undefined],
    [{ status: 4, reason: 0x3301 }, true, undefined],
    [{ status: 1, reason: 0x3491 }, false, 'faxRecipientBusy'],
    [{ status: 5, reason: 0x3301 }, false, 'faxTransmissionFailed'],
    [{ status: -1, reason: 0 }, false, 'faxTransmissionFailed'],
  ])('%j has isBusy %s and the failure %s', async (reply, expectedIsBusy, expectedCode) => {
    const { client, router } = await startTestClient();
    router.web.addRoute(FAX_PAGE, { right: 'Phone', handleRequest: () => createJsonReply(reply) });

    const { isBusy, failure } = await fetchFaxLineStatus(client);

    expect([isBusy, failure?.code]).toEqual([expectedIsBusy, expectedCode]);
  });
});
