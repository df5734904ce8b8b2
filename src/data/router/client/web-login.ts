import { AppError, hasErrorCode, LockoutError } from '../../../domain/errors';
import type { CryptoProvider } from '../../../domain/platform/device';
import type { Credentials } from '../../../domain/routers/router';
import { encodeForm, type FormFields } from '../../http/http-request';
import type { PinnedHttpClient, RequestConfig } from '../../http/pinned-http-client';
import { readText } from '../../http/reply';
import { solveLoginChallenge } from './login-challenge';
import { getFields, parseXml } from './xml';

const LOGIN_URL = '/login_sid.lua?version=2';

interface SessionInfo {
  /** Undefined when the router reports no valid session. */
  sid: string | undefined;
  challenge: string;
  blockTimeSec: number;
}

export function parseSessionInfo(xml: string): SessionInfo {
  const { SID = '', Challenge = '', BlockTime = '0' } = getFields(parseXml(xml, 'SessionInfo'));
  return {
    sid: /^0*$/.test(SID) ? undefined : SID,
    challenge: Challenge,
    blockTimeSec: Number(BlockTime),
  };
}

export function createFormRequest(
  kind: RequestConfig['kind'],
  url: string,
  fields: FormFields,
): RequestConfig {
  return {
    kind,
    method: 'POST',
    url,
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    data: encodeForm(fields),
  };
}

/** Logs in to the web UI and returns the session id. */
export async function createSession(
  http: PinnedHttpClient,
  crypto: CryptoProvider,
  { username, password }: Credentials,
): Promise<string> {
  const { challenge, blockTimeSec } = parseSessionInfo(
    readText(await http.request({ kind: 'read', url: LOGIN_URL })),
  );
  // During the block time the router also rejects the correct password.
  if (blockTimeSec > 0) {
    throw new LockoutError(blockTimeSec);
  }
  const response = await solveLoginChallenge(crypto, challenge, password);
  // Sent as a write so that it is never repeated, although it changes nothing that a user could check.
  const reply = await http
    .request(createFormRequest('write', LOGIN_URL, { username, response }))
    .catch(error => {
      throw hasErrorCode(error, 'outcomeUnknown')
        ? new AppError('connectionLost', 'Web UI login got no usable reply')
        : error;
    });
  const { sid } = parseSessionInfo(readText(reply));
  if (!sid) {
    throw new AppError('loginFailed', 'Web UI login was rejected');
  }
  return sid;
}

export async function isSessionValid(http: PinnedHttpClient, sid: string): Promise<boolean> {
  const reply = await http.request(createFormRequest('read', LOGIN_URL, { sid }));
  return parseSessionInfo(readText(reply)).sid === sid;
}
