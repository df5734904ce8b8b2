export type PowerState = 'online' | 'waking' | 'wakeTimedOut' | 'offline' | 'unknown';

interface PowerSignals {
  isAgentConnected: boolean;
  /** Undefined when the router's device list is not current or lacks the computer. */
  isListedAsActive: boolean | undefined;
  /** True from a wake request until the computer is online. */
  hasWakeRequest: boolean;
  /** True until that request times out. */
  isWaking: boolean;
}

export function getPowerState(signals: PowerSignals): PowerState {
  if (signals.isAgentConnected || signals.isListedAsActive) {
    return 'online';
  }
  if (signals.isWaking) {
    return 'waking';
  }
  if (signals.isListedAsActive === undefined) {
    return 'unknown';
  }
  return signals.hasWakeRequest ? 'wakeTimedOut' : 'offline';
}
