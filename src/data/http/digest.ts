import { Buffer } from 'buffer';
import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { AppError } from '../../domain/errors';
import type { Credentials } from '../../domain/routers/router';

function hashFields(...fields: string[]): string {
  return bytesToHex(md5(Buffer.from(fields.join(':'), 'utf8')));
}

function quoteValue(value: string): string {
  return `"${value.replace(/["\\]/g, '\\$&')}"`;
}

function readParameter(challenge: string, name: string): string {
  const value = new RegExp(`\\b${name}="([^"]*)"`, 'i').exec(challenge)?.[1];
  if (value === undefined) {
    throw new AppError('unexpectedReply', `WWW-Authenticate has no digest parameter ${name}`);
  }
  return value;
}

/** HTTP digest authentication (MD5, qop=auth) with one nonce. Requests must be sent in order. */
export class DigestSession {
  private readonly realm: string;
  private readonly nonce: string;
  private requestCount = 0;

  constructor(
    challenge: string,
    private readonly clientNonce: string,
  ) {
    this.realm = readParameter(challenge, 'realm');
    this.nonce = readParameter(challenge, 'nonce');
  }

  createAuthorization({ username, password }: Credentials, method: string, path: string): string {
    this.requestCount += 1;
    const nonceCount = this.requestCount.toString(16).padStart(8, '0');
    const response = hashFields(
      hashFields(username, this.realm, password),
      this.nonce,
      nonceCount,
      this.clientNonce,
      'auth',
      hashFields(method, path),
    );
    const quotedParameters = Object.entries({
      username,
      realm: this.realm,
      nonce: this.nonce,
      uri: path,
      cnonce: this.clientNonce,
      response,
    }).map(([name, value]) => `${name}=${quoteValue(value)}`);
    return `Digest ${quotedParameters.join(', ')}, algorithm=MD5, qop=auth, nc=${nonceCount}`;
  }
}
