import { advanceUntilSettled } from '../../../dev/testing/fake-clock';
import { startFaultyAgent } from '../../../dev/testing/faulty-agent';

describe.each([
  ['silence', 'agentUnreachable'],
  ['reset', 'agentUnreachable'],
  ['truncatedBody', 'agentUnexpectedReply'],
  ['oversizedBody', 'replyTooLarge'],
  ['unexpectedDocument', 'agentUnexpectedReply'],
] as const)('with the fault %s', (fault, code) => {
  test.each(['fetchStatus', 'fetchScreenshot'] as const)(`%s fails with ${code}`, async method => {
    const { client, faults } = await startFaultyAgent();
    faults.inject('*', fault);

    await expect(advanceUntilSettled<unknown>(client[method]())).rejects.toMatchObject({ code });
  });

  test.each(['runAction', 'runCommand'] as const)(
    '%s is sent once and reported as unconfirmed',
    async method => {
      const { client, faults, requestPaths } = await startFaultyAgent();
      faults.inject('*', fault);

      const write = advanceUntilSettled<unknown>(client[method]('lock'));

      await expect(write).rejects.toMatchObject({ code: 'agentOutcomeUnknown' });
      expect(requestPaths).toHaveLength(1);
    },
  );

  test('an accepted action succeeds although its result cannot be read', async () => {
    const { client, faults } = await startFaultyAgent();
    faults.inject('/v1/actions/lock/result', fault);

    await expect(advanceUntilSettled(client.runAction('lock'))).resolves.toBeUndefined();
  });
});
