import { setImmediate as runMicrotasks } from 'node:timers/promises';
import { ignoreFailure } from '../../src/domain/errors';
import { runCleanups } from './cleanup';
import { launchHeadless } from './running-app';
import type { SimulatedApp } from './simulated-app';

/** With `failure` one write rejects. With `termination` it never settles, nor does any later one. */
type Interruption = 'failure' | 'termination';

type Write = (...args: never[]) => Promise<void>;

/** Interrupts the write with `writeIndex`. Returns a function that ends this, and tells if it hit. */
function interruptWrite(
  { platform }: SimulatedApp,
  writeIndex: number,
  interruption: Interruption,
) {
  let writeCount = 0;

  function runWrite(write: () => Promise<void>): Promise<void> {
    const index = writeCount++;
    if (interruption === 'termination' && index >= writeIndex) {
      return new Promise(() => {});
    }
    return index === writeIndex ? Promise.reject(new Error('ENOSPC')) : write();
  }

  const stores: Record<'write' | 'remove', Write>[] = [
    platform.keyValueStore,
    platform.credentials,
    platform.files,
  ];
  const spies = stores.flatMap(store =>
    (['write', 'remove'] as const).map(method => {
      const write = store[method].bind(store);
      return jest
        .spyOn(store, method)
        .mockImplementation((...args) => runWrite(() => write(...args)));
    }),
  );
  return () => {
    spies.forEach(spy => spy.mockRestore());
    return writeCount > writeIndex;
  };
}

interface Scenario<State> {
  prepareState: () => Promise<SimulatedApp>;
  runChange: (context: SimulatedApp) => Promise<unknown>;
  /** Receives the app after a relaunch. */
  readState: (context: SimulatedApp) => Promise<State>;
}

/**
 * Runs the scenario once for each of its writes to records, keychain and files, with that write
 * interrupted, and once undisturbed. Returns the distinct states, in the order of their appearance.
 */
export async function interruptEachWrite<State>(
  interruption: Interruption,
  { prepareState, runChange, readState }: Scenario<State>,
): Promise<State[]> {
  const statesByJson = new Map<string, State>();
  for (let writeIndex = 0, wasInterrupted = true; wasInterrupted; writeIndex++) {
    const context = await prepareState();
    await runMicrotasks();
    const endInterruption = interruptWrite(context, writeIndex, interruption);
    void ignoreFailure(runChange(context));
    await runMicrotasks();
    wasInterrupted = endInterruption();

    const relaunched = await launchHeadless(context.phone);
    await runMicrotasks();
    const state = await readState({ ...context, ...relaunched });
    statesByJson.set(JSON.stringify(state), state);
    await runCleanups();
  }
  return [...statesByJson.values()];
}
