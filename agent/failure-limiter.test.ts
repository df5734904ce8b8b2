import { FailureLimiter } from './failure-limiter';

function createLimiter(failureTimesMs: number[]): FailureLimiter {
  const limiter = new FailureLimiter();
  failureTimesMs.forEach(timeMs => limiter.recordFailure('first', timeMs));
  return limiter;
}

test('allows an attempt after four failures', () => {
  expect(createLimiter([0, 0, 0, 0]).isBlocked('first', 1)).toBe(false);
});

test('blocks an address for a minute after its fifth failure', () => {
  expect(createLimiter([0, 0, 0, 0, 1000]).isBlocked('first', 60_999)).toBe(true);
});

test('lifts the block after that minute', () => {
  expect(createLimiter([0, 0, 0, 0, 1000]).isBlocked('first', 61_000)).toBe(false);
});

test('does not block another address', () => {
  expect(createLimiter([0, 0, 0, 0, 0]).isBlocked('second', 1)).toBe(false);
});

test('restarts the count after a minute without a failure', () => {
  expect(createLimiter([0, 0, 0, 0, 60_000]).isBlocked('first', 60_001)).toBe(false);
});
