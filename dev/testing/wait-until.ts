import { setTimeout as waitMs } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

export async function waitUntil(isSatisfied: () => unknown, timeoutMs = 15_000): Promise<void> {
  const deadline = performance.now() + timeoutMs;
  while (!isSatisfied()) {
    if (performance.now() > deadline) {
      throw new Error(`Condition was not satisfied within ${timeoutMs} ms: ${String(isSatisfied)}`);
    }
    await waitMs(POLL_INTERVAL_MS);
  }
}
