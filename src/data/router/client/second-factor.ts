import { waitMs } from '../../../domain/delay';
import { AppError, hasErrorCode, ignoreFailure } from '../../../domain/errors';
import type {
  SecondFactorMethods,
  SecondFactorPrompt,
} from '../../../domain/routers/second-factor';

const POLL_INTERVAL_MS = 1000;
const CONFIRMATION_TIMEOUT_MS = 120_000;

/** For clients that have no user to ask: a protected write fails at once. */
export const NO_SECOND_FACTOR_PROMPT: SecondFactorPrompt = {
  isAvailable: () => false,
  show: () => {},
  hide: () => {},
};

interface Confirmation {
  methods: SecondFactorMethods;
  /** Resolves to false while the router still waits, and rejects when it has given up. */
  checkConfirmed: () => Promise<boolean>;
  abort: () => Promise<unknown>;
}

/** Reads a method list such as `button,dtmf;*11234`. The web UI omits the `dialPrefix`. */
export function parseMethods(methodList: string, dialPrefix = ''): SecondFactorMethods {
  const code = /dtmf;([^,]+)/.exec(methodList)?.[1];
  return { canPressButton: methodList.includes('button'), dialCode: code && dialPrefix + code };
}

/** Starting a confirmation changes no setting, so its lost reply leaves nothing for users to check. */
export function rethrowAsNotStarted(error: unknown): never {
  throw hasErrorCode(error, 'outcomeUnknown', 'unexpectedReply')
    ? new AppError('secondFactorNotStarted', 'Start of the confirmation has no usable reply')
    : error;
}

/** Shows the prompt until the router reports the confirmation. Rejects on cancellation or timeout. */
export async function waitForConfirmation(
  prompt: SecondFactorPrompt,
  { methods, checkConfirmed, abort }: Confirmation,
): Promise<void> {
  const deadline = Date.now() + CONFIRMATION_TIMEOUT_MS;
  let isCancelled = false;
  prompt.show({
    ...methods,
    cancel() {
      isCancelled = true;
      prompt.hide();
    },
  });
  try {
    while (!isCancelled && Date.now() < deadline) {
      if ((await checkConfirmed()) && !isCancelled) {
        return;
      }
      await waitMs(POLL_INTERVAL_MS);
    }
  } finally {
    prompt.hide();
  }
  await ignoreFailure(abort());
  throw new AppError('secondFactorCancelled', 'Second factor was cancelled or timed out');
}
