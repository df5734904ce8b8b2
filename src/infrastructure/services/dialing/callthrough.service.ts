import { getCallthroughStore } from '../../../data/store/callthrough.store';
import { needsTestCall } from '../../../domain/dialing/callthrough';
import type { CallthroughSettings } from '../../../domain/dialing/dialing-forms';
import { getRouterPrefix } from '../../../domain/routers/router';
import type { AppContext } from '../../app-context';
import { removeSecret, writeSecret } from '../app/secrets.service';

function getPinRef(routerId: string): string {
  return `${getRouterPrefix(routerId)}callthrough-pin`;
}

/** An empty `pin` keeps the stored one. "Unknown" takes effect only with `confirmWithholding`. */
export async function saveCallthrough(
  app: AppContext,
  routerId: string,
  { accessNumber, pin, showLandline }: CallthroughSettings,
): Promise<'complete' | 'needsTestCall'> {
  const store = getCallthroughStore(app.storage, routerId);
  const isUnconfirmed = needsTestCall(store.getState(), showLandline);
  const pinRef = getPinRef(routerId);
  if (pin) {
    await writeSecret(app.platform, pinRef, pin);
  }
  await store.update(() => ({
    routerId,
    accessNumber,
    pinRef,
    showLandline: showLandline || isUnconfirmed,
  }));
  return isUnconfirmed ? 'needsTestCall' : 'complete';
}

/** Records that a test call arrived without a number. */
export function confirmWithholding(app: AppContext, routerId: string): Promise<void> {
  return getCallthroughStore(app.storage, routerId).update(
    config => config && { ...config, showLandline: false },
  );
}

export async function removeCallthrough(app: AppContext, routerId: string): Promise<void> {
  await removeSecret(app.platform, getPinRef(routerId));
  await getCallthroughStore(app.storage, routerId).update(() => null);
}
