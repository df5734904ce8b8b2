import { randomBytes, X509Certificate } from 'node:crypto';
import {
  appendFileSync,
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { addYears } from 'date-fns/addYears';
import { generate } from 'selfsigned';
import { createPairingCode, parsePairingCode } from '../src/domain/computers/pairing-code';

const IDENTITY_FILE = 'identity.pem';
const SECRET_FILE = 'secret';
const LOG_FILE = 'agent.log';
const CERTIFICATE_VALIDITY_YEARS = 20;

// Windows ignores these modes. There, the files inherit the access rights of the user's profile.
const OWNER_ONLY_DIRECTORY_MODE = 0o700;
const OWNER_ONLY_FILE_MODE = 0o600;

/** The agent's TLS key, certificate, secret and log. */
export class ConfigDirectory {
  readonly logPath: string;
  private readonly identityPath: string;
  private readonly secretPath: string;

  constructor(private readonly directoryPath: string) {
    this.logPath = path.resolve(directoryPath, LOG_FILE);
    this.identityPath = path.resolve(directoryPath, IDENTITY_FILE);
    this.secretPath = path.resolve(directoryPath, SECRET_FILE);
  }

  async createMissingFiles(): Promise<{ isSecretNew: boolean }> {
    mkdirSync(this.directoryPath, { recursive: true, mode: OWNER_ONLY_DIRECTORY_MODE });
    if (!existsSync(this.identityPath)) {
      const pems = await generate([{ name: 'commonName', value: 'Boxline agent' }], {
        keyType: 'ec',
        algorithm: 'sha256',
        notAfterDate: addYears(new Date(), CERTIFICATE_VALIDITY_YEARS),
      });
      writePrivateFile(this.identityPath, `${pems.private}\n${pems.cert}\n`);
    }
    const isSecretNew = !existsSync(this.secretPath);
    if (isSecretNew) {
      this.rotateSecret();
    }
    return { isSecretNew };
  }

  readIdentity(): { key: string; cert: string; fingerprint: string } {
    const pem = readFileSync(this.identityPath, 'utf8');
    try {
      return { key: pem, cert: pem, fingerprint: new X509Certificate(pem).fingerprint256 };
    } catch {
      throw new Error(`${this.identityPath} holds no certificate; delete it to create a new one`);
    }
  }

  readSecret(): string {
    const secret = parsePairingCode(readFileSync(this.secretPath, 'utf8'));
    if (!secret) {
      throw new Error(`${this.secretPath} holds no valid secret; run with --rotate-secret`);
    }
    return secret;
  }

  rotateSecret(): void {
    writePrivateFile(this.secretPath, `${createPairingCode(randomBytes)}\n`);
  }

  appendLogLine(line: string): void {
    appendFileSync(this.logPath, `${line}\n`, { mode: OWNER_ONLY_FILE_MODE });
  }
}

/** Replaces the file atomically, because a running agent can read it at any time. */
function writePrivateFile(filePath: string, content: string): void {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  writeFileSync(temporaryPath, content, { mode: OWNER_ONLY_FILE_MODE, flag: 'wx' });
  renameSync(temporaryPath, filePath);
}
