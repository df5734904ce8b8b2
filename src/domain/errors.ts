import type { ComputersErrorCode } from './computers/error-codes';
import type { DialingErrorCode } from './dialing/error-codes';
import type { DiversionsErrorCode } from './diversions/error-codes';
import type { FaxErrorCode } from './fax/error-codes';
import type { NetworkErrorCode } from './network/error-codes';
import type { FamilyErrorCode } from './parental-control/error-codes';
import type { PhonebookErrorCode } from './phonebook/error-codes';
import type { SocketAddress } from './platform/sockets';
import type { CertificateIdentity } from './routers/certificate';
import type { SmartHomeErrorCode } from './smart-home/error-codes';
import type { VoicemailErrorCode } from './voicemail/error-codes';

type CoreErrorCode =
  | 'appAccessDisabled'
  | 'callListDisabled'
  | 'certificateMismatch'
  | 'connectionLost'
  | 'differentRouter'
  | 'duplicateRouter'
  | 'featureUnavailable'
  | 'handshakeFailed'
  | 'keychainUnavailable'
  | 'localNetworkDenied'
  | 'lockedOut'
  | 'loginFailed'
  | 'notARouter'
  | 'outcomeUnknown'
  | 'permissionDenied'
  | 'replyTooLarge'
  | 'routerRefused'
  | 'routerRestarting'
  | 'secondFactorBlocked'
  | 'secondFactorBusy'
  | 'secondFactorCancelled'
  | 'secondFactorNotStarted'
  | 'secondFactorRequired'
  | 'storageFailed'
  | 'timeout'
  | 'unexpectedReply'
  | 'unreachable'
  | 'unsupportedRouter'
  | 'webUnreachable'
  | 'writeNotApplied';

/** Each code has a text for users under `errors` in the translations. */
export type ErrorCode =
  | CoreErrorCode
  | ComputersErrorCode
  | DialingErrorCode
  | DiversionsErrorCode
  | FamilyErrorCode
  | FaxErrorCode
  | NetworkErrorCode
  | PhonebookErrorCode
  | SmartHomeErrorCode
  | VoicemailErrorCode;

/** An expected failure. `message` is for developers and never holds a secret or a phone number. */
export class AppError extends Error {
  override name = 'AppError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    /** Values that the translated text interpolates. `context` selects a variant of the text. */
    readonly details: Record<string, string | number> = {},
  ) {
    super(message);
  }
}

export class CertificateMismatchError extends AppError {
  constructor(
    readonly address: SocketAddress,
    readonly presented: CertificateIdentity,
  ) {
    super('certificateMismatch', `Certificate ${presented.fingerprint} is not approved`);
  }
}

export class LockoutError extends AppError {
  constructor(readonly durationSec: number) {
    super('lockedOut', `Logins are blocked for ${durationSec} s`);
  }
}

const ERROR_CODE_BY_FAULT: Record<number, ErrorCode> = {
  401: 'featureUnavailable',
  503: 'loginFailed',
  606: 'permissionDenied',
  866: 'secondFactorRequired',
  867: 'secondFactorBlocked',
  868: 'secondFactorBusy',
};

// A fault's description is an English identifier, so users get a text for its cause instead.
const CAUSE_BY_FAULT: Record<number, string> = {
  402: 'invalidValue',
  600: 'invalidValue',
  713: 'missingEntry',
  714: 'missingEntry',
};

export class SoapFaultError extends AppError {
  constructor(
    readonly faultCode: number,
    description: string,
  ) {
    super(
      ERROR_CODE_BY_FAULT[faultCode] ?? 'routerRefused',
      `SOAP fault ${faultCode}: ${description}`,
      { context: CAUSE_BY_FAULT[faultCode] ?? 'unknownCause', reason: faultCode },
    );
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof AppError && codes.includes(error.code);
}

export function hasFaultCode(error: unknown, ...faultCodes: number[]): boolean {
  return error instanceof SoapFaultError && faultCodes.includes(error.faultCode);
}

/** True when the peer sent no complete reply, as opposed to a refusal. */
export function isNetworkError(error: unknown): boolean {
  return hasErrorCode(
    error,
    'unreachable',
    'handshakeFailed',
    'timeout',
    'connectionLost',
    'outcomeUnknown',
  );
}

/** True for the errors that also change the connection state, which has its own banner. */
export function isConnectionError(error: unknown): boolean {
  return (
    isNetworkError(error) ||
    hasErrorCode(error, 'certificateMismatch', 'loginFailed', 'lockedOut', 'routerRestarting')
  );
}

/** Resolves to undefined when the router lacks the feature, or refuses it to this user. */
export async function ignoreRefusal<T>(request: Promise<T>): Promise<T | undefined> {
  try {
    return await request;
  } catch (error) {
    if (hasErrorCode(error, 'featureUnavailable', 'permissionDenied', 'routerRefused')) {
      return undefined;
    }
    throw error;
  }
}

/** Resolves to undefined on any failure. For work that the caller's result does not depend on. */
export function ignoreFailure<T>(work: Promise<T>): Promise<T | undefined> {
  return work.catch(() => undefined);
}

/** For a failure after a write was sent. Any other code would invite the user to repeat the write. */
export function rethrowAsOutcomeUnknown(error: unknown): never {
  throw error instanceof AppError
    ? new AppError('outcomeUnknown', `Write was sent, but not confirmed (${error.code})`)
    : error;
}
