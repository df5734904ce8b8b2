import type { Right } from './accounts';
import {
  createJsonReply,
  createReply,
  createStatusReply,
  type FakeReply,
  type FakeRequest,
  type RequestHandler,
} from './http';
import type { FakeSecondFactor } from './second-factor';
import type { FakeWebLogin } from './web-login';

const SUBMIT_BUTTONS = ['apply', 'clear', 'delete', 'btn_send'];

interface WebRoute {
  right: Right | 'any';
  handleRequest: RequestHandler;
}

function readSid({ fields, headers, body }: FakeRequest): string {
  const multipartSid = /name="sid"\r\n\r\n(\w+)/.exec(body.subarray(0, 512).toString())?.[1];
  return fields.get('sid') ?? multipartSid ?? headers.authorization?.replace('AVM-SID ', '') ?? '';
}

/** Real routers answer an expired session in each of these ways. */
function createExpiredReply({ path }: FakeRequest): FakeReply {
  if (path === '/data.lua') {
    return createReply(
      'text/html',
      '<!DOCTYPE html><html><body><form id="uiLogin"></form></body></html>',
    );
  }
  return path.startsWith('/api/')
    ? createJsonReply({ errors: [{ message: 'permission denied' }] }, 400)
    : createStatusReply(403);
}

/** The web UI: `data.lua` pages, other scripts and the REST routes. */
export class FakeWebUi {
  private readonly routes = new Map<string, WebRoute>();
  private readonly pages = new Map<string, WebRoute>();

  constructor(
    readonly login: FakeWebLogin,
    private readonly secondFactor: FakeSecondFactor,
  ) {}

  /** A `path` that ends in a slash also matches every path below it. */
  addRoute(path: string, route: WebRoute): void {
    this.routes.set(path, route);
  }

  /** Adds a page of `data.lua`, which the `page` or `oldpage` field selects. */
  addPage(page: string, route: WebRoute): void {
    this.pages.set(page, route);
  }

  handleRequest(request: FakeRequest): FakeReply {
    if (request.path === '/login_sid.lua') {
      return this.login.handleRequest(request);
    }
    const route = request.path === '/data.lua' ? this.findPage(request) : this.findRoute(request);
    if (!route) {
      return createStatusReply(404);
    }
    const user = this.login.authenticateSession(readSid(request));
    if (!user) {
      return { ...createExpiredReply(request), needsLogin: true };
    }
    if (route.right !== 'any' && !user.rights.includes(route.right)) {
      return createStatusReply(403);
    }
    return this.demandSecondFactor(request) ?? route.handleRequest(request);
  }

  private findRoute({ path }: FakeRequest): WebRoute | undefined {
    return (
      this.routes.get(path) ??
      [...this.routes].find(([prefix]) => prefix.endsWith('/') && path.startsWith(prefix))?.[1]
    );
  }

  /** An unknown page yields the overview page, with status 200. */
  private findPage({ fields }: FakeRequest): WebRoute {
    const page = this.pages.get(fields.get('page') ?? fields.get('oldpage') ?? '');
    return (
      page ?? { right: 'any', handleRequest: () => createJsonReply({ pid: 'overview', data: {} }) }
    );
  }

  private demandSecondFactor({ path, fields }: FakeRequest): FakeReply | undefined {
    const button = SUBMIT_BUTTONS.find(name => fields.has(name));
    if (path !== '/data.lua' || !button || !this.secondFactor.isRequired) {
      return undefined;
    }
    if (
      fields.has('confirmed') &&
      fields.has('twofactor') &&
      this.secondFactor.consumeConfirmation()
    ) {
      return undefined;
    }
    this.secondFactor.start();
    const data = { [button]: 'twofactor', twofactor: 'button,dtmf;4711,googleauth' };
    return { ...createJsonReply({ data }), needsSecondFactor: true };
  }
}
