import type { IncomingHttpHeaders } from 'node:http';

export type ListenerName = 'tr064' | 'web' | 'remote';

export interface FakeRequest {
  listener: ListenerName;
  method: string;
  /** The request target as sent, with prefix and query. */
  target: string;
  /** Without the `/tr064` prefix and the query. */
  path: string;
  /** The base of the absolute URLs that TR-064 returns to this client. */
  baseUrl: string;
  headers: IncomingHttpHeaders;
  /** The fields of the query and of a form body. */
  fields: URLSearchParams;
  body: Buffer;
}

export interface FakeReply {
  status: number;
  headers: Record<string, string>;
  body: string | Uint8Array;
  /** True when the request was not executed, because it had no valid nonce or session id. */
  needsLogin?: boolean;
  /** True when the request was not executed, because it was not confirmed. */
  needsSecondFactor?: boolean;
}

export type RequestHandler = (request: FakeRequest) => FakeReply;

export function createReply(contentType: string, body: FakeReply['body'], status = 200): FakeReply {
  return { status, headers: { 'Content-Type': contentType }, body };
}

export function createXmlReply(xml: string, status = 200): FakeReply {
  return createReply(
    'text/xml; charset="utf-8"',
    `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`,
    status,
  );
}

export function createJsonReply(value: unknown, status = 200): FakeReply {
  return createReply('application/json', JSON.stringify(value), status);
}

export function createStatusReply(status: number): FakeReply {
  return createReply(
    'text/html',
    `<HTML><HEAD><TITLE>${status}</TITLE></HEAD><BODY><H1>${status}</H1><BR><HR></BODY></HTML>`,
    status,
  );
}
