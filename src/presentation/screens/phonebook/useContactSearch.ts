import { useMemo, useState } from 'react';
import { createContactSearch } from '../../../domain/phonebook/contact-search';
import { listContacts, type Phonebook } from '../../../domain/phonebook/phonebook';
import { useRegion } from '../../hooks/useRegion';

/** Holds a search query, and returns the matching contacts in alphabetical order. */
export function useContactSearch(phonebooks: Phonebook[] | undefined) {
  const region = useRegion();
  const [query, setQuery] = useState('');
  const searchContacts = useMemo(
    () => createContactSearch(listContacts(phonebooks ?? []), region),
    [phonebooks, region],
  );
  const contacts = useMemo(() => searchContacts(query), [searchContacts, query]);
  return { query, setQuery, contacts };
}
