import { z, type ZodType } from 'zod';
import { AppError, hasErrorCode } from '../../../domain/errors';
import type { SecondFactorPrompt } from '../../../domain/routers/second-factor';
import type { FormFields } from '../../http/http-request';
import type { Reply, RequestConfig } from '../../http/pinned-http-client';
import { readJson, readText } from '../../http/reply';
import { parseJson } from '../../json';
import { parseMethods, rethrowAsNotStarted, waitForConfirmation } from './second-factor';
import { createFormRequest } from './web-login';
import type { RequestFactory, WebSession } from './web-session';

// FRITZ!OS 8.25 redirects an expired session: Lua pages with 303, the upload CGI with 302.
const EXPIRY_STATUSES = [302, 303, 403];

const secondFactorDemandSchema = z.object({ data: z.looseObject({ twofactor: z.string() }) });
const secondFactorStateSchema = z.object({ done: z.boolean(), active: z.boolean() });
const secondFactorStartSchema = z.object({ state: z.string() });
const totpResultSchema = z.object({ err: z.coerce.number().optional() });

/** Returns the method list when the submit button's field in the reply says `twofactor`. */
function findSecondFactorDemand(text: string): string | undefined {
  const data = parseJson(text, secondFactorDemandSchema)?.data;
  return data && Object.values(data).includes('twofactor') ? data.twofactor : undefined;
}

function isJsonText(text: string): boolean {
  return /^\s*[{[]/.test(text);
}

function isUnknownRestRoute(reply: Reply): boolean {
  return reply.status !== 200 && reply.data.includes('bad path');
}

interface WebClientOptions {
  session: WebSession;
  secondFactorPrompt: SecondFactorPrompt;
  /** Rejects when the router as a whole is not reachable. */
  checkRouterReachable: () => Promise<unknown>;
}

export class WebClient {
  constructor(private readonly options: WebClientOptions) {}

  /** Sends any request that needs the session id. `EXPIRY_STATUSES` count as a possible expiry. */
  async send(
    createRequest: RequestFactory,
    mayBeExpired: (reply: Reply) => boolean = () => false,
  ): Promise<Reply> {
    try {
      return await this.options.session.send(
        createRequest,
        reply => EXPIRY_STATUSES.includes(reply.status) || mayBeExpired(reply),
      );
    } catch (error) {
      if (hasErrorCode(error, 'unreachable', 'handshakeFailed')) {
        // A wrong web UI port disables only the features that need it.
        await this.options.checkRouterReachable();
        throw new AppError('webUnreachable', 'Router answers on TR-064, but not on webPort');
      }
      throw error;
    }
  }

  /**
   * Posts to `data.lua`, with the second factor where the router demands it. An expired session can
   * yield the login page with status 200, so a page that answers in HTML passes `isExpectedText`.
   */
  async postData(
    kind: RequestConfig['kind'],
    fields: FormFields,
    isExpectedText = isJsonText,
    timeoutMs?: number,
  ): Promise<string> {
    const postFields = async (extraFields: FormFields) =>
      readText(
        await this.send(
          sid => ({
            ...createFormRequest(kind, '/data.lua', {
              xhr: 1,
              sid,
              lang: 'de',
              ...fields,
              ...extraFields,
            }),
            timeout: timeoutMs,
          }),
          reply => !isExpectedText(reply.data.toString('utf8')),
        ),
      );

    const text = await postFields({});
    const methodList = kind === 'write' ? findSecondFactorDemand(text) : undefined;
    if (methodList === undefined) {
      return text;
    }
    await this.confirmSecondFactor(methodList);
    return postFields({ confirmed: '', twofactor: '' });
  }

  /** Reads a route of the REST interface. Fails with `featureUnavailable` where it does not exist. */
  async fetchRest<T>(path: string, schema: ZodType<T>): Promise<T> {
    const reply = await this.send(
      sid => ({ kind: 'read', url: path, headers: { Authorization: `AVM-SID ${sid}` } }),
      // FRITZ!OS 8.25 answers an expired session with status 400.
      candidate => [400, 401].includes(candidate.status) && !isUnknownRestRoute(candidate),
    );
    if (isUnknownRestRoute(reply)) {
      throw new AppError('featureUnavailable', 'REST route does not exist');
    }
    return readJson(reply, schema);
  }

  /** Obtains the second factor in advance, for a write that cannot start the confirmation itself. */
  async obtainSecondFactor(): Promise<void> {
    const { state } = await this.send(sid =>
      createFormRequest('write', '/twofactor.lua', { xhr: 1, sid, tfa_start: '' }),
    )
      .then(reply => readJson(reply, secondFactorStartSchema))
      .catch(rethrowAsNotStarted);
    if (state.startsWith('starterror')) {
      const code = state === 'starterror;92' ? 'secondFactorBlocked' : 'secondFactorBusy';
      throw new AppError(code, `Confirmation did not start: ${state}`);
    }
    await this.confirmSecondFactor(state);
  }

  private async confirmSecondFactor(methodList: string): Promise<void> {
    if (!this.options.secondFactorPrompt.isAvailable()) {
      throw new AppError(
        'secondFactorRequired',
        'Write needs the second factor, and no prompt is available',
      );
    }
    const postFields = (kind: RequestConfig['kind'], fields: FormFields) =>
      this.send(sid => createFormRequest(kind, '/twofactor.lua', { xhr: 1, sid, ...fields }));
    const submitTotpCode = async (code: string) =>
      readJson(await postFields('write', { tfa_googleauth: code }), totpResultSchema).err !== 1;

    await waitForConfirmation(this.options.secondFactorPrompt, {
      methods: {
        ...parseMethods(methodList, '*1'),
        submitTotpCode: methodList.includes('googleauth') ? submitTotpCode : undefined,
      },
      checkConfirmed: async () => {
        const { done, active } = readJson(
          await postFields('read', { tfa_active: '', no_sidrenew: '' }),
          secondFactorStateSchema,
        );
        if (done && !active) {
          throw new AppError('secondFactorCancelled', 'Router ended the confirmation');
        }
        return done;
      },
      abort: () => postFields('write', { tfa_cancel: '' }),
    });
  }
}
