import { AppError } from '../../../domain/errors';
import type { ContactFields, ContactNumber, NumberType } from '../../../domain/phonebook/phonebook';
import { findChild, findChildren, getText, parseXml, type XmlElement } from '../client/xml';

export type RouterContact = ContactFields & { uniqueId: string };

/** Without `max`, the router ends a phone book document after 999 contacts. */
export const ALL_CONTACTS_PARAMS = { max: 65_535 };

const INTERNAL_NUMBER_TYPES = ['intern', 'memo', ''];

/** A type that the app does not offer, such as a custom label, is shown as `home`. */
function parseNumberType(type: string): NumberType {
  if (type === 'mobile' || type === 'work') {
    return type;
  }
  return type.startsWith('fax') ? 'fax' : 'home';
}

export function parseNumber(element: XmlElement): ContactNumber {
  return { number: getText(element).trim(), type: parseNumberType(element.attributes.type ?? '') };
}

function listNumberElements(contact: XmlElement): XmlElement[] {
  return findChildren(findChild(contact, 'telephony'), 'number');
}

/** Reads a `contact` element in the list format or in the entry format. */
export function parseContact(contact: XmlElement): RouterContact {
  const numbers = listNumberElements(contact)
    .map(parseNumber)
    .filter(({ number }) => number !== '');
  return {
    uniqueId: getText(contact, 'uniqueid').trim(),
    name: getText(contact, 'person', 'realName').trim() || (numbers[0]?.number ?? ''),
    numbers,
    isVip: getText(contact, 'category').trim() === '1',
  };
}

/** The router adds its own phones, alarms and answering machines to every book. */
function isInternalContact(contact: XmlElement): boolean {
  const elements = listNumberElements(contact);
  return (
    elements.length > 0 &&
    elements.every(
      element =>
        INTERNAL_NUMBER_TYPES.includes(element.attributes.type ?? '') &&
        getText(element).startsWith('**'),
    )
  );
}

/** Reads a phone book document, which is also the format of the block list. */
export function parseContactList(xml: string): RouterContact[] {
  const phonebook = findChild(parseXml(xml, 'phonebooks'), 'phonebook');
  if (!phonebook) {
    throw new AppError('unexpectedReply', 'Document has no <phonebook> element');
  }
  return findChildren(phonebook, 'contact')
    .filter(contact => !isInternalContact(contact))
    .map(parseContact);
}
