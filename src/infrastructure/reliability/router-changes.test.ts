import { reloadQuery } from '../../../dev/testing/operations/operation';
import { ROUTER_READS } from '../../../dev/testing/operations/reads';
import { repeatAfterChange, runAfterChange } from '../../../dev/testing/operations/run-operation';
import { ROUTER_WRITES } from '../../../dev/testing/operations/writes';
import { startSimulatedApp } from '../../../dev/testing/simulated-app';
import { regionQuery } from '../queries/region.query';

const NO_DAMAGE = { isWithinTimeout: true, isCacheDamaged: false };

describe.each([
  ...ROUTER_READS.map(operation => ({ operation, writeCount: 0 })),
  ...ROUTER_WRITES.map(operation => ({ operation, writeCount: 1 })),
])('$operation.name', ({ operation, writeCount }) => {
  test('succeeds after the session has expired', async () => {
    const outcome = await repeatAfterChange(operation, router => router.expireSessions());

    expect(outcome).toEqual({ ...NO_DAMAGE, result: 'success', writeCount });
  });

  test('reports the router as unreachable during a restart', async () => {
    const outcome = await runAfterChange(operation, router => router.restart(180_000));

    expect(outcome).toEqual({ ...NO_DAMAGE, result: 'unreachable', writeCount: 0 });
  });

  test('succeeds after a restart', async () => {
    const outcome = await repeatAfterChange(operation, router => router.restart(0));

    expect(outcome).toEqual({ ...NO_DAMAGE, result: 'success', writeCount });
  });

  test('reports a missing right, unless it needs none', async () => {
    const { resultWithoutRights = 'permissionDenied' } = operation;

    const outcome = await runAfterChange(operation, router => (router.accounts.owner.rights = []));

    expect(outcome).toMatchObject({ ...NO_DAMAGE, result: resultWithoutRights });
    expect(outcome.writeCount).toBeLessThanOrEqual(writeCount);
  });

  test('stops at a changed certificate', async () => {
    const outcome = await runAfterChange(operation, router => router.changeCertificate());

    expect(outcome).toEqual({ ...NO_DAMAGE, result: 'certificateMismatch', writeCount: 0 });
  });
});

test('the area code survives the loss of the right to read it', async () => {
  const context = await startSimulatedApp();
  await reloadQuery(context, regionQuery);
  context.router.accounts.owner.rights = [];

  const region = await reloadQuery(context, regionQuery);

  expect(region).toMatchObject({ countryCode: '49', areaCode: '030' });
});
