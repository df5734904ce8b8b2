import { setImmediate as runMicrotasks } from 'node:timers/promises';
import { addCleanup } from './cleanup';

const MAX_TIMER_COUNT = 1000;

/** Stops the clock at a fixed local time until the end of the test. */
export function installFakeClock(): void {
  jest.useFakeTimers({
    now: new Date(2027, 0, 8, 12),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate', 'performance'],
  });
  addCleanup(() => jest.useRealTimers());
}

/** Jumps to the next timer whenever nothing else can make progress. */
export async function advanceUntil(isSatisfied: () => boolean): Promise<void> {
  await runMicrotasks();
  for (let timerCount = 0; !isSatisfied(); timerCount++) {
    if (timerCount === MAX_TIMER_COUNT) {
      throw new Error(`Condition is not satisfied after ${MAX_TIMER_COUNT} timers`);
    }
    jest.advanceTimersToNextTimer();
    await runMicrotasks();
  }
}

export async function advanceUntilSettled<T>(promise: Promise<T>): Promise<T> {
  let isSettled = false;
  void Promise.allSettled([promise]).then(() => (isSettled = true));
  await advanceUntil(() => isSettled);
  return promise;
}
