import { launchApp, startTestApp } from '../../../../dev/testing/test-app';
import { getCallthroughStore } from '../../../data/store/callthrough.store';
import { deleteRouter } from '../routers/routers.service';
import { confirmWithholding, removeCallthrough, saveCallthrough } from './callthrough.service';

const SETTINGS = { accessNumber: '+493023125901', pin: '0815', showLandline: true };
const WITHHELD_SETTINGS = { ...SETTINGS, showLandline: false };

async function startWithCallthrough() {
  const context = await startTestApp();
  const { app, platform, routerId } = context;
  await saveCallthrough(app, routerId, SETTINGS);
  return {
    ...context,
    getConfig: () => getCallthroughStore(app.storage, routerId).getState(),
    getStoredPin: () => platform.credentials.values.get(`routers/${routerId}/callthrough-pin`),
  };
}

test('stores a reference to the PIN and not the PIN', async () => {
  const { phone, routerId } = await startWithCallthrough();

  const { app } = await launchApp(phone);

  expect(getCallthroughStore(app.storage, routerId).getState()).toEqual({
    routerId,
    accessNumber: '+493023125901',
    pinRef: `routers/${routerId}/callthrough-pin`,
    showLandline: true,
  });
  expect([...phone.openMap('storage').values()].join()).not.toContain('"0815"');
});

test('keeps the stored PIN when the new one is empty', async () => {
  const { app, routerId, getStoredPin } = await startWithCallthrough();

  await saveCallthrough(app, routerId, { ...SETTINGS, pin: '' });

  expect(getStoredPin()).toBe('0815');
});

test('keeps showing the landline number until a test call is confirmed', async () => {
  const { app, routerId, getConfig } = await startWithCallthrough();

  const result = await saveCallthrough(app, routerId, WITHHELD_SETTINGS);

  expect([result, getConfig()?.showLandline]).toEqual(['needsTestCall', true]);
});

test('needs no second test call after a confirmed one', async () => {
  const { app, routerId, getConfig } = await startWithCallthrough();
  await confirmWithholding(app, routerId);

  const result = await saveCallthrough(app, routerId, WITHHELD_SETTINGS);

  expect([result, getConfig()?.showLandline]).toEqual(['complete', false]);
});

test('saves nothing while the keychain is locked', async () => {
  const { app, platform, routerId } = await startTestApp();
  platform.credentials.failure = new Error('Locked');

  await expect(saveCallthrough(app, routerId, SETTINGS)).rejects.toMatchObject({
    code: 'keychainUnavailable',
  });
  expect(getCallthroughStore(app.storage, routerId).getState()).toBeNull();
});

test('removes the settings and the PIN', async () => {
  const { app, routerId, getConfig, getStoredPin } = await startWithCallthrough();

  await removeCallthrough(app, routerId);

  expect([getConfig(), getStoredPin()]).toEqual([null, undefined]);
});

test('deleting the router removes the PIN', async () => {
  const { app, routerId, getStoredPin } = await startWithCallthrough();

  await deleteRouter(app, routerId);

  expect(getStoredPin()).toBeUndefined();
});
