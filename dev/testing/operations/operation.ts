import type { ErrorCode } from '../../../src/domain/errors';
import type { AppContext } from '../../../src/infrastructure/app-context';
import type { RouterQuery } from '../../../src/infrastructure/queries/router-query';
import type { Fault } from '../../fake-router/core/faults';
import type { TestApp } from '../test-app';

export type Result = ErrorCode | 'success';

/** Each fault of a reply, with the error code that it causes in a read. */
export const REPLY_FAULTS = [
  ['silence', 'timeout'],
  ['reset', 'connectionLost'],
  ['truncatedBody', 'unexpectedReply'],
  ['oversizedBody', 'replyTooLarge'],
  ['unexpectedDocument', 'unexpectedReply'],
] as const;

/** Each field states how an operation differs from the rule that the fault tests apply. */
interface OperationOptions {
  /** For an operation that takes another way on old firmware. The default is the 7590. */
  profile?: '7490';
  /** How long a silent router can keep the user waiting. The default is 15. */
  timeoutSec?: number;
  /** The result for a user without any right, instead of `permissionDenied`. */
  resultWithoutRights?: Result;
  /** A further result that is right under a fault. */
  specialResults?: Partial<Record<Extract<Fault, string>, Result>>;
}

/** Also for an operation that treats a refusal as "not available". */
export const NEEDS_NO_RIGHT: OperationOptions = { resultWithoutRights: 'success' };

/** Without a reply, the write asks the router whether it took effect, which can time out too. */
export const CHECKS_OUTCOME: OperationOptions = { timeoutSec: 30 };

export const READS_PROFILE_FORM: OperationOptions = {
  specialResults: { truncatedBody: 'unexpectedProfileForm' },
};

export interface RouterOperation extends OperationOptions {
  name: string;
  /** Loads what the screen shows, and returns what the user then triggers. It can be repeated. */
  prepareTrigger: (context: TestApp) => Promise<() => Promise<unknown>>;
}

/** Fetches `query`, also within its `staleTimeMs`. */
export async function reloadQuery<T>(
  { app, routerId }: TestApp,
  query: RouterQuery<T>,
): Promise<T> {
  await query.invalidate(app, routerId);
  return query.fetch(app, routerId);
}

/** `runOperation` has the signature that `useRouterMutation` takes. */
export function defineOperation<Input>(
  name: string,
  runOperation: (app: AppContext, routerId: string, input: Input) => Promise<unknown>,
  getInput: (context: TestApp) => NoInfer<Input> | Promise<NoInfer<Input>>,
  options?: OperationOptions,
): RouterOperation {
  return {
    ...options,
    name,
    async prepareTrigger(context) {
      const input = await getInput(context);
      return () => runOperation(context.app, context.routerId, input);
    },
  };
}

/** The refresh of a screen that already shows data. */
export function defineRefresh<T>(
  name: string,
  query: RouterQuery<T>,
  options?: OperationOptions,
): RouterOperation {
  return {
    ...options,
    name,
    async prepareTrigger(context) {
      await reloadQuery(context, query);
      return () => reloadQuery(context, query);
    },
  };
}

export function getNoInput(): void {}
