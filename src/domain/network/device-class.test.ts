import { inferDeviceClass } from './device-class';

test.each([
  ['iPhone-von-Anna', 'phone'],
  ['Galaxy-Tab-S9', 'tablet'],
  ['Pixel-Watch', 'watch'],
  ['MacBookPro', 'laptop'],
  ['DESKTOP-4F2A', 'computer'],
  ['PS5-123', 'console'],
  ['Drucker_Büro', 'printer'],
  ['Upstairs FRITZ!Repeater 1200', 'router'],
  ['Jonas', 'generic'],
])('classifies %s as %s', (description, expectedClass) => {
  expect(inferDeviceClass(description)).toBe(expectedClass);
});

test.each(['PC-192-168-178-44', 'PC-02-1A-2B-3C-4D-5E'])(
  'does not take the placeholder name %s for a computer',
  name => {
    expect(inferDeviceClass(name)).toBe('generic');
  },
);
