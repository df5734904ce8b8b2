import { setImmediate as runMicrotasks } from 'node:timers/promises';
import { getCallHistoryStore } from '../../../src/data/store/call-history.store';
import { AppError } from '../../../src/domain/errors';
import type { Fault } from '../../fake-router/core/faults';
import type { LoggedRequest } from '../../fake-router/core/request-log';
import type { FakeRouter } from '../../fake-router/fake-router';
import { advanceUntilSettled } from '../fake-clock';
import { startSimulatedApp } from '../simulated-app';
import type { TestApp } from '../test-app';
import type { Result, RouterOperation } from './operation';

interface Outcome {
  result: Result;
  /** How often the router received one and the same write, apart from demands to authorise it. */
  writeCount: number;
  isWithinTimeout: boolean;
  /** True when the operation failed, and left other data in the caches than it found there. */
  isCacheDamaged: boolean;
}

const WRITE_NAME =
  /^(X_AVM-DE_)?(set|Set(?!Config$)|Add|Delete|Dis|Mark|Dial(?!Get)|Wake|Reboot|Force)|firmwarecfg/;
const WRITE_FIELDS = ['apply', 'clear', 'delete', 'refresh', 'toBeBlocked'];

/** Judges by the request itself, so that a write that the client declares as a read still counts. */
function isWrite({ name, fields }: LoggedRequest): boolean {
  return WRITE_NAME.test(name) || WRITE_FIELDS.some(field => fields.has(field));
}

function countWrites(router: FakeRouter): number {
  const names = router.requests.entries
    .filter(request => isWrite(request) && !request.needsLogin && !request.needsSecondFactor)
    .map(({ name }) => name);
  return Math.max(0, ...names.map(name => names.filter(other => other === name).length));
}

/** Returns a function that tells whether any of the data that is cached now has changed. */
function watchCaches({ app, routerId }: TestApp): () => boolean {
  const queries = app.queryClient.getQueryCache().findAll({
    predicate: query => query.state.data !== undefined,
  });
  const serializeCaches = () =>
    JSON.stringify([
      getCallHistoryStore(app.storage, routerId).getState(),
      queries.map(({ queryKey }) => app.queryClient.getQueryData(queryKey)),
    ]);
  const initialText = serializeCaches();
  return () => serializeCaches() !== initialText;
}

/** An error without a code has no text for users, so it fails the test. */
export function toResult(operation: Promise<unknown>): Promise<Result> {
  return operation.then(
    () => 'success',
    (error: unknown) => (error instanceof AppError ? error.code : Promise.reject(error)),
  );
}

function isLogin({ path, needsLogin }: LoggedRequest): boolean {
  return needsLogin ?? path === '/login_sid.lua';
}

/** Runs `operation` once, and returns how many requests it takes when the app is logged in. */
async function countRequests(
  context: TestApp,
  { name, prepareTrigger }: RouterOperation,
): Promise<number> {
  const { requests } = context.router;
  const trigger = await advanceUntilSettled(prepareTrigger(context));
  requests.clear();
  // Counted at once, because an operation can start further requests that it does not wait for.
  const requestCount = await advanceUntilSettled(
    trigger().then(() => requests.entries.filter(request => !isLogin(request)).length),
  );
  if (requestCount === 0) {
    throw new Error(`Operation "${name}" sent no request`);
  }
  return requestCount;
}

async function runOperation(
  context: TestApp,
  { prepareTrigger, timeoutSec = 15 }: RouterOperation,
  causeFault?: (router: FakeRouter) => unknown,
): Promise<Outcome> {
  const trigger = await advanceUntilSettled(prepareTrigger(context));
  await causeFault?.(context.router);
  await runMicrotasks();
  context.router.requests.clear();
  const hasCacheChanged = watchCaches(context);
  const startedAt = Date.now();

  const result = await advanceUntilSettled(toResult(trigger()));

  context.router.faults.clear();
  return {
    result,
    writeCount: countWrites(context.router),
    isWithinTimeout: Date.now() - startedAt <= timeoutSec * 1000,
    isCacheDamaged: result !== 'success' && hasCacheChanged(),
  };
}

/** Runs `operation` after `changeRouter`. */
export async function runAfterChange(
  operation: RouterOperation,
  changeRouter: (router: FakeRouter) => unknown,
): Promise<Outcome> {
  return runOperation(await startSimulatedApp(operation.profile), operation, changeRouter);
}

/** Runs `operation` so that the app has its sessions, and once more after `changeRouter`. */
export async function repeatAfterChange(
  operation: RouterOperation,
  changeRouter: (router: FakeRouter) => unknown,
): Promise<Outcome> {
  const context = await startSimulatedApp(operation.profile);
  await runOperation(context, operation);
  return runOperation(context, operation, changeRouter);
}

/**
 * Runs `operation` once for each of its requests, with `fault` from that request on. Each run starts
 * in the app that the previous fault has left behind.
 */
export async function runWithFaultAtEachRequest(
  operation: RouterOperation,
  fault: Fault,
): Promise<Outcome[]> {
  const context = await startSimulatedApp(operation.profile);
  const outcomes: Outcome[] = [];
  const requestCount = await countRequests(context, operation);
  for (let skipCount = 0; skipCount < requestCount; skipCount++) {
    outcomes.push(
      await runOperation(context, operation, ({ faults }) => faults.injectAfter(skipCount, fault)),
    );
  }
  return outcomes;
}
