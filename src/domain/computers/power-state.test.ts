import { getPowerState } from './power-state';

const ASLEEP = {
  isAgentConnected: false,
  isListedAsActive: false,
  hasWakeRequest: false,
  isWaking: false,
};

test.each([
  [{}, 'offline'],
  [{ isListedAsActive: true }, 'online'],
  [{ isAgentConnected: true }, 'online'],
  [{ isListedAsActive: undefined }, 'unknown'],
  [{ hasWakeRequest: true, isWaking: true }, 'waking'],
  [{ hasWakeRequest: true, isWaking: true, isListedAsActive: true }, 'online'],
  [{ hasWakeRequest: true }, 'wakeTimedOut'],
  [{ hasWakeRequest: true, isListedAsActive: undefined }, 'unknown'],
])('maps %o to %s', (signals, expectedState) => {
  expect(getPowerState({ ...ASLEEP, ...signals })).toBe(expectedState);
});
