import fc from 'fast-check';
import { createWifiQrText, type GuestAccess } from './guest-access';

const ACCESS: GuestAccess = {
  ssid: 'Guests',
  password: 'password',
  security: 'wpa',
  isHidden: false,
};

function readQrFields(text: string): string[] {
  const fields = text.slice('WIFI:'.length).match(/(\\.|[^;\\])+/g) ?? [];
  return fields.map(field => field.replace(/\\(.)/g, '$1'));
}

test('escapes the special characters of ssid and password', () => {
  const text = createWifiQrText({ ...ACCESS, ssid: 'a;b,"c"', password: 'x:y\\z123' });

  expect(text).toBe(String.raw`WIFI:T:WPA;S:a\;b\,\"c\";P:x\:y\\z123;;`);
});

test('omits the old passphrase that an open network still reports', () => {
  const text = createWifiQrText({ ...ACCESS, ssid: 'Gast;1', security: 'open' });

  expect(text).toBe(String.raw`WIFI:T:nopass;S:Gast\;1;;`);
});

test('marks a hidden network', () => {
  expect(createWifiQrText({ ...ACCESS, isHidden: true })).toBe(
    'WIFI:T:WPA;S:Guests;P:password;H:true;;',
  );
});

test('any ssid and password read back unchanged', () => {
  fc.assert(
    fc.property(fc.string(), fc.string(), (ssid, password) => {
      const fields = readQrFields(createWifiQrText({ ...ACCESS, ssid, password }));

      expect(fields).toEqual(['T:WPA', `S:${ssid}`, `P:${password}`]);
    }),
  );
});
