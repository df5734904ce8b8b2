import type { FakeRouter } from '../../dev/fake-router/fake-router';
import { expect } from './fixtures';
import type { Phone } from './phone';

/** Opens the app, and waits for its call list and for its call monitor's connection. */
export async function launchWithMonitor(phone: Phone, router: FakeRouter): Promise<void> {
  await phone.launchWithRouter();
  await phone.getText('040 66969123').waitFor();
  await expect.poll(() => router.callMonitor.server.clientCount).toBe(1);
}
