import { createStore } from 'zustand/vanilla';
import type { Computer } from '../../../domain/computers/computer';
import { defineSingleton, type AppContext } from '../../app-context';
import { hostsQuery, wakeDevice } from '../../queries/hosts.query';

const WAKE_TIMEOUT_MS = 120_000;

/** By computer id: the Unix time in milliseconds by which a woken computer should be online. */
export const getWakeDeadlinesStore = defineSingleton(() =>
  createStore<Record<string, number | undefined>>(() => ({})),
);

export async function wakeComputer(
  app: AppContext,
  { id, routerId, mac }: Computer,
): Promise<void> {
  await wakeDevice(app, routerId, mac);
  // The router lists a computer as active for minutes after it went to sleep. That entry cannot
  // show that the computer has woken, so there is nothing to wait for.
  const isListedAsActive = hostsQuery
    .getData(app, routerId)
    ?.some(device => device.mac === mac && device.active);
  if (!isListedAsActive) {
    getWakeDeadlinesStore(app).setState({ [id]: Date.now() + WAKE_TIMEOUT_MS });
  }
}

export function clearWakeDeadline(app: AppContext, computerId: string): void {
  getWakeDeadlinesStore(app).setState({ [computerId]: undefined });
}
