import { createContactFormSchema, toContactFormValues, toContactNumber } from './contact-form';
import type { ContactFields } from './phonebook';

const ANNA: ContactFields = {
  name: 'Anna',
  numbers: [{ number: '030 23125-103', type: 'home' }],
  isVip: false,
};
const schema = createContactFormSchema();

test('requires a name', () => {
  const { error } = schema.safeParse({ ...ANNA, name: ' \n' });

  expect(error?.issues).toMatchObject([{ path: ['name'], message: 'validation.name' }]);
});

test('replaces control characters in a pasted name', () => {
  expect(schema.parse({ ...ANNA, name: 'Anna\u0000\nWeber\t' }).name).toBe('Anna Weber');
});

test('removes the formatting of a new number', () => {
  expect(schema.parse(ANNA).numbers).toEqual([{ number: '03023125103', type: 'home' }]);
});

test('keeps an existing number that is a SIP address', () => {
  const original: ContactFields = {
    ...ANNA,
    numbers: [{ number: 'anna@sip.example', type: 'work' }],
  };

  const { numbers } = createContactFormSchema(original).parse(toContactFormValues(original));

  expect(numbers).toMatchObject([{ number: 'anna@sip.example' }]);
});

test.each([
  [0, false],
  [9, true],
  [10, false],
])('validates a contact with %i numbers as %s', (length, expectedSuccess) => {
  const numbers = Array.from({ length }, () => ANNA.numbers[0]);

  expect(schema.safeParse({ ...ANNA, numbers }).success).toBe(expectedSuccess);
});

test('suggests the type mobile for a mobile number', () => {
  expect(toContactNumber('01713920077', { countryCode: '49' }).type).toBe('mobile');
});
