import { isSupportedRouter, parseFirmwareVersion } from './router-support';

test.each([
  ['154.07.57', '7.57'],
  ['7.59', '7.59'],
  ['08.10-120001 BETA', '8.10'],
  ['54.05.29-24296', '5.29'],
  ['29.04.87', '4.87'],
  ['29.04.80', '4.80'],
  ['UPnP/1.0', undefined],
])('reads firmware %s as %s', (text, expectedVersion) => {
  expect(parseFirmwareVersion(text)).toBe(expectedVersion);
});

test.each([
  ['FRITZ!Box Fon WLAN 7170', '4.87'],
  ['FRITZ!Box 6490 Cable (kdg)', '7.57'],
  ['FRITZ!Box 5690 Pro', '10.00'],
])('supports %s with firmware %s', (model, firmware) => {
  expect(isSupportedRouter({ model, firmware })).toBe(true);
});

test.each([
  ['FRITZ!Box Fon WLAN 7170', '4.80'],
  ['FRITZ!Box 2170', '4.87'],
  ['FRITZ!Repeater 3000', '7.57'],
  ['FRITZ!Box 7590', ''],
])('does not support %s with firmware %j', (model, firmware) => {
  expect(isSupportedRouter({ model, firmware })).toBe(false);
});
