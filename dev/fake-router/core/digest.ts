import { createHash } from 'node:crypto';
import { createToken, type FakeAccounts, type FakeUser } from './accounts';
import { createStatusReply, type FakeReply, type FakeRequest } from './http';

const REALM = 'HTTPS Access';

function computeMd5(text: string): string {
  return createHash('md5').update(text).digest('hex');
}

export class DigestVerifier {
  private readonly lastCountByNonce = new Map<string, number>();

  constructor(private readonly accounts: FakeAccounts) {}

  /** Returns `replayed` when `nc` did not increase. */
  verifyRequest({ headers, method, target }: FakeRequest): FakeUser | 'replayed' | undefined {
    const pairs = [...(headers.authorization ?? '').matchAll(/(\w+)="?([^",]*)/g)];
    const {
      username,
      nonce = '',
      nc = '',
      cnonce,
      uri,
      response,
    } = Object.fromEntries(pairs.map(([, name = '', value]) => [name, value]));
    const lastCount = this.lastCountByNonce.get(nonce);
    if (lastCount === undefined || this.accounts.getLockoutSec() > 0) {
      return undefined;
    }
    const user = this.accounts.findUser(username);
    const secret = computeMd5(`${username}:${REALM}:${user?.password}`);
    const expectedResponse = computeMd5(
      `${secret}:${nonce}:${nc}:${cnonce}:auth:${computeMd5(`${method}:${target}`)}`,
    );
    if (!user || uri !== target || response !== expectedResponse) {
      this.accounts.failedLoginCount += 1;
      return undefined;
    }
    if (parseInt(nc, 16) <= lastCount) {
      return 'replayed';
    }
    this.lastCountByNonce.set(nonce, parseInt(nc, 16));
    return user;
  }

  createChallenge(): FakeReply {
    if (this.accounts.getLockoutSec() > 0) {
      return createStatusReply(503);
    }
    const nonce = createToken().toUpperCase();
    this.lastCountByNonce.set(nonce, 0);
    const reply = createStatusReply(401);
    reply.headers['WWW-Authenticate'] =
      `Digest realm="${REALM}",nonce="${nonce}",algorithm=MD5,qop="auth"`;
    return { ...reply, needsLogin: true };
  }

  expireNonces(): void {
    this.lastCountByNonce.clear();
  }
}
