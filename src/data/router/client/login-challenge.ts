import { Buffer } from 'buffer';
import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { AppError } from '../../../domain/errors';
import type { CryptoProvider } from '../../../domain/platform/device';

// The iteration counts are limited to 7 digits, which bounds the time of the derivation.
const PBKDF2_CHALLENGE = /^2\$([1-9]\d{0,6})\$([\da-f]+)\$([1-9]\d{0,6})\$([\da-f]+)$/i;

async function solvePbkdf2Challenge(
  crypto: CryptoProvider,
  challenge: string,
  password: string,
): Promise<string> {
  const [, iterations1, salt1, iterations2, salt2] = PBKDF2_CHALLENGE.exec(challenge) ?? [];
  if (!salt1 || !salt2) {
    throw new AppError('unexpectedReply', 'PBKDF2 challenge is malformed');
  }
  const hash1 = await crypto.derivePbkdf2Key(
    Buffer.from(password, 'utf8'),
    Buffer.from(salt1, 'hex'),
    Number(iterations1),
  );
  const hash2 = await crypto.derivePbkdf2Key(hash1, Buffer.from(salt2, 'hex'), Number(iterations2));
  return `${salt2}$${bytesToHex(hash2)}`;
}

function solveMd5Challenge(challenge: string, password: string): string {
  // The router replaces each code point above 255 with a dot.
  const text = `${challenge}-${password}`.replace(/[\u{100}-\u{10ffff}]/gu, '.');
  return `${challenge}-${bytesToHex(md5(Buffer.from(text, 'utf16le')))}`;
}

/** Returns the `response` field of the web UI login. */
export async function solveLoginChallenge(
  crypto: CryptoProvider,
  challenge: string,
  password: string,
): Promise<string> {
  return challenge.startsWith('2$')
    ? solvePbkdf2Challenge(crypto, challenge, password)
    : solveMd5Challenge(challenge, password);
}
