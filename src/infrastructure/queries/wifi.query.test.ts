import type { FakeAccessPoint } from '../../../dev/fake-router/wifi/access-point';
import { addSampleRouter } from '../../../dev/sample-router';
import {
  launchApp,
  startFreshApp,
  startTestApp,
  type TestApp,
} from '../../../dev/testing/test-app';
import { waitUntil } from '../../../dev/testing/wait-until';
import { setGuestEnabled, switchWifiBand, wifiQuery } from './wifi.query';

// The fake router drops the connection when this radio, which the phone uses, is switched off.
const PHONE_RADIO_OFF = { band: '5', instance: 2, enabled: false } as const;

async function startWithCachedBands() {
  const context = await startTestApp();
  await wifiQuery.fetch(context.app, context.routerId);
  return context;
}

function listCachedStates({ app, routerId }: Pick<TestApp, 'app' | 'routerId'>) {
  return wifiQuery.getData(app, routerId)?.map(band => band.enabled);
}

function listWritePaths({ router }: Pick<TestApp, 'router'>) {
  return router.requests.findByName('SetEnable').map(request => request.path);
}

test('the bands are available after a relaunch', async () => {
  const { phone, routerId } = await startWithCachedBands();

  const { app } = await launchApp(phone);

  expect(listCachedStates({ app, routerId })).toEqual([true, true, false]);
});

describe('setGuestEnabled', () => {
  test.each<[FakeAccessPoint['frequency'][], string]>([
    [['2400'], '/upnp/control/wlanconfig2'],
    [['2400', '5000'], '/upnp/control/wlanconfig3'],
    [['2400', '5000', '6000'], '/upnp/control/wlanconfig4'],
  ])('with the radios %j writes only to %s', async (frequencies, expectedPath) => {
    const { app, router } = await startFreshApp();
    router.wifi.installRadios(frequencies);

    await setGuestEnabled(app, await addSampleRouter(app), true);

    expect(listWritePaths({ router })).toEqual([expectedPath]);
    expect(router.wifi.guest.isEnabled).toBe(true);
  });

  test('writes nothing when no instance has the guest type', async () => {
    const { app, router, routerId } = await startTestApp();
    router.wifi.guest.type = 'normal';

    await expect(setGuestEnabled(app, routerId, true)).rejects.toMatchObject({
      code: 'featureUnavailable',
    });
    expect(listWritePaths({ router })).toEqual([]);
  });

  test.each(['lostReply', 'reset', 'truncatedBody'] as const)(
    'under fault %s confirms the one write by reading',
    async fault => {
      const context = await startWithCachedBands();
      context.router.faults.inject('SetEnable', fault);

      await setGuestEnabled(context.app, context.routerId, true);

      expect(listCachedStates(context)).toEqual([true, true, true]);
      expect(listWritePaths(context)).toHaveLength(1);
    },
  );

  test.each([
    ['unexpectedDocument', 'writeNotApplied'],
    ['oversizedBody', 'writeNotApplied'],
    [{ soapFault: 606 }, 'permissionDenied'],
  ] as const)('under fault %j fails with %s and keeps the cache', async (fault, code) => {
    const context = await startWithCachedBands();
    context.router.faults.inject('SetEnable', fault);

    await expect(setGuestEnabled(context.app, context.routerId, true)).rejects.toMatchObject({
      code,
    });
    expect(listCachedStates(context)).toEqual([true, true, false]);
  });

  test('sends nothing after the certificate has changed', async () => {
    const { app, router, routerId } = await startWithCachedBands();
    await router.changeCertificate();

    await expect(setGuestEnabled(app, routerId, true)).rejects.toMatchObject({
      code: 'certificateMismatch',
    });
    expect(listWritePaths({ router })).toEqual([]);
  });
});

describe('switchWifiBand', () => {
  test('switches the 6 GHz radio and no other', async () => {
    const { app, router, routerId } = await startTestApp({ profile: '5690' });

    await switchWifiBand(app, routerId, { band: '6', instance: 3, enabled: false });

    expect(router.wifi.radios.map(radio => radio.isEnabled)).toEqual([true, true, false]);
  });

  test('returns confirmed when the phone loses the reply and moves to another radio', async () => {
    const context = await startWithCachedBands();

    const outcome = await switchWifiBand(context.app, context.routerId, PHONE_RADIO_OFF);

    expect(outcome).toBe('confirmed');
    expect(listCachedStates(context)).toEqual([true, false, false]);
    expect(listWritePaths(context)).toHaveLength(1);
  });

  test('returns disconnected when the phone leaves the network before a reply', async () => {
    const { app, network, router, routerId } = await startWithCachedBands();
    router.faults.inject('SetEnable', 'silence');

    const outcome = switchWifiBand(app, routerId, PHONE_RADIO_OFF);
    await waitUntil(() => listWritePaths({ router }).length > 0);
    network.moveTo('away');

    expect(await outcome).toBe('disconnected');
  });

  test('fails when the router was unreachable before the write', async () => {
    const { app, network, routerId } = await startWithCachedBands();
    network.moveTo('away');

    await expect(switchWifiBand(app, routerId, PHONE_RADIO_OFF)).rejects.toMatchObject({
      code: 'unreachable',
    });
  });
});
