import { advanceUntilSettled } from '../../../dev/testing/fake-clock';
import { REPLY_FAULTS, type RouterOperation } from '../../../dev/testing/operations/operation';
import { runWithFaultAtEachRequest, toResult } from '../../../dev/testing/operations/run-operation';
import { ROUTER_WRITES } from '../../../dev/testing/operations/writes';
import { startSimulatedApp } from '../../../dev/testing/simulated-app';
import { setGuestEnabled } from '../queries/wifi.query';

/** Returns the write on a router that demands the second factor, with a user who confirms at once. */
function protectWrite(name: string): RouterOperation {
  const write = ROUTER_WRITES.find(other => other.name === name)!;
  return {
    ...write,
    prepareTrigger(context) {
      const { secondFactor } = context.router;
      secondFactor.isRequired = true;
      secondFactor.stop();
      context.app.secondFactor.setState({ hasPresenter: true });
      context.app.secondFactor.subscribe(({ request }) => request && secondFactor.pressButton());
      return write.prepareTrigger(context);
    },
  };
}

const TR064_WRITE = protectWrite('switch an answering machine');
const WEB_WRITE = protectWrite('clear the call list');
const FAX_WRITE = protectWrite('send a fax');

describe.each(REPLY_FAULTS)('with the fault %s', fault => {
  test.each([TR064_WRITE, WEB_WRITE, FAX_WRITE])(
    '"$name" ends in time at any request, with its caches and at most one write',
    async write => {
      const outcomes = await runWithFaultAtEachRequest(write, fault);

      expect(
        outcomes.filter(
          outcome => outcome.writeCount > 1 || outcome.isCacheDamaged || !outcome.isWithinTimeout,
        ),
      ).toEqual([]);
    },
  );

  test.each([
    { write: TR064_WRITE, requestIndex: 1 },
    { write: FAX_WRITE, requestIndex: 3 },
  ])(
    '"$write.name" reports that nothing changed when the confirmation does not start',
    async ({ write, requestIndex }) => {
      const outcomes = await runWithFaultAtEachRequest(write, fault);

      expect(outcomes[requestIndex]).toMatchObject({
        result: 'secondFactorNotStarted',
        writeCount: 0,
      });
    },
  );

  test('a cancelled confirmation counts as cancelled without the router’s reply', async () => {
    const { app, router, routerId } = await startSimulatedApp();
    router.secondFactor.isRequired = true;
    app.secondFactor.setState({ hasPresenter: true });
    const unsubscribe = app.secondFactor.subscribe(({ request }) => {
      unsubscribe();
      router.faults.inject('SetConfig', fault);
      request!.cancel();
    });

    const result = await advanceUntilSettled(toResult(setGuestEnabled(app, routerId, true)));

    expect(result).toBe('secondFactorCancelled');
  });
});
