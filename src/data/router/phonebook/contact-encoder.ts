import { stringify } from 'txml/txml';
import type { ContactFormValues } from '../../../domain/phonebook/contact-form';
import type { ContactFields, ContactNumber, NumberType } from '../../../domain/phonebook/phonebook';
import { findChild, findChildren, parseXml, type XmlElement } from '../client/xml';
import { parseNumber } from './contact-parser';

// Without the declaration, the router reads the entry as Latin-1.
const XML_DECLARATION = '<?xml version="1.0" encoding="utf-8"?>';
const EMPTY_ENTRY = '<contact><category>0</category><person/><telephony/></contact>';

function encodeNumberType(type: NumberType): string {
  return type === 'fax' ? 'fax_work' : type;
}

function setChildren(element: XmlElement, children: XmlElement['children']): void {
  element.children = children;
  // txml writes an element that it read as `<category />` without its children.
  element.selfClosed = false;
}

function appendChild(parent: XmlElement, tagName: string): XmlElement {
  const child: XmlElement = { tagName, attributes: {}, children: [] };
  setChildren(parent, [...parent.children, child]);
  return child;
}

function ensureChild(parent: XmlElement, tagName: string): XmlElement {
  return findChild(parent, tagName) ?? appendChild(parent, tagName);
}

function isSameNumber(first: ContactNumber, second: ContactNumber): boolean {
  return first.number === second.number && first.type === second.type;
}

/** Returns each number's element; undefined for a number that someone else has since changed. */
function matchNumberElements(
  telephony: XmlElement,
  numbers: ContactNumber[],
): (XmlElement | undefined)[] {
  let unmatched = findChildren(telephony, 'number');
  return numbers.map(number => {
    const match = unmatched.find(element => isSameNumber(parseNumber(element), number));
    unmatched = unmatched.filter(element => element !== match);
    return match;
  });
}

function addNumber(telephony: XmlElement, { number, type }: ContactNumber): void {
  const elements = findChildren(telephony, 'number');
  const element =
    // A retry after a lost reply finds the number already there.
    elements.find(child => isSameNumber(parseNumber(child), { number, type })) ??
    // An empty element takes up one of the nine numbers.
    elements.find(child => parseNumber(child).number === '') ??
    appendChild(telephony, 'number');
  element.attributes.type = encodeNumberType(type);
  setChildren(element, [number]);
}

function changeNumber(element: XmlElement, { number, type }: ContactNumber): void {
  // An unchanged type can stand for a custom label, which must survive.
  if (type !== parseNumber(element).type) {
    element.attributes.type = encodeNumberType(type);
  }
  setChildren(element, [number]);
}

/** The router expects consecutive ids, their count in `nid`, and one main number. */
function renumberElements(telephony: XmlElement): void {
  const elements = findChildren(telephony, 'number');
  const mainElement = elements.find(element => element.attributes.prio === '1') ?? elements[0];
  if (mainElement) {
    mainElement.attributes.prio = '1';
  }
  elements.forEach((element, index) => {
    element.attributes.id = String(index);
  });
  telephony.attributes.nid = String(elements.length);
}

function editNumbers(
  telephony: XmlElement,
  originalNumbers: ContactNumber[],
  rows: ContactFormValues['numbers'],
): void {
  const elements = matchNumberElements(telephony, originalNumbers);
  originalNumbers.forEach((original, index) => {
    const element = elements[index];
    const row = rows.find(({ originalIndex }) => originalIndex === index);
    if (!row) {
      telephony.children = telephony.children.filter(child => child !== element);
    } else if (element) {
      changeNumber(element, row);
    } else if (!isSameNumber(row, original)) {
      addNumber(telephony, row);
    }
  });
  rows.filter(row => row.originalIndex === undefined).forEach(row => addNumber(telephony, row));
  renumberElements(telephony);
}

/** Applies the difference between `original` and `values` to an entry, and keeps every other node. */
export function encodeEditedContact(
  entryXml: string,
  original: ContactFields,
  values: ContactFormValues,
): string {
  const contact = parseXml(entryXml, 'contact');
  if (values.name !== original.name) {
    setChildren(ensureChild(ensureChild(contact, 'person'), 'realName'), [values.name]);
  }
  if (values.isVip !== original.isVip) {
    setChildren(ensureChild(contact, 'category'), [values.isVip ? '1' : '0']);
  }
  editNumbers(ensureChild(contact, 'telephony'), original.numbers, values.numbers);
  return XML_DECLARATION + stringify([contact], { encodeEntities: true, keepWhitespace: true });
}

export function encodeNewContact(fields: ContactFields): string {
  return encodeEditedContact(EMPTY_ENTRY, { name: '', numbers: [], isVip: false }, fields);
}
