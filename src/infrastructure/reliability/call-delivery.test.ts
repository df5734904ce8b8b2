import fc from 'fast-check';
import type { Fault } from '../../../dev/fake-router/core/faults';
import {
  CALL_KINDS,
  CallSimulation,
  type CallKind,
  type Step,
} from '../../../dev/testing/call-simulation';

const STEP_COUNT = 2000;

const routerIndex = fc.constantFrom(0, 1);

const callStep: fc.Arbitrary<Step> = fc.record({
  type: fc.constant('addCall'),
  routerIndex,
  kind: fc.constantFrom(...(Object.keys(CALL_KINDS) as CallKind[])),
  // Few numbers, so that calls of the same minute and on both routers look alike.
  number: fc.constantFrom('03023125104', '01713920042', ''),
});

const endStep: fc.Arbitrary<Step> = fc.record({
  type: fc.constant('endCalls'),
  routerIndex,
  kind: fc.constantFrom('missed', 'incoming'),
});

const replyFaultStep: fc.Arbitrary<Step> = fc.record({
  type: fc.constant('pollWithReplyFault'),
  routerIndex,
  fault: fc.constantFrom<Fault>(
    'silence',
    'reset',
    'lostReply',
    'truncatedBody',
    'oversizedBody',
    'unexpectedDocument',
    { soapFault: 606 },
    { status: 500 },
  ),
  skipCount: fc.constantFrom(0, 1, 2),
});

const phoneFaultStep: fc.Arbitrary<Step> = fc.record({
  type: fc.constant('pollWithPhoneFault'),
  routerIndex,
  fault: fc.constantFrom('away', 'storageFull', 'notifierRefuses'),
});

const phoneStep: fc.Arbitrary<Step> = fc.record({
  type: fc.constantFrom('poll', 'pollDuringRefresh', 'relaunch', 'wait'),
  routerIndex,
});

const routerStep: fc.Arbitrary<Step> = fc.record({
  type: fc.constantFrom('expireSessions', 'restart', 'clearOnRouter'),
  routerIndex,
});

const step = fc.oneof(
  { arbitrary: callStep, weight: 20 },
  { arbitrary: endStep, weight: 2 },
  { arbitrary: phoneStep, weight: 10 },
  { arbitrary: replyFaultStep, weight: 3 },
  { arbitrary: phoneFaultStep, weight: 2 },
  { arbitrary: routerStep, weight: 2 },
);

test('over 2,000 calls, polls, relaunches and faults, each call is delivered exactly once', async () => {
  // The seed is global. One long sequence reaches more states than many short ones.
  const steps = fc.sample(step, STEP_COUNT);

  const simulation = await CallSimulation.runSteps(steps);

  expect(simulation.listStoredCalls()).toEqual(simulation.listExpectedCalls());
  expect(simulation.listRaisedNotifications()).toEqual(simulation.listExpectedNotifications());
  expect(simulation.listExpectedNotifications().length).toBeGreaterThan(500);
});
