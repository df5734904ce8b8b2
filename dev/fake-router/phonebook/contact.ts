import { XMLSerializer } from '@xmldom/xmldom';
import { parseXmlDocument, SoapFault } from '../core/soap';
import { escapeText, renderFields } from '../core/xml';

const XML_DECLARATION = '<?xml version="1.0" encoding="utf-8"?>';
const MAX_NUMBER_COUNT = 9;

export interface FakeContactFields {
  name: string;
  numbers: { number: string; type: string; quickdial?: string }[];
  isVip?: boolean;
  email?: string;
  imagePath?: string;
}

export interface FakeContact extends FakeContactFields {
  uniqueId: number;
  /** The child nodes that a client wrote, without `uniqueid`. Whatever it left out is lost. */
  writtenXml?: string;
}

function renderPerson({ name, isVip, imagePath }: FakeContact, imageUrlPrefix: string): string {
  const person = renderFields({
    realName: name,
    imageURL: imagePath && imageUrlPrefix + imagePath,
  });
  return `${isVip ? '<category>1</category>' : '<category />'}<person>${person}</person>`;
}

function renderServices({ email }: FakeContact): string {
  return email
    ? `<services><email classifier="private">${escapeText(email)}</email></services>`
    : '<services />';
}

/** The list format has no ring tone, and another place for the e-mail address and the picture. */
export function renderListContact(contact: FakeContact): string {
  const numbers = contact.numbers.map(
    ({ number, type }, index) =>
      `<number type="${type}" vanity="" prio="${index === 0 ? 1 : ''}" >${escapeText(number)}</number>`,
  );
  return (
    `<contact>${renderPerson(contact, '/download.lua?path=')}<uniqueid>${contact.uniqueId}</uniqueid>` +
    `<telephony>${renderServices(contact)}<!-- numbers:${numbers.length}-->${numbers.join('')}</telephony></contact>`
  );
}

function renderEntryNodes(contact: FakeContact): string {
  const numbers = contact.numbers.map(({ number, type, quickdial }, index) => {
    const attributes =
      (index === 0 ? ' prio="1"' : '') + (quickdial ? ` quickdial="${quickdial}"` : '');
    return `<number type="${type}"${attributes} id="${index}">${escapeText(number)}</number>`;
  });
  return (
    `${renderPerson(contact, 'file://')}<telephony\nnid="${numbers.length}">${numbers.join('')}</telephony>` +
    `${renderServices(contact)}<setup><ringTone prefix="0" /></setup><features doorphone="0" />`
  );
}

export function renderEntry(contact: FakeContact): string {
  const nodes = contact.writtenXml ?? renderEntryNodes(contact);
  return `${XML_DECLARATION}<contact>${nodes}<uniqueid>${contact.uniqueId}</uniqueid></contact>`;
}

/** Reads `NewPhonebookEntryData`. As on a real router, it is Latin-1 unless it declares UTF-8. */
export function parseEntry(data: string): Omit<FakeContact, 'uniqueId'> & { uniqueId?: number } {
  const xml = /^<\?xml[^>]*utf-8/i.test(data) ? data : Buffer.from(data).toString('latin1');
  const contact = parseXmlDocument(xml).getElementsByTagName('contact')[0];
  const readText = (tagName: string) =>
    contact?.getElementsByTagName(tagName)[0]?.textContent || undefined;
  const name = readText('realName');
  const numbers = [...(contact?.getElementsByTagName('number') ?? [])];
  if (!contact || !name || numbers.length === 0 || numbers.length > MAX_NUMBER_COUNT) {
    throw new SoapFault(600);
  }
  const uniqueId = readText('uniqueid');
  return {
    uniqueId: uniqueId === undefined ? undefined : Number(uniqueId),
    name,
    numbers: numbers.map(element => ({
      number: element.textContent ?? '',
      type: element.getAttribute('type') ?? '',
      quickdial: element.getAttribute('quickdial') ?? undefined,
    })),
    isVip: readText('category') === '1',
    email: readText('email'),
    imagePath: /^file:\/\/(.+)/.exec(readText('imageURL') ?? '')?.[1],
    writtenXml: [...contact.childNodes]
      .filter(node => node.nodeName !== 'uniqueid')
      .map(node => new XMLSerializer().serializeToString(node))
      .join(''),
  };
}
