import type { Region } from '../routers/region';
import { createSearchKey, createSearchMatcher, foldText, type SearchKey } from '../search';
import type { PhonebookEntry } from './phonebook';

const STARTS_WITH_LETTER = /^[a-z]/;

/** Returns a letter from `A` to `Z`, or `#`. */
export function getContactSection({ name }: PhonebookEntry): string {
  const initial = foldText(name.charAt(0)).charAt(0);
  return STARTS_WITH_LETTER.test(initial) ? initial.toUpperCase() : '#';
}

/** Sorts by name, with the `#` section last. On Android, each `localeCompare` is a native call. */
function sortContacts(contacts: PhonebookEntry[]): PhonebookEntry[] {
  return contacts
    .map(contact => {
      const name = foldText(contact.name);
      return { contact, key: STARTS_WITH_LETTER.test(name) ? name : `~${name}` };
    })
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ contact }) => contact);
}

/** Returns a function that lists the matching contacts in alphabetical order. */
export function createContactSearch(
  contacts: PhonebookEntry[],
  region: Region,
): (query: string) => PhonebookEntry[] {
  const sortedContacts = sortContacts(contacts);
  const searchKeys: SearchKey[] = [];

  function getSearchKey({ name, numbers }: PhonebookEntry, index: number): SearchKey {
    return (searchKeys[index] ??= createSearchKey(
      name,
      numbers.map(({ number }) => number),
      region,
    ));
  }

  return query => {
    const matchesQuery = createSearchMatcher(query, region);
    return query === ''
      ? sortedContacts
      : sortedContacts.filter((contact, index) => matchesQuery(getSearchKey(contact, index)));
  };
}
