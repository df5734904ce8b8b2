import { Buffer } from 'buffer';

export interface HttpRequest {
  method: string;
  /** The path with its query string. */
  path: string;
  headers: Record<string, string>;
  body: string;
  /** The longest time without a received byte. */
  timeoutMs: number;
  maxResponseBytes: number;
}

export function serializeRequest(
  authority: string,
  { method, path, headers, body }: HttpRequest,
): Uint8Array {
  const content = Buffer.from(body, 'utf8');
  const lengthHeader = method === 'GET' ? {} : { 'Content-Length': content.length };
  const headerLines = Object.entries({ Host: authority, ...headers, ...lengthHeader }).map(
    ([name, value]) => {
      if (/[\r\n]/.test(String(value))) {
        throw new Error(`Header ${name} must not contain a line break`);
      }
      return `${name}: ${value}\r\n`;
    },
  );
  // Paths from router replies can hold spaces and umlauts next to existing percent escapes.
  const target = path.replace(/[^!-~]+/g, encodeURIComponent);
  return Buffer.concat([
    Buffer.from(`${method} ${target} HTTP/1.1\r\n${headerLines.join('')}\r\n`, 'utf8'),
    content,
  ]);
}

export type FormFields = Record<string, string | number>;

/** Encodes a query string or a form body. A space becomes `%20`, as the router expects. */
export function encodeForm(fields: FormFields): string {
  return Object.entries(fields)
    .map(([name, value]) => `${encodeURIComponent(name)}=${encodeURIComponent(value)}`)
    .join('&');
}
