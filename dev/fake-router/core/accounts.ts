import { randomBytes } from 'node:crypto';
import { SAMPLE_LOGIN } from '../../sample-login';

export type Right = 'BoxAdmin' | 'Phone' | 'HomeAuto' | 'NAS' | 'App';

export interface FakeUser {
  username: string;
  password: string;
  rights: Right[];
}

const ALL_RIGHTS: Right[] = ['BoxAdmin', 'Phone', 'HomeAuto', 'NAS', 'App'];

export function createToken(): string {
  return randomBytes(8).toString('hex');
}

export class FakeAccounts {
  /** The user of the sample login. */
  readonly owner: FakeUser = { ...SAMPLE_LOGIN, rights: ALL_RIGHTS };
  readonly users: FakeUser[] = [
    { username: 'anna', password: SAMPLE_LOGIN.password, rights: ['Phone'] },
    this.owner,
  ];
  failedLoginCount = 0;
  private lockedUntil = 0;

  findUser(username: string | null | undefined): FakeUser | undefined {
    return this.users.find(user => user.username === username);
  }

  lockLogins(durationSec: number): void {
    this.lockedUntil = Date.now() + durationSec * 1000;
  }

  getLockoutSec(): number {
    return Math.max(Math.ceil((this.lockedUntil - Date.now()) / 1000), 0);
  }
}
