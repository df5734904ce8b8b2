import { addSecondRouter, launchApp, startTestApp } from '../../../../dev/testing/test-app';
import {
  getDeviceIconsStore,
  getLegacyDeviceIconsStore,
} from '../../../data/store/device-icons.store';
import { hostsQuery } from '../../queries/hosts.query';
import { migrateDeviceIcons } from './device-icons.migration';
import { setDeviceIcon } from './device-icons.service';

const MAC = '02:1A:2B:3C:00:1E';
const LEGACY_ICONS = { [MAC]: { iconClass: 'server', name: 'Study PC' } } as const;

async function startWithLegacyIcons() {
  const context = await startTestApp();
  const { routerId: secondRouterId } = await addSecondRouter(context);
  await getLegacyDeviceIconsStore(context.app.storage).update(() => LEGACY_ICONS);
  return { ...context, secondRouterId };
}

test('moves an icon only to the router that lists its device', async () => {
  const { app, routerId, secondRouterId } = await startWithLegacyIcons();
  await hostsQuery.fetch(app, routerId);

  await migrateDeviceIcons(app);

  expect(getDeviceIconsStore(app.storage, routerId).getState()).toEqual(LEGACY_ICONS);
  expect(getDeviceIconsStore(app.storage, secondRouterId).getState()).toEqual({});
});

test('copies the icon of an unlisted device to every router', async () => {
  const { app, routerId, secondRouterId } = await startWithLegacyIcons();

  await migrateDeviceIcons(app);

  expect(getDeviceIconsStore(app.storage, routerId).getState()).toEqual(LEGACY_ICONS);
  expect(getDeviceIconsStore(app.storage, secondRouterId).getState()).toEqual(LEGACY_ICONS);
});

test('keeps a newer choice in the router’s own record', async () => {
  const { app, routerId } = await startWithLegacyIcons();
  await setDeviceIcon(app, routerId, { mac: MAC, name: 'Study PC', iconClass: 'laptop' });

  await migrateDeviceIcons(app);

  expect(getDeviceIconsStore(app.storage, routerId).getState()[MAC]?.iconClass).toBe('laptop');
});

test('keeps the legacy record when a router’s record cannot be written', async () => {
  const { app, platform } = await startWithLegacyIcons();
  jest.spyOn(platform.keyValueStore, 'write').mockRejectedValueOnce(new Error('Disk is full'));

  await expect(migrateDeviceIcons(app)).rejects.toMatchObject({ code: 'storageFailed' });

  expect(getLegacyDeviceIconsStore(app.storage).getState()).toEqual(LEGACY_ICONS);
});

test('a launch empties the legacy record', async () => {
  const { phone } = await startWithLegacyIcons();

  const { platform } = await launchApp(phone);

  expect(platform.keyValueStore.values.get('device-icons')).toBe('{"version":1,"data":{}}');
});
