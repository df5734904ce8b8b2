import { addSampleRouter } from '../../../dev/sample-router';
import { advanceUntilSettled } from '../../../dev/testing/fake-clock';
import { REPLY_FAULTS } from '../../../dev/testing/operations/operation';
import { ROUTER_READS } from '../../../dev/testing/operations/reads';
import { runWithFaultAtEachRequest, toResult } from '../../../dev/testing/operations/run-operation';
import { ROUTER_WRITES } from '../../../dev/testing/operations/writes';
import { SECOND_ROUTER_SETUP, startSimulatedApp } from '../../../dev/testing/simulated-app';
import { fetchSmartDevices } from '../../data/router/smart-home/smart-home.api';
import { fetchDiversions } from '../../data/router/telephony/diversions.api';

const NO_DAMAGE = { isWithinTimeout: true, isCacheDamaged: false };

describe.each(REPLY_FAULTS)('with the fault %s at any request', (fault, code) => {
  test.each(ROUTER_READS)(`the read "$name" fails with ${code}`, async read => {
    const allowedOutcomes = [
      { ...NO_DAMAGE, writeCount: 0, result: code },
      { ...NO_DAMAGE, writeCount: 0, result: read.specialResults?.[fault] },
    ];

    const outcomes = await runWithFaultAtEachRequest(read, fault);

    expect(allowedOutcomes).toEqual(expect.arrayContaining(outcomes));
  });

  test.each(ROUTER_WRITES)(
    'the write "$name" is not sent, or sent once and reported as unconfirmed',
    async write => {
      const allowedOutcomes = [
        { ...NO_DAMAGE, writeCount: 0, result: code },
        { ...NO_DAMAGE, writeCount: 1, result: 'outcomeUnknown' },
        { ...NO_DAMAGE, writeCount: 0, result: write.specialResults?.[fault] },
        { ...NO_DAMAGE, writeCount: 1, result: write.specialResults?.[fault] },
      ];

      const outcomes = await runWithFaultAtEachRequest(write, fault);

      expect(allowedOutcomes).toEqual(expect.arrayContaining(outcomes));
    },
  );

  test.each([0, 1])('request %i of the web UI login does not fail as a write', async skipCount => {
    const { app, router, routerId } = await startSimulatedApp();
    router.faults.injectAfter(skipCount, fault);

    const result = await advanceUntilSettled(
      toResult(app.connections.runOperation(routerId, fetchSmartDevices)),
    );

    expect([code, 'connectionLost']).toContain(result);
  });

  test.each(['X_AVM-DE_GetCurrentUser', 'GetInfo'])(
    `the setup fails with ${code} at %s`,
    async requestName => {
      const { app, startSecondRouter } = await startSimulatedApp();
      (await startSecondRouter()).faults.inject(requestName, fault);

      const setup = advanceUntilSettled(addSampleRouter(app, SECOND_ROUTER_SETUP));

      await expect(setup).rejects.toMatchObject({ code });
    },
  );
});

test.each([
  ['TR-064', fetchDiversions],
  ['the web UI', fetchSmartDevices],
])(
  '20 concurrent requests to %s of a silent router share one timeout',
  async (_name, fetchData) => {
    const { app, router, routerId } = await startSimulatedApp();
    await app.connections.runOperation(routerId, fetchDiversions);
    router.faults.inject('*', 'silence');
    const startedAt = Date.now();

    const requests = Array.from({ length: 20 }, () =>
      app.connections.runOperation<unknown>(routerId, fetchData),
    );
    await advanceUntilSettled(Promise.all(requests.map(toResult)));

    expect(Date.now() - startedAt).toBe(15_000);
  },
);
