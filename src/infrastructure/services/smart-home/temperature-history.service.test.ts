import { SAMPLE_AINS, startSmartHomeApp } from '../../../../dev/testing/smart-home-app';
import { launchApp, startTestApp } from '../../../../dev/testing/test-app';
import { getTemperatureHistoryStore } from '../../../data/store/smart-home.store';
import { HOUR_MS } from '../../../domain/smart-home/stat-series';
import { recordTemperatureHistoryIfDue } from './temperature-history.service';

const { thermostat, socket } = SAMPLE_AINS;
const deviceNames = ['Living room', 'Washing machine', 'Reading lamp'];

test('sends no request without cached devices', async () => {
  const { app, router, routerId } = await startTestApp();

  await recordTemperatureHistoryIfDue(app, routerId);

  expect(router.requests.entries).toEqual([]);
});

test('requests only the devices that measure temperature', async () => {
  const { app, routerId, listSentValues } = await startSmartHomeApp({ deviceNames });

  await recordTemperatureHistoryIfDue(app, routerId);

  expect(listSentValues('getbasicdevicestats', 'ain')).toEqual([thermostat, socket]);
});

test('sends no request within 12 hours, also after a relaunch', async () => {
  const { app, phone, router, routerId } = await startSmartHomeApp();
  await recordTemperatureHistoryIfDue(app, routerId);
  router.requests.clear();

  await recordTemperatureHistoryIfDue((await launchApp(phone)).app, routerId);

  expect(router.requests.entries).toEqual([]);
});

test('requests a device again after 12 hours', async () => {
  const { app, router, routerId, listSentValues } = await startSmartHomeApp({ deviceNames });
  await recordTemperatureHistoryIfDue(app, routerId);
  await getTemperatureHistoryStore(app.storage, routerId, socket).update(history => ({
    ...history,
    recordedAt: history.recordedAt - 12 * HOUR_MS,
  }));
  router.requests.clear();

  await recordTemperatureHistoryIfDue(app, routerId);

  expect(listSentValues('getbasicdevicestats', 'ain')).toEqual([socket]);
});

test.each([{ status: 400 }, 'truncatedBody'] as const)(
  'continues with the next device after the fault %j',
  async fault => {
    const { app, router, routerId } = await startSmartHomeApp({ deviceNames });
    router.faults.inject('getbasicdevicestats', fault, 1);

    await recordTemperatureHistoryIfDue(app, routerId);

    expect(getTemperatureHistoryStore(app.storage, routerId, socket).getState().values).toContain(
      19.5,
    );
  },
);

test('stays due when the connection fails', async () => {
  const { app, router, routerId } = await startSmartHomeApp({ deviceNames });
  router.faults.inject('getbasicdevicestats', 'reset');
  await expect(recordTemperatureHistoryIfDue(app, routerId)).rejects.toMatchObject({
    code: 'connectionLost',
  });
  router.faults.clear();

  await recordTemperatureHistoryIfDue(app, routerId);

  expect(getTemperatureHistoryStore(app.storage, routerId, thermostat).getState().values).toContain(
    20.5,
  );
});

test('keeps the history through polls with 3, 1 and 3 devices', async () => {
  const { app, router, routerId, pollDevices } = await startSmartHomeApp({ deviceNames });
  const allDevices = router.smartHome.devices;
  await recordTemperatureHistoryIfDue(app, routerId);

  router.smartHome.keepDevices('Reading lamp');
  await pollDevices();
  await recordTemperatureHistoryIfDue(app, routerId);
  router.smartHome.devices = allDevices;
  await pollDevices();

  expect(getTemperatureHistoryStore(app.storage, routerId, thermostat).getState().values).toContain(
    20.5,
  );
});
