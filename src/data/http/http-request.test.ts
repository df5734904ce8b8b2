import fc from 'fast-check';
import { encodeForm, serializeRequest } from './http-request';

const REQUEST = {
  method: 'POST',
  path: '/',
  headers: {},
  body: '',
  timeoutMs: 1,
  maxResponseBytes: 1,
};

function serializeToText(changes: object) {
  return Buffer.from(serializeRequest('fritz.box:443', { ...REQUEST, ...changes })).toString();
}

test('counts bytes in Content-Length', () => {
  expect(serializeToText({ body: 'Groß' })).toContain('Content-Length: 5\r\n');
});

test('escapes spaces and line breaks in the path', () => {
  expect(serializeToText({ path: '/a b%20c\r\nX: 1' })).toMatch(
    /^POST \/a%20b%20c%0D%0AX:%201 HTTP/,
  );
});

test('refuses a header value with a line break', () => {
  expect(() => serializeToText({ headers: { Authorization: 'a\r\nX: 1' } })).toThrow('line break');
});

test('encodes any form value so that it decodes unchanged', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), value => {
      expect([...new URLSearchParams(encodeForm({ name: value }))]).toEqual([['name', value]]);
    }),
  );
});
