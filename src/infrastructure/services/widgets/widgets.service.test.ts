import { addSecondRouter } from '../../../../dev/testing/test-app';
import { waitUntil } from '../../../../dev/testing/wait-until';
import { startWidgetApp } from '../../../../dev/testing/widget-app';
import type { WidgetTap } from '../../../domain/widgets/widget';
import { clearCalls } from '../../queries/calls.query';
import { deleteRouter } from '../routers/routers.service';
import { findWidgetConfig } from './widget-configs';
import { configureWidget } from './widgets.service';

const SWITCH_ON: WidgetTap = { type: 'switch', itemIndex: 0, on: true };
const SWITCH_OFF: WidgetTap = { type: 'switch', itemIndex: 0, on: false };

describe('the calls widget', () => {
  test('counts the missed calls of the last 24 hours after a poll', async () => {
    const { app, routerId, router, platform, getContent } = await startWidgetApp('calls');
    await clearCalls(app, routerId);
    router.calls.add({ type: 'missed', date: new Date(Date.now() - 48 * 3600_000) });
    router.calls.add({ type: 'incoming' });
    router.calls.add({ type: 'missed' });

    await platform.scheduler.runTask();

    expect(getContent()).toHaveProperty('counters.0.countText', '1');
  });

  test('counts a new voicemail after a poll', async () => {
    const { router, platform, getContent } = await startWidgetApp('calls');
    router.voicemail.addMessage({});

    await platform.scheduler.runTask();

    expect(getContent()).toHaveProperty('counters.1.countText', '3');
  });

  test('holds no name or number of a caller', async () => {
    const { router, sendEvent, getContent } = await startWidgetApp('calls');
    router.voicemail.addMessage({ name: 'Chimney sweep', number: '03023125177' });

    await sendEvent({ type: 'update' });

    expect(JSON.stringify(getContent())).not.toMatch(/Chimney|23125177/);
  });
});

describe('the switch widget', () => {
  test('switches guest WiFi on', async () => {
    const { router, sendTap, getContent } = await startWidgetApp('switch', 'Guest WiFi');

    await sendTap(SWITCH_ON);

    expect(router.wifi.guest.isEnabled).toBe(true);
    expect(getContent()).toMatchObject({ tile: { stateText: 'On', control: { tap: SWITCH_OFF } } });
  });

  test('has no control for guest WiFi while every radio is off', async () => {
    const { router, sendEvent, getContent } = await startWidgetApp('switch', 'Guest WiFi');
    router.wifi.radios.forEach(radio => (radio.isEnabled = false));

    await sendEvent({ type: 'update' });

    expect(getContent()).toHaveProperty('tile.stateText', 'WiFi is off');
    expect(getContent()).not.toHaveProperty('tile.control');
  });

  test('switches an answering machine off', async () => {
    const { router, sendTap } = await startWidgetApp('switch', 'Family');

    await sendTap(SWITCH_OFF);

    expect(router.voicemail.machines[0]?.isEnabled).toBe(false);
  });

  test('switches its own rule after an earlier rule was deleted', async () => {
    const { router, sendTap } = await startWidgetApp('switch', 'Call block 2');
    router.diversions.rules.shift();
    router.diversions.rules.forEach(rule => (rule.isEnabled = false));

    await sendTap(SWITCH_ON);

    expect(router.diversions.rules.slice(0, 2)).toMatchObject([
      { isEnabled: true },
      { isEnabled: false },
    ]);
  });

  test('switches no other rule when its diversion was deleted', async () => {
    const { router, sendTap, getContent } = await startWidgetApp('switch', 'Diversion 1');
    router.diversions.rules.shift();

    await sendTap(SWITCH_ON);

    expect(router.requests.findByName('SetDeflectionEnable')).toEqual([]);
    expect(getContent()).toHaveProperty('tile.stateText', 'Not on the router');
  });

  test('holds no number of its diversion', async () => {
    const { router, getContent } = await startWidgetApp('switch', 'Diversion 1');

    expect(JSON.stringify(getContent())).not.toContain(
      router.diversions.rules[0]!.target.slice(-7),
    );
  });
});

describe('every widget', () => {
  test('shows that a poll did not reach the router', async () => {
    const { network, platform, getContent } = await startWidgetApp('switch', 'Guest WiFi');
    network.moveTo('away');

    await platform.scheduler.runTask();

    expect(getContent()).toHaveProperty('status.notice.text', 'Offline');
  });

  test('is drawn again at a new size', async () => {
    const { sendEvent, listDrawings } = await startWidgetApp('calls');
    const drawingCount = listDrawings().length;

    await sendEvent({ type: 'resize' });

    expect(listDrawings()).toHaveLength(drawingCount + 1);
  });

  test('loses its configuration when it is deleted', async () => {
    const { app, widget, sendEvent } = await startWidgetApp('calls');

    await sendEvent({ type: 'delete' });

    expect(findWidgetConfig(app, widget.id)).toBeUndefined();
  });

  test('shows nothing of a deleted router', async () => {
    const { app, routerId, getContent } = await startWidgetApp('switch', 'Guest WiFi');

    await deleteRouter(app, routerId);
    await waitUntil(() => getContent()?.layout !== 'tile');

    expect(getContent()).toMatchObject({ layout: 'message', title: 'Not set up' });
  });

  test('names the second router after it is configured for it', async () => {
    const context = await startWidgetApp('calls');
    const { routerId } = await addSecondRouter(context);

    await configureWidget(context.app, { widget: context.widget, config: { routerId, items: [] } });

    expect(context.getContent()).toHaveProperty(
      'status.timeText',
      expect.stringMatching(/Parents$/),
    );
  });
});
