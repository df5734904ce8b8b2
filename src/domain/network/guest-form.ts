import { z } from 'zod';
import type { CryptoProvider } from '../platform/device';
import type { GuestCredentials } from './guest-access';

const MAX_SSID_LENGTH = 32;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 63;
const PRINTABLE_ASCII = /^[ -~]*$/;

// Without l, o, 0 and 1. Its length divides 256, so every character is equally likely.
const PASSWORD_ALPHABET = 'abcdefghijkmnpqrstuvwxyz23456789';
const GENERATED_CHARACTER_COUNT = 16;

const ssidField = z
  .string()
  .trim()
  .min(1, 'validation.name')
  .max(MAX_SSID_LENGTH, 'network.guestForm.nameLength')
  .regex(PRINTABLE_ASCII, 'network.guestForm.characters');

const passwordField = z
  .string()
  .min(MIN_PASSWORD_LENGTH, 'network.guestForm.passwordLength')
  .max(MAX_PASSWORD_LENGTH, 'network.guestForm.passwordLength')
  .refine(password => password === password.trim(), 'network.guestForm.passwordSpaces')
  .regex(PRINTABLE_ASCII, 'network.guestForm.characters');

/** Outputs undefined for an unedited field, which is then neither validated nor written. */
function createEditedField(currentValue: string, field: z.ZodString) {
  return z
    .string()
    .transform(text => (text === currentValue ? undefined : text))
    .pipe(field.optional());
}

export function createGuestFormSchema(current: GuestCredentials) {
  return z.object({
    ssid: createEditedField(current.ssid, ssidField),
    password: createEditedField(current.password, passwordField),
  });
}

/** Returns 80 random bits in a form that is easy to read out: `k7mq-x2fd-9hrt-w4zc`. */
export function generateGuestPassword(random: Pick<CryptoProvider, 'getRandomBytes'>): string {
  return Array.from(
    random.getRandomBytes(GENERATED_CHARACTER_COUNT),
    byte => PASSWORD_ALPHABET[byte % PASSWORD_ALPHABET.length],
  )
    .join('')
    .replace(/.{4}(?!$)/g, '$&-');
}
