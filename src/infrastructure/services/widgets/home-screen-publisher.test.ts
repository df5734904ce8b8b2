import { launchHeadless } from '../../../../dev/testing/running-app';
import { SAMPLE_AINS, startSmartHomeApp } from '../../../../dev/testing/smart-home-app';
import type { TestApp } from '../../../../dev/testing/test-app';
import { waitUntil } from '../../../../dev/testing/wait-until';
import { toggleFavoriteDevice } from '../../queries/smart-devices.query';
import { updateSettings } from '../app/settings.service';
import { deleteRouter } from '../routers/routers.service';
import { getHomeScreenPublisher } from './home-screen-publisher';

async function startPublishingApp(deviceNames = ['Coffee machine']) {
  const context = await startSmartHomeApp({ deviceNames, device: { operatingSystem: 'ios' } });
  const publisher = getHomeScreenPublisher(context.app);
  publisher.start();
  await publisher.publishChanges();
  return { ...context, publisher };
}

function readSnapshot({ widgetSnapshot }: TestApp['platform']): unknown {
  return JSON.parse(widgetSnapshot.writtenTexts.at(-1)!);
}

function listShortcutTitles({ shortcutMenu }: TestApp['platform']): string[] {
  return shortcutMenu.shortcuts.map(shortcut => shortcut.title);
}

describe('the iOS snapshot', () => {
  test('has exactly the fields that the widget extension decodes', async () => {
    const { app, platform, routerId } = await startPublishingApp();

    expect(readSnapshot(platform)).toEqual({
      version: 1,
      devices: [
        {
          id: `${routerId}/08761 0200002`,
          name: 'Coffee machine',
          routerName: app.routers.getRouter(routerId).name,
          kind: 'socket',
          stateText: 'Off',
          isActive: false,
          isFavorite: false,
          isOffline: false,
          updatedAt: expect.any(Number) as number,
          link: `boxline://routers/${routerId}/smart-device/08761%200200002`,
        },
      ],
    });
  });

  test('lists a favourite first', async () => {
    const { app, platform, routerId, publisher } = await startPublishingApp([
      'Living room',
      'Reading lamp',
    ]);

    await toggleFavoriteDevice(app, routerId, SAMPLE_AINS.lamp);
    await publisher.publishChanges();

    expect(readSnapshot(platform)).toMatchObject({
      devices: [{ name: 'Reading lamp', isFavorite: true }, { name: 'Living room' }],
    });
  });

  test('is not written again while it is unchanged', async () => {
    const { platform, publisher } = await startPublishingApp();

    await publisher.publishChanges();

    expect(platform.widgetSnapshot.writtenTexts).toHaveLength(1);
  });

  test('follows a background poll', async () => {
    const { phone, router } = await startPublishingApp();
    const { platform } = await launchHeadless(phone);
    router.smartHome.getDevice('Coffee machine').isOn = true;

    await platform.scheduler.runTask();

    expect(readSnapshot(platform)).toMatchObject({ devices: [{ isActive: true }] });
  });

  test('marks the devices of an unreachable router', async () => {
    const { phone, network } = await startPublishingApp();
    const { platform } = await launchHeadless(phone);
    network.moveTo('away');

    await platform.scheduler.runTask();

    expect(readSnapshot(platform)).toMatchObject({ devices: [{ isOffline: true }] });
  });

  test('drops the devices of a deleted router', async () => {
    const { app, platform, routerId } = await startPublishingApp();

    await deleteRouter(app, routerId);
    await waitUntil(() => platform.widgetSnapshot.writtenTexts.length > 1);

    expect(readSnapshot(platform)).toEqual({ version: 1, devices: [] });
  });
});

describe('the shortcuts', () => {
  test('gain the earliest favourite device', async () => {
    const { app, platform, routerId } = await startPublishingApp(['Living room', 'Reading lamp']);

    await toggleFavoriteDevice(app, routerId, SAMPLE_AINS.lamp);
    await toggleFavoriteDevice(app, routerId, SAMPLE_AINS.thermostat);
    await waitUntil(() => listShortcutTitles(platform).length > 3);

    expect(listShortcutTitles(platform)).toEqual([
      'Missed calls',
      'Voicemail',
      'Guest QR code',
      'Reading lamp',
    ]);
  });

  test('follow the language', async () => {
    const { app, platform } = await startPublishingApp();

    await updateSettings(app, { language: 'de' });
    await waitUntil(() => listShortcutTitles(platform)[0] !== 'Missed calls');

    expect(listShortcutTitles(platform)).toEqual([
      'Verpasste Anrufe',
      'Nachrichten',
      'Gast-QR-Code',
    ]);
  });

  test('disappear with the last router', async () => {
    const { app, platform, routerId, publisher } = await startPublishingApp();

    await deleteRouter(app, routerId);
    await publisher.publishChanges();

    expect(listShortcutTitles(platform)).toEqual([]);
  });
});
