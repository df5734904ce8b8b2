import fc from 'fast-check';
import { listPresets, roundTargetC, stepTarget } from './thermostat';

test.each([
  [21, 1, 21.5],
  [21, -1, 20.5],
  [28, 1, undefined],
  [8, -1, undefined],
  [30, -1, 28],
  ['off', -1, undefined],
  ['on', 1, undefined],
] as const)('a step from %s by %d yields %s', (target, direction, expectedTarget) => {
  expect(stepTarget(target, direction)).toBe(expectedTarget);
});

test.each([
  ['off', 1],
  ['on', -1],
  [undefined, 1],
] as const)('a step from %s leads to the comfort temperature', (target, direction) => {
  expect(stepTarget(target, direction, 22.5)).toBe(22.5);
});

test('rounds any temperature to a half degree from 8 to 28', () => {
  const validTargets = Array.from({ length: 41 }, (_, index) => 8 + index / 2);

  fc.assert(
    fc.property(fc.double({ noNaN: true }), celsius =>
      validTargets.includes(roundTargetC(celsius)),
    ),
  );
});

test('leaves out a preset whose temperature is unknown', () => {
  expect(listPresets({ supportsTimedModes: true, comfortTarget: 21 })).toEqual([
    { name: 'off', target: 'off' },
    { name: 'comfort', target: 21 },
    { name: 'on', target: 'on' },
  ]);
});
