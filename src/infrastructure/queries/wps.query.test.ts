import { launchApp, startTestApp } from '../../../dev/testing/test-app';
import { getWpsSessionStore } from '../../data/store/wps-session.store';
import type { AppContext } from '../app-context';
import { cancelWps, enableAndStartWps, startWps, wpsQuery } from './wps.query';

const getSession = (app: AppContext, routerId: string) =>
  getWpsSessionStore(app.storage, routerId).getState();

afterEach(() => jest.restoreAllMocks());

test.each(['7590', '5690', '7490'] as const)('startWps starts pairing on the %s', async profile => {
  const { app, router, routerId } = await startTestApp({ profile });

  await startWps(app, routerId);

  expect(router.wifi.wps.status).toBe('active');
});

test('the start time survives a relaunch', async () => {
  const { app, phone, routerId } = await startTestApp();
  jest.spyOn(Date, 'now').mockReturnValue(1_800_000_000_000);
  await startWps(app, routerId);

  const { app: relaunchedApp } = await launchApp(phone);

  expect(getSession(relaunchedApp, routerId)).toEqual({ startedAt: 1_800_000_000_000 });
});

test.each([
  ['success', 'success'],
  ['err_timeout', 'timeout'],
  ['err_abort', 'aborted'],
  ['err_reconfig', 'failed'],
  ['inactive', 'ended'],
  ['active', undefined],
] as const)('router status %s gives the result %s', async (status, expectedResult) => {
  const { app, router, routerId } = await startTestApp();
  await startWps(app, routerId);
  router.wifi.wps.finishPairing(status);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);

  await wpsQuery.fetch(app, routerId);

  expect(getSession(app, routerId)?.result).toBe(expectedResult);
});

test('cancelWps stops pairing and ends the session', async () => {
  const { app, router, routerId } = await startTestApp();
  await startWps(app, routerId);

  await cancelWps(app, routerId);

  expect(router.wifi.wps.status).toBe('inactive');
  expect(getSession(app, routerId)).toBeNull();
});

test('a refused start creates no session', async () => {
  const { app, router, routerId } = await startTestApp();
  router.faults.inject('X_AVM-DE_SetWPSConfig', { soapFault: 501 });

  await expect(startWps(app, routerId)).rejects.toMatchObject({ code: 'routerRefused' });
  expect(getSession(app, routerId)).toBeNull();
});

test('startWps leaves a disabled WPS setting unchanged', async () => {
  const { app, router, routerId } = await startTestApp();
  router.wifi.wps.isEnabled = false;

  expect(await startWps(app, routerId)).toBe('disabled');
  expect(router.wifi.wps.status).toBe('off');
});

test('enableAndStartWps turns the setting on before it starts pairing', async () => {
  const { app, router, routerId } = await startTestApp();
  router.wifi.wps.isEnabled = false;

  await enableAndStartWps(app, routerId);

  expect(router.wifi.wps.status).toBe('active');
});
