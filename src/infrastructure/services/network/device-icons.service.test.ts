import { startTestApp } from '../../../../dev/testing/test-app';
import { getDeviceIconsStore } from '../../../data/store/device-icons.store';
import { resetDeviceIcons, setDeviceIcon } from './device-icons.service';

const CAMERA = { mac: '02:00:00:00:00:01', name: 'Hall' };

async function startWithTwoChoices() {
  const { app, routerId } = await startTestApp();
  await setDeviceIcon(app, routerId, { ...CAMERA, iconClass: 'camera' });
  await setDeviceIcon(app, routerId, {
    mac: '02:00:00:00:00:02',
    name: 'Garage',
    iconClass: 'car',
  });
  return { app, routerId };
}

test('setDeviceIcon without iconClass removes only the choice for that device', async () => {
  const { app, routerId } = await startWithTwoChoices();

  await setDeviceIcon(app, routerId, { ...CAMERA, iconClass: undefined });

  expect(getDeviceIconsStore(app.storage, routerId).getState()).toEqual({
    '02:00:00:00:00:02': { name: 'Garage', iconClass: 'car' },
  });
});

test('resetDeviceIcons removes every choice', async () => {
  const { app, routerId } = await startWithTwoChoices();

  await resetDeviceIcons(app, routerId);

  expect(getDeviceIconsStore(app.storage, routerId).getState()).toEqual({});
});
