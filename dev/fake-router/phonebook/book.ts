import { SoapFault } from '../core/soap';
import { parseEntry, type FakeContact, type FakeContactFields } from './contact';

/** One phone book. The block list is one too. */
export class FakeBook {
  contacts: FakeContact[] = [];
  isOnline = false;
  private nextUniqueId = 200;

  constructor(
    readonly name: string,
    contacts: FakeContactFields[] = [],
  ) {
    this.replaceContacts(contacts);
  }

  addContact(fields: FakeContactFields): FakeContact {
    const contact = { ...fields, uniqueId: this.nextUniqueId++ };
    this.contacts.push(contact);
    return contact;
  }

  replaceContacts(contacts: FakeContactFields[]): void {
    this.contacts = [];
    contacts.forEach(contact => this.addContact(contact));
  }

  findByName(name: string): FakeContact | undefined {
    return this.contacts.find(contact => contact.name === name);
  }

  listNumbers(): string[] {
    return this.contacts.flatMap(contact => contact.numbers.map(({ number }) => number));
  }

  getByUniqueId(uniqueId: string | number): FakeContact {
    return assertFound(this.contacts.find(contact => contact.uniqueId === Number(uniqueId)));
  }

  getByIndex(index: string): FakeContact {
    return assertFound(this.contacts[Number.parseInt(index, 10)]);
  }

  /** Replaces the contact that has the entry's `uniqueid`, or adds one. Returns the unique id. */
  writeEntry(data: string, replacedUniqueId?: number): number {
    this.assertWritable();
    const { uniqueId = replacedUniqueId, ...fields } = parseEntry(data);
    return uniqueId === undefined
      ? this.addContact(fields).uniqueId
      : Object.assign(this.getByUniqueId(uniqueId), fields).uniqueId;
  }

  deleteContact(contact: FakeContact): void {
    this.assertWritable();
    this.contacts = this.contacts.filter(other => other !== contact);
  }

  private assertWritable(): void {
    if (this.isOnline) {
      throw new SoapFault(713);
    }
  }
}

export function assertFound<T>(value: T | undefined, faultCode = 713): T {
  if (value === undefined) {
    throw new SoapFault(faultCode);
  }
  return value;
}
