import fc from 'fast-check';
import { appendDomains, filterEntryFormSchema, formatDomain, parseDomains } from './filter-entry';

test.each([
  ['  Example.COM ', 'example.com'],
  ['https://www.example.com/watch?v=1,2#top', 'example.com'],
  ['HTTP://user:secret@video.example.com:8080/', 'video.example.com'],
  ['example. com', 'example.com'],
  ['*.example.com.', 'example.com'],
  ['\u200bexample.com', 'example.com'],
  ['www.de', 'www.de'],
  ['MÜLLER.de', 'xn--mller-kva.de'],
  ['mu\u0308ller.de', 'xn--mller-kva.de'],
])('reads %j as %s', (input, expected) => {
  expect(parseDomains(input)).toEqual([expected]);
});

test('reads a pasted list without its duplicates', () => {
  expect(parseDomains('a.example, https://b.example/x\nA.example;c.example')).toEqual([
    'a.example',
    'b.example',
    'c.example',
  ]);
});

test.each(['', ' ', 'youtube', 'you tube.com', 'a..example', '<b>.example', 'https://', '.com'])(
  'rejects %j',
  input => {
    expect(parseDomains(input)).toBeUndefined();
  },
);

test('never returns a character that the list format cannot hold', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), text => {
      expect((parseDomains(`${text}.example`) ?? []).join('')).toMatch(/^[a-z\d._-]*$/);
    }),
  );
});

test('rejects oversized input before parsing it', () => {
  const { error } = filterEntryFormSchema.safeParse({ domains: 'ü'.repeat(1_000_000) });

  expect(error?.issues.map(({ message }) => message)).toEqual(['validation.tooLong']);
});

test('shows an entry with invalid punycode unchanged', () => {
  expect(formatDomain('xn--0.example')).toBe('xn--0.example');
});

test('detects a duplicate that the router stores in another spelling', () => {
  expect(() => appendDomains(['http://Müller.de/'], ['xn--mller-kva.de'])).toThrow(
    'Every domain is already in the list',
  );
});

test('adds a domain of which only one path is listed', () => {
  expect(appendDomains(['a.example/games'], ['a.example'])).toEqual([
    'a.example/games',
    'a.example',
  ]);
});
