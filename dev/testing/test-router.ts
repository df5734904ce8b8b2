import type { FakeNetwork } from '../fake-network';
import type { RouterOptions } from '../fake-router/core/router-core';
import { startFakeRouter, type FakeRouter } from '../fake-router/fake-router';
import { addCleanup } from './cleanup';

export async function startTestRouter(
  network: FakeNetwork,
  options?: Partial<RouterOptions>,
): Promise<FakeRouter> {
  const router = await startFakeRouter(network, options);
  addCleanup(() => router.stop());
  return router;
}
