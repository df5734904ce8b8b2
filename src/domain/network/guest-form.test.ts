import fc from 'fast-check';
import { createGuestFormSchema, generateGuestPassword } from './guest-form';

const CURRENT = { ssid: 'Gäste ', password: 'old-password' };
const schema = createGuestFormSchema(CURRENT);

test.each([8, 63])('accepts a password of %i characters', length => {
  expect(schema.safeParse({ ...CURRENT, password: 'x'.repeat(length) }).success).toBe(true);
});

test.each([
  [{ password: 'x'.repeat(7) }, 'network.guestForm.passwordLength'],
  [{ password: 'x'.repeat(64) }, 'network.guestForm.passwordLength'],
  [{ password: 'password ' }, 'network.guestForm.passwordSpaces'],
  [{ password: 'Käsekuchen' }, 'network.guestForm.characters'],
  [{ ssid: '  ' }, 'validation.name'],
  [{ ssid: 'x'.repeat(33) }, 'network.guestForm.nameLength'],
  [{ ssid: 'Party 🎉' }, 'network.guestForm.characters'],
])('rejects %j with %s', (input, expectedMessage) => {
  expect(schema.safeParse({ ...CURRENT, ...input }).error?.issues[0]?.message).toBe(
    expectedMessage,
  );
});

test('trims a pasted ssid', () => {
  expect(schema.parse({ ...CURRENT, ssid: ' Party\n' }).ssid).toBe('Party');
});

test('neither validates nor outputs an unedited field', () => {
  expect(schema.parse({ ...CURRENT, password: 'new-password' })).toEqual({
    password: 'new-password',
  });
});

test('generates a password without ambiguous characters from any random bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 16, maxLength: 16 }), bytes => {
      expect(generateGuestPassword({ getRandomBytes: () => bytes })).toMatch(
        /^[a-km-np-z2-9]{4}(-[a-km-np-z2-9]{4}){3}$/,
      );
    }),
  );
});
