import { startFreshApp } from '../../../../dev/testing/test-app';
import { getDeviceIconsStore } from '../../../data/store/device-icons.store';
import { resetDeviceIcons, setDeviceIcon } from './device-icons.service';

async function startWithTwoChoices() {
  const { app } = await startFreshApp();
  await setDeviceIcon(app, { mac: '02:00:00:00:00:01', name: 'Hall', iconClass: 'camera' });
  await setDeviceIcon(app, { mac: '02:00:00:00:00:02', name: 'Garage', iconClass: 'car' });
  return app;
}

test('setDeviceIcon without iconClass removes only the choice for that device', async () => {
  const app = await startWithTwoChoices();

  await setDeviceIcon(app, { mac: '02:00:00:00:00:01', name: 'Hall', iconClass: undefined });

  expect(getDeviceIconsStore(app.storage).getState()).toEqual({
    '02:00:00:00:00:02': { name: 'Garage', iconClass: 'car' },
  });
});

test('resetDeviceIcons removes every choice', async () => {
  const app = await startWithTwoChoices();

  await resetDeviceIcons(app);

  expect(getDeviceIconsStore(app.storage).getState()).toEqual({});
});
