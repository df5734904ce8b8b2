import { startTestApp } from '../../../dev/testing/test-app';
import { changeGuestCredentials, guestAccessQuery } from './guest-access.query';
import { wifiQuery } from './wifi.query';

const CREDENTIALS = { ssid: 'Tom & <Jerry>', password: `a"b'c&amp;\\d` };

test.each(['7590', '5690', '7490'] as const)(
  'credentials with markup characters read back unchanged on the %s',
  async profile => {
    const { app, routerId } = await startTestApp({ profile });

    await changeGuestCredentials(app, routerId, CREDENTIALS);

    expect(await guestAccessQuery.fetch(app, routerId)).toEqual({
      ...CREDENTIALS,
      security: 'wpa',
      isHidden: false,
    });
  },
);

test('a change leaves the 6 GHz radio at instance 3 untouched', async () => {
  const { app, router, routerId } = await startTestApp({ profile: '5690' });

  await changeGuestCredentials(app, routerId, CREDENTIALS);

  expect(router.wifi.radios[2]).toMatchObject({
    ssid: 'Lindenweg',
    passphrase: '48213377120954668012',
  });
});

test('a change of the password alone does not write the ssid', async () => {
  const { app, router, routerId } = await startTestApp();

  await changeGuestCredentials(app, routerId, { password: 'new-password' });

  expect(router.requests.findByName('SetSSID')).toEqual([]);
});

test('the cache holds the accepted password when the router refuses the ssid', async () => {
  const { app, router, routerId } = await startTestApp();
  await guestAccessQuery.fetch(app, routerId);
  router.faults.inject('SetSSID', { soapFault: 402 });

  await expect(changeGuestCredentials(app, routerId, CREDENTIALS)).rejects.toMatchObject({
    code: 'routerRefused',
  });
  expect(guestAccessQuery.getData(app, routerId)).toMatchObject({
    ssid: 'Lindenweg Guests',
    password: CREDENTIALS.password,
  });
});

test('a lost reply to the first write neither repeats it nor stops the second', async () => {
  const { app, router, routerId } = await startTestApp();
  router.faults.inject('SetSecurityKeys', 'lostReply');

  await changeGuestCredentials(app, routerId, CREDENTIALS);

  expect(router.requests.findByName('SetSecurityKeys')).toHaveLength(1);
  expect(router.wifi.guest.ssid).toBe('Tom & <Jerry>');
});

test.each([
  ['None', 'open'],
  ['OWETrans', 'open'],
  ['Basic', 'wep'],
  ['11iandWPA3', 'wpa'],
])('beacon type %s has the security %s', async (beaconType, security) => {
  const { app, router, routerId } = await startTestApp();
  router.wifi.guest.beaconType = beaconType;

  expect(await guestAccessQuery.fetch(app, routerId)).toMatchObject({ security });
});

test('the stored records hold the ssid and not the passphrase', async () => {
  const { app, platform, routerId } = await startTestApp();

  await guestAccessQuery.fetch(app, routerId);
  await wifiQuery.fetch(app, routerId);

  const storedText = JSON.stringify(await platform.keyValueStore.readAll());
  expect(storedText).toContain('Lindenweg Guests');
  expect(storedText).not.toContain('apple-pie-at-four');
});
