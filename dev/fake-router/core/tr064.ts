import { isDeepStrictEqual } from 'node:util';
import { createToken, type FakeAccounts, type FakeUser, type Right } from './accounts';
import { DigestVerifier } from './digest';
import { createStatusReply, type FakeReply, type FakeRequest, type RequestHandler } from './http';
import type { FakeSecondFactor } from './second-factor';
import { getControlUrl, getServiceType, type ServiceId } from './services';
import { createEnvelopeReply, createFaultReply, parseSoapRequest, SoapFault } from './soap';
import { renderFields, type XmlFields } from './xml';

interface ActionContext {
  request: FakeRequest;
  user: FakeUser | undefined;
}

interface FakeAction<Input extends string = string> {
  /** `none` needs no login at home; `any` needs a login with any right. */
  right: Right | 'any' | 'none';
  /** Exactly these arguments must be sent. */
  inputs?: Input[];
  /** A write needs the second factor while the router demands it. */
  isWrite?: boolean;
  needsSecondFactor?: boolean;
  handleAction: (args: Record<Input, string>, context: ActionContext) => XmlFields | void;
}

/** The TR-064 interface: SOAP actions, and the documents that they point to. */
export class FakeTr064 {
  readonly serviceIds = new Set<ServiceId>();
  readonly digest: DigestVerifier;
  isAppAccessEnabled = true;
  private readonly actions = new Map<string, FakeAction>();
  private readonly documents = new Map<string, RequestHandler>();
  private readonly urlSids = new Set<string>();

  constructor(
    accounts: FakeAccounts,
    private readonly secondFactor: FakeSecondFactor,
  ) {
    this.digest = new DigestVerifier(accounts);
  }

  addAction<Input extends string = never>(
    serviceId: ServiceId,
    name: string,
    action: FakeAction<Input>,
  ): void {
    this.serviceIds.add(serviceId);
    this.actions.set(`${getServiceType(serviceId)}#${name}`, action);
  }

  /** Makes the action answer with fault 401, as on a firmware that lacks it. */
  removeAction(serviceId: ServiceId, name: string): void {
    this.actions.delete(`${getServiceType(serviceId)}#${name}`);
  }

  addPublicDocument(path: string, handle: RequestHandler): void {
    this.documents.set(path, handle);
  }

  /** Adds a document that needs a `sid` from `createUrlSid`. */
  addDocument(path: string, handle: RequestHandler): void {
    this.documents.set(path, request =>
      this.urlSids.has(request.fields.get('sid') ?? '') ? handle(request) : createStatusReply(403),
    );
  }

  createUrlSid(): string {
    const sid = createToken();
    this.urlSids.add(sid);
    return sid;
  }

  expireSessions(): void {
    this.urlSids.clear();
    this.digest.expireNonces();
  }

  handleRequest(request: FakeRequest): FakeReply {
    const serviceId = [...this.serviceIds].find(id => getControlUrl(id) === request.path);
    if (request.method !== 'POST' || !serviceId) {
      return this.documents.get(request.path)?.(request) ?? createStatusReply(404);
    }
    try {
      return this.handleAction(getServiceType(serviceId), request);
    } catch (error) {
      if (error instanceof SoapFault) {
        return { ...createFaultReply(error.code), needsSecondFactor: error.code === 866 };
      }
      throw error;
    }
  }

  private handleAction(serviceType: string, request: FakeRequest): FakeReply {
    const [requestedType, name = ''] = String(request.headers.soapaction)
      .replaceAll('"', '')
      .split('#');
    const action = this.actions.get(`${serviceType}#${name}`);
    if (!action || requestedType !== serviceType || !this.isAppAccessEnabled) {
      throw new SoapFault(401);
    }
    const user = this.digest.verifyRequest(request);
    if (user === 'replayed') {
      throw new SoapFault(502);
    }
    if (!user && (action.right !== 'none' || request.listener === 'remote')) {
      return this.digest.createChallenge();
    }
    if (action.right !== 'none' && action.right !== 'any' && !user?.rights.includes(action.right)) {
      throw new SoapFault(606);
    }
    const { args, token } = parseSoapRequest(request.body.toString(), serviceType, name);
    if (!isDeepStrictEqual(new Set(Object.keys(args)), new Set(action.inputs))) {
      throw new SoapFault(402);
    }
    if (action.needsSecondFactor || (action.isWrite && this.secondFactor.isRequired)) {
      this.assertConfirmed(token);
    }
    const outputs = renderFields(action.handleAction(args, { request, user }) ?? {});
    return createEnvelopeReply(
      `<u:${name}Response xmlns:u="${serviceType}">${outputs}</u:${name}Response>`,
    );
  }

  private assertConfirmed(token: string | null | undefined): void {
    if (token !== this.secondFactor.token || !this.secondFactor.consumeConfirmation()) {
      throw new SoapFault(this.secondFactor.state === 'waitingforauth' ? 868 : 866);
    }
  }
}
