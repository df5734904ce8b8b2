// Crockford's base 32, which has no I, L, O or U. 20 characters of 5 bits are 100 bits.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 20;
const CODE_PATTERN = new RegExp(`^[${ALPHABET}]{${CODE_LENGTH}}$`);

function insertDashes(characters: string): string {
  return characters.replace(/.{4}(?!$)/g, '$&-');
}

/** Returns a new agent secret, such as `7K2M-9QXD-4HTB-W6RC-1ZP0`. */
export function createPairingCode(getRandomBytes: (byteCount: number) => Uint8Array): string {
  // 256 is a multiple of 32, so the remainder has no bias.
  const characters = Array.from(
    getRandomBytes(CODE_LENGTH),
    byte => ALPHABET[byte % ALPHABET.length],
  );
  return insertDashes(characters.join(''));
}

/** Accepts any letter case and separators, O for 0, and I or L for 1. */
export function parsePairingCode(text: string): string | undefined {
  const characters = text
    .toUpperCase()
    .replace(/[\s.\u2010-\u2015-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return CODE_PATTERN.test(characters) ? insertDashes(characters) : undefined;
}
