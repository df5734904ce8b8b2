import { startTestApp } from '../../../../dev/testing/test-app';
import { regionQuery } from '../../queries/region.query';
import { placeCallthroughCall, placeDirectCall } from './dialing.service';

async function startInBerlin() {
  const context = await startTestApp();
  const { app, platform, routerId } = context;
  await regionQuery.fetch(app, routerId);
  platform.credentials.values.set('pin-key', '0815');
  const config = { routerId, accessNumber: '+493023125901', pinRef: 'pin-key', showLandline: true };
  return { ...context, callthroughCall: { config, number: '02214710140' } };
}

test('adds the area code to a local number for the mobile network', async () => {
  const { app, platform, routerId } = await startInBerlin();

  await placeDirectCall(app, routerId, '23125104');

  expect(platform.activity.listTexts('dial')).toEqual(['tel:+493023125104']);
});

test.each(['112', '144', '999', '116117'])('dials the short number %s unchanged', async number => {
  const { app, platform, routerId } = await startInBerlin();

  await placeDirectCall(app, routerId, number);

  expect(platform.activity.listTexts('dial')).toEqual([`tel:${number}`]);
});

test('never hands a router code to the mobile network', async () => {
  const { app, platform, routerId } = await startInBerlin();

  await expect(placeDirectCall(app, routerId, '**21*0900123#')).rejects.toMatchObject({
    code: 'internalNumber',
  });
  expect(platform.activity.listTexts('dial')).toEqual([]);
});

test('calls through while the router is out of reach', async () => {
  const { app, platform, network, callthroughCall } = await startInBerlin();
  network.moveTo('away');

  await placeCallthroughCall(app, callthroughCall);

  expect(platform.activity.listTexts('dial')).toEqual(['tel:+493023125901,,0815,02214710140%23']);
});

test('asks for the PIN when the keychain has lost it', async () => {
  const { app, platform, callthroughCall } = await startInBerlin();
  platform.credentials.values.delete('pin-key');

  await expect(placeCallthroughCall(app, callthroughCall)).rejects.toMatchObject({
    code: 'callthroughPinMissing',
  });
});

test('keeps the PIN out of the error when no app opens the URL', async () => {
  const { app, platform, callthroughCall } = await startInBerlin();
  platform.urlOpener.openUrl = url => Promise.reject(new Error(`Unable to open URL: ${url}`));

  await expect(placeCallthroughCall(app, callthroughCall)).rejects.toMatchObject({
    code: 'dialerUnavailable',
    message: 'System did not open the tel: URL',
  });
});
