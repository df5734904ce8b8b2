import fc from 'fast-check';
import {
  toContactFormValues,
  type ContactFormValues,
} from '../../../domain/phonebook/contact-form';
import { NUMBER_TYPES } from '../../../domain/phonebook/phonebook';
import { parseXml } from '../client/xml';
import { encodeEditedContact, encodeNewContact } from './contact-encoder';
import { parseContact } from './contact-parser';

const ENTRY =
  '<?xml version="1.0" encoding="utf-8"?><contact><category>1</category>' +
  '<person><realName>Anna</realName><imageURL>file:///a&amp;b.jpg</imageURL></person><telephony nid="2">' +
  '<number type="mobile" prio="1" id="0">0171 1</number>' +
  '<number type="label:Garden" quickdial="4" vanity="ANNA" id="1">030 2</number></telephony>' +
  '<services><email>a@b.example</email></services><setup><ringTone prefix="3"/></setup>' +
  '<futureNode>x</futureNode><uniqueid>7</uniqueid></contact>';

const parseEntry = (xml: string) => parseContact(parseXml(xml, 'contact'));
const ORIGINAL = parseEntry(ENTRY);

function editEntry(changes: Partial<ContactFormValues>, currentXml = ENTRY): string {
  return encodeEditedContact(currentXml, ORIGINAL, {
    ...toContactFormValues(ORIGINAL),
    ...changes,
  });
}

test('changes nothing but the edited node', () => {
  expect(editEntry({ name: 'Änne' })).toBe(ENTRY.replace('>Anna<', '>Änne<'));
});

test('keeps the custom label, quick dial and vanity code of a changed number', () => {
  const xml = editEntry({ numbers: [{ number: '0309', type: 'home', originalIndex: 1 }] });

  expect(xml).toMatch(/<number type="label:Garden" quickdial="4" vanity="ANNA"[^>]*>0309</);
});

test('makes the next number the main one when the main number is removed', () => {
  const xml = editEntry({ numbers: [{ number: '030 2', type: 'home', originalIndex: 1 }] });

  expect(xml).toMatch(/<telephony nid="1"><number [^>]* id="0" prio="1">030 2</);
});

test('keeps a number that someone else changed while the form was open', () => {
  const xml = editEntry({ name: 'Änne' }, ENTRY.replace('030 2', '030 3'));

  expect(parseEntry(xml).numbers).toMatchObject([{ number: '0171 1' }, { number: '030 3' }]);
});

test('sets the VIP mark in an entry whose category is self-closed', () => {
  const currentXml = ENTRY.replace('<category>1</category>', '<category />');

  const xml = encodeEditedContact(
    currentXml,
    parseEntry(currentXml),
    toContactFormValues(ORIGINAL),
  );

  expect(xml).toContain('<category>1</category>');
});

test('fills an empty number element before adding another', () => {
  const currentXml = '<contact><telephony><number type="work" /></telephony></contact>';

  const xml = editEntry({ numbers: [{ number: '0309', type: 'home' }] }, currentXml);

  expect(xml).toContain('<telephony nid="1"><number type="home" prio="1" id="0">0309</number>');
});

test('adds a number once when the same edit is applied twice', () => {
  const values = toContactFormValues(ORIGINAL, { number: '0309', type: 'work' });

  const xml = editEntry(values, editEntry(values));

  expect(parseEntry(xml).numbers).toHaveLength(3);
});

test('writes the type fax as fax_work', () => {
  const xml = encodeNewContact({
    name: 'A',
    numbers: [{ number: '0301', type: 'fax' }],
    isVip: false,
  });

  expect(xml).toContain('<number type="fax_work" prio="1" id="0">0301</number>');
});

test('reads every new contact back unchanged', () => {
  const contactArbitrary = fc.record({
    name: fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })).map(text => `A${text}z`),
    numbers: fc.uniqueArray(
      fc.record({
        number: fc.stringMatching(/^\+?[\d*#]{2,20}$/),
        type: fc.constantFrom(...NUMBER_TYPES),
      }),
      { minLength: 1, maxLength: 9, selector: ({ number }) => number },
    ),
    isVip: fc.boolean(),
  });

  fc.assert(
    fc.property(contactArbitrary, contact => {
      expect(parseEntry(encodeNewContact(contact))).toEqual({ ...contact, uniqueId: '' });
    }),
  );
});
