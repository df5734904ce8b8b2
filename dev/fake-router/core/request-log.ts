import type { FakeRequest } from './http';

export interface LoggedRequest extends FakeRequest {
  /** The SOAP action, the `switchcmd`, the `data.lua` page, or else the path. */
  name: string;
  /** The status that the router's handler returned. Undefined when an injected fault replaced it. */
  status: number | undefined;
  /** True when the router demanded a login instead of executing the request. */
  needsLogin?: boolean;
  /** True when the router demanded the second factor instead of executing the request. */
  needsSecondFactor?: boolean;
  /** HTTP bytes in both directions, with headers. */
  byteCount: number;
}

export function getRequestName({ headers, fields, path }: FakeRequest): string {
  const action = /#([^"]+)/.exec(String(headers.soapaction))?.[1];
  return action ?? fields.get('switchcmd') ?? fields.get('page') ?? path;
}

export class RequestLog {
  entries: LoggedRequest[] = [];

  clear(): void {
    this.entries = [];
  }

  /** Returns the requests of one name, without those that were answered with a digest challenge. */
  findByName(name: string): LoggedRequest[] {
    return this.entries.filter(entry => entry.name === name && entry.status !== 401);
  }

  countBytes(): number {
    return this.entries.reduce((sum, entry) => sum + entry.byteCount, 0);
  }
}
