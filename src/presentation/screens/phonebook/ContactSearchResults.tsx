import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Phonebook, PhonebookEntry } from '../../../domain/phonebook/phonebook';
import { AppText } from '../../components/AppText';
import { SearchField } from '../../components/SearchField';
import { SPACING } from '../../constants/theme';
import { useContactSearch } from './useContactSearch';

// A sheet scrolls as a whole, so its rows cannot be virtualised.
const MAX_CONTACT_COUNT = 30;

interface ContactSearchResultsProps {
  phonebooks: Phonebook[];
  /** Returns one or more rows with keys. */
  renderContact: (contact: PhonebookEntry) => ReactNode;
}

/** The content of a sheet in which a contact is chosen: a search field and its first matches. */
export function ContactSearchResults({ phonebooks, renderContact }: ContactSearchResultsProps) {
  const { t } = useTranslation();
  const { query, setQuery, contacts } = useContactSearch(phonebooks);
  const hiddenCount = contacts.length - MAX_CONTACT_COUNT;
  // The sheet keeps its height, so that the search field stays in place while the user types.
  const minHeight = useWindowDimensions().height * 0.8;

  return (
    <>
      <SearchField query={query} placeholder={t('calls.searchPlaceholder')} onChange={setQuery} />
      <View style={[styles.rows, { minHeight }]}>
        {contacts.slice(0, MAX_CONTACT_COUNT).map(renderContact)}
        <AppText variant="detail" color="secondaryText" isCentered style={styles.note}>
          {contacts.length === 0 && t(query ? 'phonebook.noMatches' : 'phonebook.empty.title')}
          {hiddenCount > 0 && t('phonebook.picker.more', { count: hiddenCount })}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -SPACING.md },
  note: { padding: SPACING.md },
});
