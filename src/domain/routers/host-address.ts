import ipaddr from 'ipaddr.js';

export interface HostAddress {
  host: string;
  port?: number;
}

const MAX_INPUT_LENGTH = 2048;
const MAX_HOST_LENGTH = 253;
const HOST_LABEL = /^[a-z\d]([a-z\d_-]{0,61}[a-z\d])?$/;

export function parsePort(text: string): number | undefined {
  const port = Number(text);
  return /^\d+$/.test(text.trim()) && port >= 1 && port <= 65535 ? port : undefined;
}

function parseHost(text: string): string | undefined {
  if (ipaddr.IPv6.isValid(text)) {
    return ipaddr.IPv6.parse(text).toRFC5952String();
  }
  // A German numeric keypad has a comma in place of the dot.
  if (/^[\d.,]+$/.test(text)) {
    // Leading zeros are padding. A resolver would read them as octal.
    const address = text.replace(/,/g, '.').replace(/\b0+(?=\d)/g, '');
    return ipaddr.IPv4.isValidFourPartDecimal(address) ? address : undefined;
  }
  const name = text.replace(/\.$/, '');
  const isValid =
    name.length <= MAX_HOST_LENGTH && name.split('.').every(label => HOST_LABEL.test(label));
  return isValid ? name : undefined;
}

function splitAuthority(authority: string): [hostText: string, portText?: string] {
  const match = /^\[(.+)\](?::(.*))?$/.exec(authority) ?? /^([^:]+):([^:]*)$/.exec(authority);
  return match?.[1] ? [match[1], match[2]] : [authority];
}

/** Reads a host name, an IP address or a pasted URL. Returns undefined for anything else. */
export function parseHostAddress(input: string): HostAddress | undefined {
  if (input.length > MAX_INPUT_LENGTH) {
    return undefined;
  }
  const authority = input
    .trim()
    .toLowerCase()
    .replace(/^[a-z]+:\/\//, '')
    .replace(/[/?#].*$/, '')
    .replace(/^.*@/, '');
  const [hostText, portText] = splitAuthority(authority);
  const host = parseHost(hostText.trim());
  if (!host) {
    return undefined;
  }
  if (!portText) {
    return { host };
  }
  const port = parsePort(portText);
  return port ? { host, port } : undefined;
}

/** Formats the authority of a URL, with an IPv6 address in brackets. */
export function formatAuthority({ host, port }: Required<HostAddress>): string {
  return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}
