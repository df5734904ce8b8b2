import fc from 'fast-check';
import { formatAuthority, parseHostAddress } from './host-address';

test.each([
  ['fritz.box', { host: 'fritz.box' }],
  ['  Fritz.Box.  ', { host: 'fritz.box' }],
  ['https://Fritz.Box:443/', { host: 'fritz.box', port: 443 }],
  ['http://fritz.box/#/overview?sid=1', { host: 'fritz.box' }],
  ['https://anna@abc.myfritz.net:44443/myfritz', { host: 'abc.myfritz.net', port: 44443 }],
  ['192.168.178.1:49443', { host: '192.168.178.1', port: 49443 }],
  ['192.168.010.001', { host: '192.168.10.1' }],
  ['192,168,178,1', { host: '192.168.178.1' }],
  ['FD00:0:0:0:0:0:0:1', { host: 'fd00::1' }],
  ['https://[fd00::1]:8443/', { host: 'fd00::1', port: 8443 }],
])('parses %j', (input, expectedAddress) => {
  expect(parseHostAddress(input)).toEqual(expectedAddress);
});

test.each([
  '',
  'fritz box',
  '192.168.178',
  '192.168.178.256',
  'fritz.box:0',
  'fritz.box:70000',
  'a\r\nb',
])('rejects %j', input => {
  expect(parseHostAddress(input)).toBeUndefined();
});

test('rejects oversized input', () => {
  expect(parseHostAddress('a.'.repeat(500_000))).toBeUndefined();
});

test('reads back the authority of any URL', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.domain(), fc.ipV4()),
      fc.integer({ min: 1, max: 65535 }),
      (host, port) => {
        expect(parseHostAddress(` HTTPS://${formatAuthority({ host, port })}/path `)).toEqual({
          host,
          port,
        });
      },
    ),
  );
});

test('never returns a host that could break a header', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), input => {
      expect(parseHostAddress(input)?.host ?? '').toMatch(/^[\w.:%-]*$/);
    }),
  );
});
