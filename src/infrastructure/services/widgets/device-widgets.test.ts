import { SAMPLE_AINS } from '../../../../dev/testing/smart-home-app';
import { waitUntil } from '../../../../dev/testing/wait-until';
import { startWidgetApp } from '../../../../dev/testing/widget-app';
import type { WidgetTap } from '../../../domain/widgets/widget';
import { sendDeviceCommand } from '../../queries/smart-devices.query';

const REFRESH: WidgetTap = { type: 'refresh' };
const SWITCH_OFF: WidgetTap = { type: 'switch', itemIndex: 0, on: false };

describe('the device widget', () => {
  test('is drawn from the stored cache without a request', async () => {
    const { router, sendEvent, getContent } = await startWidgetApp('device', 'Washing machine');

    await sendEvent({ type: 'resize' });

    expect(getContent()).toMatchObject({
      tile: { title: 'Washing machine', control: { isOn: true, tap: SWITCH_OFF } },
    });
    expect(router.requests.entries).toEqual([]);
  });

  test('switches a socket off', async () => {
    const { router, sendTap, getContent } = await startWidgetApp('device', 'Washing machine');

    await sendTap(SWITCH_OFF);

    expect(router.smartHome.getDevice('Washing machine').isOn).toBe(false);
    expect(getContent()).toMatchObject({
      tile: { stateText: 'Off' },
      status: { notice: undefined },
    });
  });

  test('offers half a degree down and up for a thermostat', async () => {
    const { getContent } = await startWidgetApp('device', 'Living room');

    expect(getContent()).toMatchObject({
      tile: {
        control: {
          valueText: '21°',
          buttons: [{ tap: { target: 20.5 } }, { tap: { target: 21.5 } }],
        },
      },
    });
  });

  test('shows a new target as pending before the router has it', async () => {
    const { sendTap, listDrawings } = await startWidgetApp('device', 'Living room');
    const drawingCount = listDrawings().length;

    await sendTap({ type: 'target', itemIndex: 0, target: 21.5 });

    expect(listDrawings()[drawingCount]).toMatchObject({
      tile: { control: { valueText: '21.5°' } },
      status: { notice: { text: 'One moment…' } },
    });
  });

  test('sends only the last of two quick thermostat taps', async () => {
    const { router, sendTap } = await startWidgetApp('device', 'Living room');

    await Promise.all([
      sendTap({ type: 'target', itemIndex: 0, target: 21.5 }),
      sendTap({ type: 'target', itemIndex: 0, target: 22 }),
    ]);

    expect(router.requests.findByName('sethkrtsoll')).toHaveLength(1);
    expect(router.smartHome.getDevice('Living room').targetCode).toBe(44);
  });

  test('has no control for a device that the router cannot reach', async () => {
    const { getContent } = await startWidgetApp('device', 'Shower room');

    expect(getContent()).toMatchObject({
      tile: { stateText: 'Not reachable', control: undefined },
    });
  });

  test('names a device that a tap finds removed', async () => {
    const { router, sendTap, getContent } = await startWidgetApp('device', 'Washing machine');
    router.smartHome.keepDevices('Living room');

    await sendTap(SWITCH_OFF);

    expect(getContent()).toMatchObject({
      tile: { title: 'Washing machine', stateText: 'Not on the router' },
    });
  });

  test('follows a write in the app', async () => {
    const { app, routerId, listDrawings, getContent } = await startWidgetApp(
      'device',
      'Washing machine',
    );
    const drawingCount = listDrawings().length;

    await sendDeviceCommand(app, routerId, { ain: SAMPLE_AINS.socket, type: 'switch', on: false });
    await waitUntil(() => listDrawings().length > drawingCount);

    expect(getContent()).toMatchObject({ tile: { stateText: 'Off' } });
  });
});

describe('a failed tap', () => {
  test('keeps the state and its time while the router is unreachable', async () => {
    const { network, sendTap, getContent } = await startWidgetApp('device', 'Washing machine');
    network.moveTo('away');

    await sendTap(SWITCH_OFF);

    expect(getContent()).toMatchObject({
      tile: { control: { isOn: true } },
      status: { notice: { text: 'Offline' } },
    });
    expect(getContent()).toHaveProperty('status.timeText', expect.stringMatching(/\d:\d\d$/));
  });

  test('is not sent twice after a lost reply', async () => {
    const { router, sendTap, getContent } = await startWidgetApp('device', 'Washing machine');
    router.faults.inject('setswitchoff', 'reset');

    await sendTap(SWITCH_OFF);

    expect(router.requests.findByName('setswitchoff')).toHaveLength(1);
    expect(getContent()).toHaveProperty('status.notice.text', 'Not confirmed');
  });

  test('shows a refusal', async () => {
    const { router, sendTap, getContent } = await startWidgetApp('device', 'Washing machine');
    router.faults.inject('setswitchoff', { status: 400 });

    await sendTap(SWITCH_OFF);

    expect(getContent()).toHaveProperty('status.notice.text', 'Not changed');
  });

  test('is no longer shown after the next poll', async () => {
    const { network, platform, sendTap, getContent } = await startWidgetApp(
      'device',
      'Washing machine',
    );
    network.moveTo('away');
    await sendTap(SWITCH_OFF);
    network.moveTo('home');

    await platform.scheduler.runTask();

    expect(getContent()).toHaveProperty('status.notice', undefined);
  });

  test('sends nothing to a changed certificate', async () => {
    const { router, sendTap, getContent } = await startWidgetApp('device', 'Washing machine');
    await router.changeCertificate();

    await sendTap(SWITCH_OFF);

    expect(router.requests.entries).toEqual([]);
    expect(getContent()).toHaveProperty('status.notice.text', 'Open the app');
  });

  test('shows a missing right', async () => {
    const { router, sendTap, getContent } = await startWidgetApp('device', 'Washing machine');
    router.accounts.owner.rights = ['Phone'];

    await sendTap(REFRESH);

    expect(getContent()).toHaveProperty('status.notice.text', 'Not allowed');
  });
});

describe('the list widget', () => {
  const TITLES = ['Reading lamp', 'Washing machine', 'Bedroom blind'];

  test('lists the devices in the configured order', async () => {
    const { getContent } = await startWidgetApp('deviceList', ...TITLES);

    expect(getContent()).toMatchObject({
      tiles: [{ title: 'Reading lamp' }, { title: 'Washing machine' }, { title: 'Bedroom blind' }],
    });
  });

  test('switches only the device of the tapped row', async () => {
    const { router, sendTap } = await startWidgetApp('deviceList', ...TITLES);

    await sendTap({ type: 'switch', itemIndex: 1, on: false });

    expect(router.smartHome.getDevice('Washing machine').isOn).toBe(false);
    expect(router.smartHome.getDevice('Reading lamp').isOn).toBe(true);
  });

  test('closes a blind', async () => {
    const { router, sendTap } = await startWidgetApp('deviceList', ...TITLES);

    await sendTap({ type: 'move', itemIndex: 2, direction: 'down' });

    expect(router.requests.findByName('setblind')[0]?.fields.get('target')).toBe('close');
  });

  test('keeps its devices through polls with 3, 1 and 3 devices', async () => {
    const { router, platform, getContent } = await startWidgetApp('deviceList', ...TITLES);
    router.smartHome.keepDevices(...TITLES);
    const allDevices = router.smartHome.devices;

    router.smartHome.keepDevices('Reading lamp');
    await platform.scheduler.runTask();
    router.smartHome.devices = allDevices;
    await platform.scheduler.runTask();

    expect(getContent()).toMatchObject({
      tiles: [
        { subject: { kind: 'lamp' } },
        { subject: { kind: 'socket' } },
        { subject: { kind: 'blind' } },
      ],
    });
  });
});
