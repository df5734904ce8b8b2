import fc from 'fast-check';
import { parseMacAddress } from './mac-address';

test.each([
  '02:1a:2b:3c:4d:5e',
  '02-1A-2B-3C-4D-5E',
  ' 02 1a 2B 3c 4D 5e\n',
  '021a.2b3c.4d5e',
  '021A2B3C4D5E',
])('normalises %j', text => {
  expect(parseMacAddress(text)).toBe('02:1A:2B:3C:4D:5E');
});

test.each(['', '02:1A:2B:3C:4D', '02:1A:2B:3C:4D:5E:6F', '02:1A:2B:3C:4D:5G', '192.168.178.120'])(
  'rejects %j',
  text => {
    expect(parseMacAddress(text)).toBeUndefined();
  },
);

test('keeps the bytes of any address, whatever its separator', () => {
  const byteList = fc.array(fc.stringMatching(/^[0-9a-fA-F]{2}$/), { minLength: 6, maxLength: 6 });

  fc.assert(
    fc.property(byteList, fc.constantFrom(':', '-', ' ', ''), (bytes, separator) => {
      expect(parseMacAddress(bytes.join(separator))).toBe(bytes.join(':').toUpperCase());
    }),
  );
});
