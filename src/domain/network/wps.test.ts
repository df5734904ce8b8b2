import { applyWpsStatus, isWpsSessionExpired } from './wps';

test('a status other than active becomes the result', () => {
  expect(applyWpsStatus({ startedAt: 0 }, 'success', 30_000).result).toBe('success');
});

test('the status of the previous attempt is ignored right after the start', () => {
  expect(applyWpsStatus({ startedAt: 0 }, 'success', 500).result).toBeUndefined();
});

test('the session has no result while the router stays active beyond 120 s', () => {
  expect(applyWpsStatus({ startedAt: 0 }, 'active', 125_000).result).toBeUndefined();
});

test('a later status does not replace the result', () => {
  expect(applyWpsStatus({ startedAt: 0, result: 'success' }, 'ended', 60_000).result).toBe(
    'success',
  );
});

test.each([
  [720_000, false],
  [720_001, true],
])('at %i ms after the start, isWpsSessionExpired is %s', (nowMs, isExpired) => {
  expect(isWpsSessionExpired({ startedAt: 0 }, nowMs)).toBe(isExpired);
});
