import {
  AppError,
  hasErrorCode,
  hasFaultCode,
  rethrowAsOutcomeUnknown,
  LockoutError,
  type ErrorCode,
} from '../../../domain/errors';
import type { Credentials, Router } from '../../../domain/routers/router';
import type { SecondFactorPrompt } from '../../../domain/routers/second-factor';
import type { FormFields } from '../../http/http-request';
import { MAX_FILE_BYTES, type PinnedHttpClient } from '../../http/pinned-http-client';
import { assertSuccess, readText } from '../../http/reply';
import { GET_SECURITY_PORT } from '../actions/device.actions';
import {
  GET_SECOND_FACTOR_STATE,
  SET_SECOND_FACTOR_CONFIG,
} from '../actions/second-factor.actions';
import { parseMethods, rethrowAsNotStarted, waitForConfirmation } from './second-factor';
import {
  createEnvelope,
  parseEnvelope,
  SERVICE_TYPE_PREFIX,
  type SoapAction,
  type SoapArguments,
} from './soap';

/** TR-064 is served under this path on the remote access port and the web UI port. */
export const TR064_PATH_PREFIX = '/tr064';

// HTTP 503 does not say how long the lockout lasts.
const ASSUMED_LOCKOUT_SEC = 60;

const ERROR_CODE_BY_SECOND_FACTOR_STATE: Record<string, ErrorCode> = {
  anotherauthprocess: 'secondFactorBusy',
  blocked: 'secondFactorBlocked',
};

function isConfirmedState(state: string): boolean {
  if (state !== 'waitingforauth' && state !== 'authenticated') {
    throw new AppError(
      ERROR_CODE_BY_SECOND_FACTOR_STATE[state] ?? 'secondFactorCancelled',
      `Second factor ended in state ${state}`,
    );
  }
  return state === 'authenticated';
}

interface Tr064Options {
  http: PinnedHttpClient;
  pathPrefix: string;
  credentials: Credentials | undefined;
  getControlUrls: () => Router['controlUrls'];
  secondFactorPrompt: SecondFactorPrompt;
}

export class Tr064Client {
  constructor(private readonly options: Tr064Options) {}

  hasService(service: string, instance = 1): boolean {
    return `${service}:${instance}` in this.options.getControlUrls();
  }

  /** Calls an action. When the router demands the second factor, asks for it and calls once more. */
  async callAction<Input extends string, Output extends string>(
    action: SoapAction<Input, Output>,
    args: SoapArguments<NoInfer<Input>>,
    instance = 1,
  ): Promise<Record<Output, string>> {
    try {
      return await this.postEnvelope(action, args, { instance });
    } catch (error) {
      if (hasFaultCode(error, 866) && this.options.secondFactorPrompt.isAvailable()) {
        return this.postEnvelope(action, args, {
          instance,
          token: await this.obtainSecondFactorToken(),
        });
      }
      if (hasFaultCode(error, 401) && (await this.isAppAccessDisabled())) {
        throw new AppError('appAccessDisabled', 'Router answers every action with fault 401');
      }
      throw error;
    }
  }

  /** Fetches a list from a URL or path that the router returned. */
  async fetchDocument(url: string, params?: FormFields): Promise<string> {
    return readText(
      await this.options.http.request({ kind: 'read', url: this.resolvePath(url), params }),
    );
  }

  /** Fetches a recording or a fax from a URL or path that the router returned. */
  async fetchFile(url: string, params?: FormFields): Promise<Uint8Array> {
    const reply = await this.options.http.request({
      kind: 'read',
      url: this.resolvePath(url),
      params,
      maxContentLength: MAX_FILE_BYTES,
    });
    assertSuccess(reply);
    return reply.data;
  }

  /** Drops the origin of `url`, so that every request stays on the pinned endpoint. */
  private resolvePath(url: string): string {
    const path = url.replace(/^(https?:\/\/[^/]*)?\/?/i, '/');
    return path.startsWith(`${TR064_PATH_PREFIX}/`) ? path : this.options.pathPrefix + path;
  }

  private async postEnvelope<Output extends string>(
    action: SoapAction<string, Output>,
    args: SoapArguments<string>,
    { instance = 1, token }: { instance?: number; token?: string } = {},
  ): Promise<Record<Output, string>> {
    const service = `${action.service}:${instance}`;
    const controlUrl = this.options.getControlUrls()[service];
    if (!controlUrl) {
      throw new AppError('featureUnavailable', `Router does not list service ${service}`);
    }
    const serviceType = SERVICE_TYPE_PREFIX + service;
    const reply = await this.options.http.request({
      kind: action.kind,
      method: 'POST',
      url: this.resolvePath(controlUrl),
      headers: {
        'Content-Type': 'text/xml; charset="utf-8"',
        SOAPAction: `"${serviceType}#${action.name}"`,
      },
      data: createEnvelope(serviceType, action.name, args, token),
      auth: this.options.credentials,
    });
    if (reply.status === 503) {
      throw new LockoutError(ASSUMED_LOCKOUT_SEC);
    }
    // A fault arrives with HTTP status 500.
    const xml = reply.status === 500 ? reply.data.toString('utf8') : readText(reply);
    try {
      return parseEnvelope(xml, action);
    } catch (error) {
      if (action.kind === 'write' && hasErrorCode(error, 'unexpectedReply')) {
        rethrowAsOutcomeUnknown(error);
      }
      throw error;
    }
  }

  /** Every firmware has `GetSecurityPort`, so fault 401 for it cannot mean a missing feature. */
  private isAppAccessDisabled(): Promise<boolean> {
    return this.postEnvelope(GET_SECURITY_PORT, {}).then(
      () => false,
      error => hasFaultCode(error, 401),
    );
  }

  private async obtainSecondFactorToken(): Promise<string> {
    const started = await this.postEnvelope(SET_SECOND_FACTOR_CONFIG, { NewAction: 'start' }).catch(
      rethrowAsNotStarted,
    );
    const token = started.NewToken;
    if (!isConfirmedState(started.NewState)) {
      await waitForConfirmation(this.options.secondFactorPrompt, {
        methods: parseMethods(started.NewMethods),
        checkConfirmed: async () =>
          isConfirmedState(
            (await this.postEnvelope(GET_SECOND_FACTOR_STATE, {}, { token })).NewState,
          ),
        abort: () => this.postEnvelope(SET_SECOND_FACTOR_CONFIG, { NewAction: 'stop' }, { token }),
      });
    }
    return token;
  }
}
