import { SAMPLE_TOTP_CODE } from '../../../../dev/fake-router/core/second-factor';
import { startTestClient } from '../../../../dev/testing/test-client';
import type { SecondFactorRequest } from '../../../domain/routers/second-factor';
import { clearCallList } from '../telephony/calls.api';
import type { RouterClient } from './router-client';

const OVERVIEW = '{"pid":"overview","data":{}}';

function fetchOverview(client: RouterClient) {
  return client.web.postData('read', { page: 'overview' });
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['PBKDF2', '7590'],
  ['MD5', '7490'],
] as const)('logs in with %s', async (_method, profile) => {
  const { client } = await startTestClient({ profile });

  expect(await fetchOverview(client)).toBe(OVERVIEW);
});

test('shares one login between concurrent callers', async () => {
  const { router, client } = await startTestClient();

  await Promise.all([fetchOverview(client), fetchOverview(client), fetchOverview(client)]);

  expect(router.web.login.loginCount).toBe(1);
});

test('logs in exactly once more when two callers hold the session id from before a restart', async () => {
  const { router, client } = await startTestClient();
  await fetchOverview(client);
  router.restart(0);

  const replies = await Promise.all([fetchOverview(client), fetchOverview(client)]);

  expect(replies).toEqual([OVERVIEW, OVERVIEW]);
  expect(router.web.login.loginCount).toBe(2);
});

test('does not send a session id that was idle for over 9 minutes', async () => {
  const { router, client } = await startTestClient();
  await fetchOverview(client);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 9 * 60_000 + 1);

  await fetchOverview(client);

  expect(
    new Set(router.requests.findByName('overview').map(request => request.fields.get('sid'))).size,
  ).toBe(2);
});

test('reports a missing right without logging in again', async () => {
  const { router, client } = await startTestClient();
  router.accounts.owner.rights = ['NAS'];

  await expect(clearCallList(client)).rejects.toMatchObject({ code: 'permissionDenied' });
  expect(router.web.login.loginCount).toBe(1);
});

test('reports BlockTime as a lockout without sending the password', async () => {
  const { router, client } = await startTestClient();
  jest.spyOn(router.accounts, 'getLockoutSec').mockReturnValue(32);

  await expect(fetchOverview(client)).rejects.toMatchObject({ code: 'lockedOut', durationSec: 32 });
  expect(router.accounts.failedLoginCount).toBe(0);
});

test('sends a wrong password once for concurrent callers', async () => {
  const { router, client } = await startTestClient();
  router.accounts.owner.password = 'changed';

  await Promise.allSettled([fetchOverview(client), fetchOverview(client)]);

  expect(router.accounts.failedLoginCount).toBe(1);
});

test('tells a closed web UI port from an unreachable router', async () => {
  const { network, client } = await startTestClient();
  network.addEndpoint({
    hosts: ['fritz.box'],
    port: 443,
    scope: 'home',
    getLoopbackPort: () => undefined,
  });

  await expect(fetchOverview(client)).rejects.toMatchObject({ code: 'webUnreachable' });
});

test('completes a protected write with an authenticator code', async () => {
  const show = (request: SecondFactorRequest) => void request.submitTotpCode?.(SAMPLE_TOTP_CODE);
  const { router, client } = await startTestClient({
    secondFactorPrompt: { isAvailable: () => true, show, hide: jest.fn() },
  });
  router.secondFactor.isRequired = true;

  await clearCallList(client);

  expect(router.calls.entries).toEqual([]);
});
