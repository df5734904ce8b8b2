import { startAppWithComputer } from '../../../../dev/testing/test-agent';
import { hostsQuery } from '../../queries/hosts.query';
import { getWakeDeadlinesStore, wakeComputer } from './wake.service';

const WAKE_ACTION = 'X_AVM-DE_WakeOnLANByMACAddress';

test('wakes through the router without contacting the agent', async () => {
  const { app, agent, computer, router } = await startAppWithComputer();

  await wakeComputer(app, computer);

  expect(router.hosts.wakeRequests).toEqual(['02:1A:2B:3C:00:1E']);
  expect(agent.requests).toEqual([]);
});

test('waits for a computer that the router lists as inactive', async () => {
  const { app, computer, router, routerId } = await startAppWithComputer();
  router.hosts.getByName('Study PC').isActive = false;
  await hostsQuery.fetch(app, routerId);

  await wakeComputer(app, computer);

  expect(Object.keys(getWakeDeadlinesStore(app).getState())).toEqual([computer.id]);
});

test('does not wait for a computer that the router still lists as active', async () => {
  const { app, computer, routerId } = await startAppWithComputer();
  await hostsQuery.fetch(app, routerId);

  await wakeComputer(app, computer);

  expect(getWakeDeadlinesStore(app).getState()).toEqual({});
});

test.each([
  [{ soapFault: 606 }, 'permissionDenied'],
  ['lostReply', 'outcomeUnknown'],
] as const)('does not wait after the router fault %j', async (fault, expectedCode) => {
  const { app, computer, router } = await startAppWithComputer();
  router.faults.inject(WAKE_ACTION, fault);

  await expect(wakeComputer(app, computer)).rejects.toMatchObject({ code: expectedCode });
  expect(getWakeDeadlinesStore(app).getState()).toEqual({});
});
