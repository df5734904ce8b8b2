import { array, assert, property, string } from 'fast-check';
import { normalizeOutput, splitIntoBlocks } from './command-output';

test('removes terminal colours', () => {
  expect(normalizeOutput('\u001b[1;32mOK\u001b[0m [1]')).toBe('OK [1]');
});

test('turns Windows and progress line endings into line feeds', () => {
  expect(normalizeOutput(' a\r\n\r\nb\r\r\n10%\r20%\r\n')).toBe(' a\n\nb\n10%\n20%');
});

test('returns no block for an empty text', () => {
  expect(splitIntoBlocks('')).toEqual([]);
});

test('splits at the last line break that fits', () => {
  expect(splitIntoBlocks('ab\ncd\nef', 5)).toEqual(['ab\ncd', 'ef']);
});

test('splits a line that is longer than a block', () => {
  expect(splitIntoBlocks('abcdefghijk', 5)).toEqual(['abcde', 'fghij', 'k']);
});

test('loses no line', () => {
  assert(
    property(array(string({ maxLength: 10 }), { maxLength: 50 }), lines => {
      const text = lines.join('\n').trimEnd();

      expect(splitIntoBlocks(text, 10).join('\n')).toBe(text);
    }),
  );
});
