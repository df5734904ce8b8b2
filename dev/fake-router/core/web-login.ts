import { createHash, pbkdf2Sync } from 'node:crypto';
import { createToken, type FakeAccounts, type FakeUser } from './accounts';
import { createXmlReply, type FakeReply, type FakeRequest } from './http';
import { renderFields } from './xml';

const INVALID_SID = '0000000000000000';

function computeResponse(challenge: string, password: string): string {
  const [version, iterations1, salt1 = '', iterations2, salt2 = ''] = challenge.split('$');
  if (version === '2') {
    const hash1 = pbkdf2Sync(
      password,
      Buffer.from(salt1, 'hex'),
      Number(iterations1),
      32,
      'sha256',
    );
    return `${salt2}$${pbkdf2Sync(hash1, Buffer.from(salt2, 'hex'), Number(iterations2), 32, 'sha256').toString('hex')}`;
  }
  const latin1Password = [...password]
    .map(character => (character.charCodeAt(0) > 255 ? '.' : character))
    .join('');
  return `${challenge}-${createHash('md5').update(`${challenge}-${latin1Password}`, 'utf16le').digest('hex')}`;
}

/** `login_sid.lua` and the sessions that it creates. */
export class FakeWebLogin {
  loginCount = 0;
  private readonly userBySid = new Map<string, FakeUser>();
  private challenge = '';

  constructor(
    private readonly accounts: FakeAccounts,
    private readonly supportsPbkdf2: boolean,
  ) {}

  /** As on a real router, a request with an invalid session id ends all of the client's sessions. */
  authenticateSession(sid: string): FakeUser | undefined {
    const user = this.userBySid.get(sid);
    if (!user) {
      this.expireSessions();
    }
    return user;
  }

  listSids(): string[] {
    return [...this.userBySid.keys()];
  }

  expireSessions(): void {
    this.userBySid.clear();
  }

  handleRequest({ fields }: FakeRequest): FakeReply {
    const sid = fields.has('response') ? this.logIn(fields) : (fields.get('sid') ?? '');
    const user = this.userBySid.get(sid);
    const usesPbkdf2 = this.supportsPbkdf2 && fields.get('version') === '2';
    this.challenge = usesPbkdf2
      ? `2$6000$5a1711c0ffee$600$${createToken()}`
      : createToken().slice(0, 8);
    const info = renderFields({
      SID: user ? sid : INVALID_SID,
      Challenge: this.challenge,
      BlockTime: this.accounts.getLockoutSec(),
    });
    const rights =
      user?.rights.map(right => renderFields({ Name: right, Access: 2 })).join('') ?? '';
    return createXmlReply(`<SessionInfo>${info}<Rights>${rights}</Rights></SessionInfo>`);
  }

  private logIn(fields: URLSearchParams): string {
    const user = this.accounts.findUser(fields.get('username'));
    if (
      !user ||
      this.accounts.getLockoutSec() > 0 ||
      fields.get('response') !== computeResponse(this.challenge, user.password)
    ) {
      this.accounts.failedLoginCount += 1;
      return INVALID_SID;
    }
    const sid = createToken();
    this.userBySid.set(sid, user);
    this.loginCount += 1;
    return sid;
  }
}
