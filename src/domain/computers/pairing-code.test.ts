import { assert, property, uint8Array } from 'fast-check';
import { createPairingCode, parsePairingCode } from './pairing-code';

test('encodes five bits of each of 20 random bytes', () => {
  const code = createPairingCode(byteCount =>
    Uint8Array.from({ length: byteCount }, (_, index) => 236 + index),
  );

  expect(code).toBe('CDEF-GHJK-MNPQ-RSTV-WXYZ');
});

test.each([
  '7K2M-9QXD-4HTB-W6RC-1ZP0',
  '7k2m9qxd4htbw6rc1zp0',
  ' 7K2M 9QXD 4HTB W6RC 1ZP0\n',
  '7K2M–9QXD–4HTB–W6RC–1ZP0',
  '7K2M-9QXD-4HTB-W6RC-lZPO',
  '7K2M-9QXD-4HTB-W6RC-IZPo',
])('reads %j', text => {
  expect(parsePairingCode(text)).toBe('7K2M-9QXD-4HTB-W6RC-1ZP0');
});

test.each(['', '7K2M-9QXD-4HTB-W6RC-1ZP', '7K2M-9QXD-4HTB-W6RC-1ZP00', '7K2M-9QXD-4HTB-W6RC-1ZP?'])(
  'rejects %j',
  text => {
    expect(parsePairingCode(text)).toBeUndefined();
  },
);

test('reads every created code in lower case and without dashes', () => {
  assert(
    property(uint8Array({ minLength: 20, maxLength: 20 }), bytes => {
      const code = createPairingCode(() => bytes);

      expect(parsePairingCode(code.toLowerCase().replace(/-/g, ''))).toBe(code);
    }),
  );
});
