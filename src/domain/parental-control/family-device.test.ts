import { getAccessState, getProfileState, type FamilyDevice } from './family-device';
import { repeatForWeek } from './time-plan';

const DENIED_DEVICE: FamilyDevice = {
  id: '02:00:00:00:00:01',
  mac: '02:00:00:00:00:01',
  routerId: 'router-1',
  name: 'Tablet',
  ip: '192.0.2.1',
  active: true,
  iconClass: 'tablet',
  connection: 'wifi',
  isGuest: false,
  isBlocked: false,
  isPaused: false,
  wanAccess: 'denied',
};
const NOON = { timePlan: repeatForWeek([{ start: 420, end: 1200 }]), now: '2027-01-08T12:00:00' };
const NIGHT = { ...NOON, now: '2027-01-08T22:00:00' };
const EXHAUSTED_USAGE = { mac: '', usedSec: 3600, limitSec: 3600, extraSec: 0, isShared: false };

test('a manual block takes precedence over the time plan', () => {
  expect(getAccessState({ ...DENIED_DEVICE, isBlocked: true }, NIGHT)).toBe('blocked');
});

test('attributes a denial at night to the time plan', () => {
  expect(getAccessState(DENIED_DEVICE, NIGHT)).toBe('outsideHours');
});

test('attributes a denial within the allowed hours to an exhausted budget', () => {
  expect(getAccessState(DENIED_DEVICE, { ...NOON, usage: EXHAUSTED_USAGE })).toBe(
    'budgetExhausted',
  );
});

test('reports a denial without a known cause as denied', () => {
  expect(getAccessState(DENIED_DEVICE, NOON)).toBe('denied');
});

test('access that the router grants takes precedence over the time plan', () => {
  expect(getAccessState({ ...DENIED_DEVICE, wanAccess: 'granted' }, NIGHT)).toBe('online');
});

test('a running ticket overrides an exhausted budget', () => {
  const context = { ...NOON, usage: { ...EXHAUSTED_USAGE, extraSec: 2700 } };

  expect(getAccessState({ ...DENIED_DEVICE, wanAccess: 'unknown' }, context)).toBe('online');
});

test.each([
  [['paused', 'blocked'], 'paused'],
  [['paused', 'disconnected'], 'partlyPaused'],
  [['blocked', 'online'], 'online'],
  [['blocked', 'blocked'], 'blocked'],
  [[], undefined],
] as const)('summarises the device states %j as %s', (states, expected) => {
  expect(getProfileState([...states])).toBe(expected);
});
