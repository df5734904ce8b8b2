import { SAMPLE_AINS, startSmartHomeApp } from '../../../../dev/testing/smart-home-app';
import { waitUntil } from '../../../../dev/testing/wait-until';
import type { DeviceCommand } from '../../../domain/smart-home/device-command';
import { getCommandScheduler } from './device-commands.service';

const { thermostat, lamp, blind } = SAMPLE_AINS;

function createTargetCommand(target: number): DeviceCommand {
  return { ain: thermostat, type: 'target', target };
}

async function startScheduler() {
  const context = await startSmartHomeApp();
  return { ...context, scheduler: getCommandScheduler(context.app, context.routerId) };
}

/** The debounce timer that `submitCommand` starts never fires, as in a paused app. */
function submitWithPausedTimer(submitCommand: () => Promise<void>): Promise<void> {
  jest.useFakeTimers();
  const submission = submitCommand();
  jest.useRealTimers();
  return submission;
}

test('sends only the last of ten quick targets', async () => {
  const { scheduler, listSentValues } = await startScheduler();
  const commands = [21.5, 22, 22.5, 23, 23.5, 24, 24.5, 25, 25.5, 26].map(createTargetCommand);

  await Promise.all(commands.map(command => scheduler.submitCommand(command)));

  expect(listSentValues('sethkrtsoll', 'param')).toEqual(['52']);
});

test('does not let one device’s command replace another’s', async () => {
  const { scheduler, router } = await startScheduler();

  await Promise.all([
    scheduler.submitCommand({ ain: lamp, type: 'level', percent: 20 }),
    scheduler.submitCommand({
      ain: router.smartHome.getDevice('Stair light').ain,
      type: 'level',
      percent: 30,
    }),
  ]);

  expect(router.smartHome.getDevice('Reading lamp').levelPercent).toBe(20);
});

test('drops a debounced position when the blind is stopped', async () => {
  const { scheduler, router } = await startScheduler();

  await Promise.all([
    scheduler.submitCommand({ ain: blind, type: 'position', percent: 90 }),
    scheduler.submitCommand({ ain: blind, type: 'move', direction: 'stop' }),
  ]);

  expect(router.requests.entries.map(request => request.name)).toEqual(['setblind']);
});

test('ends on the last target when an earlier request is slow', async () => {
  const { scheduler, router } = await startScheduler();
  router.faults.latencyMs = 200;
  const slowSubmission = scheduler.submitCommand(createTargetCommand(22));
  await waitUntil(() => router.requests.entries.length === 1);
  router.faults.latencyMs = 0;

  const lastSubmission = scheduler.submitCommand(createTargetCommand(23));
  scheduler.flushCommands();
  await Promise.all([slowSubmission, lastSubmission]);

  expect(router.smartHome.getDevice('Living room').targetCode).toBe(46);
});

test('sends at once when the app goes to the background', async () => {
  const { scheduler, platform, listSentValues } = await startScheduler();
  const submission = submitWithPausedTimer(() => scheduler.submitCommand(createTargetCommand(22)));

  platform.lifecycle.setForeground(false);
  await submission;

  expect(listSentValues('sethkrtsoll', 'param')).toEqual(['44']);
});

test('keeps a command pending through a poll', async () => {
  const { scheduler, pollDevices } = await startScheduler();
  void Promise.allSettled([
    submitWithPausedTimer(() => scheduler.submitCommand(createTargetCommand(22))),
  ]);

  await pollDevices();

  expect(scheduler.pendingCommands.getState()).toMatchObject([{ target: 22 }]);
});

test('drops a command that the router refuses', async () => {
  const { scheduler, router } = await startScheduler();
  router.faults.inject('setsimpleonoff', { status: 500 });

  await expect(
    scheduler.submitCommand({ ain: lamp, type: 'switch', on: false }),
  ).rejects.toMatchObject({ code: 'routerRefused' });
  expect(scheduler.pendingCommands.getState()).toEqual([]);
});
