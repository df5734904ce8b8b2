import fc from 'fast-check';
import { escapeXml, getFields, getText, parseXml } from './xml';

test('reads back any escaped text', () => {
  const visibleText = fc.string({ unit: 'grapheme' }).filter(text => text.trim() !== '');
  fc.assert(
    fc.property(fc.oneof(visibleText, fc.constantFrom('&amp;', '</b>', ' a ', ']]>')), text => {
      expect(getFields(parseXml(`<a><b>${escapeXml(text)}</b></a>`, 'a')).b).toBe(text);
    }),
  );
});

test('rejects a document that is cut at any index', () => {
  const xml = '<?xml version="1.0"?><a><!-- c --><b x="1">text</b><b/></a>';
  fc.assert(
    fc.property(fc.nat(xml.length - 1), length => {
      expect(() => parseXml(xml.slice(0, length), 'a')).toThrow(/^Reply /);
    }),
  );
});

test('rejects a document with another root element', () => {
  expect(() => parseXml('<html></html>', 'a')).toThrow('no complete <a> root element');
});

test('ignores namespace prefixes', () => {
  expect(getText(parseXml('<j:a><j:b>007</j:b></j:a>', 'a'), 'b')).toBe('007');
});
