import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getContactSection } from '../../../domain/phonebook/contact-search';
import type { PhonebookEntry } from '../../../domain/phonebook/phonebook';
import { phonebookQuery } from '../../../infrastructure/queries/phonebook.query';
import { EmptyView } from '../../components/EmptyView';
import { GroupedList } from '../../components/GroupedList';
import { IconButton } from '../../components/IconButton';
import { NoResultsView } from '../../components/NoResultsView';
import { NoticeCard } from '../../components/NoticeCard';
import { QueryPlaceholder, RefreshErrorNotice } from '../../components/QueryContent';
import { SearchField } from '../../components/SearchField';
import { StackScreen } from '../../components/StackScreen';
import { SPACING } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useConnectionState';
import { joinDetails } from '../../hooks/useFormat';
import { useFreshRouterQuery } from '../../hooks/useRouterQuery';
import type { ScreenProps } from '../../navigation/routes';
import { ContactRow } from './ContactRow';
import { PhonebookFilter } from './PhonebookFilter';
import { useContactSearch } from './useContactSearch';

const getContactId = (contact: PhonebookEntry) => contact.id;

export function PhonebookScreen({ navigation }: ScreenProps<'Phonebook'>) {
  const { t } = useTranslation();
  const sync = useFreshRouterQuery(phonebookQuery);
  const phonebooks = sync.data;
  const isOffline = useIsOffline();
  const [selectedId, setSelectedId] = useState<number>();
  const selectedBook = phonebooks?.find(({ id }) => id === selectedId);
  const shownBooks = useMemo(
    () => (selectedBook ? [selectedBook] : phonebooks),
    [selectedBook, phonebooks],
  );
  const { query, setQuery, contacts } = useContactSearch(shownBooks);

  const openContact = useCallback(
    ({ id }: PhonebookEntry) => navigation.navigate('Contact', { contactId: id }),
    [navigation],
  );
  const renderRow = useCallback(
    (contact: PhonebookEntry) => <ContactRow contact={contact} onPress={openContact} />,
    [openContact],
  );
  const addAction = {
    label: t('phonebook.add'),
    isDisabled: isOffline || !phonebooks || selectedBook?.isOnline,
    onPress: () => navigation.navigate('ContactEdit', { phonebookId: selectedBook?.id }),
  };

  function renderPlaceholder() {
    if (!phonebooks) {
      return <QueryPlaceholder query={sync} rowCount={8} />;
    }
    return query ? (
      <NoResultsView message={t('phonebook.noMatches')} />
    ) : (
      <EmptyView
        icon="contacts"
        title={t('phonebook.empty.title')}
        message={t('phonebook.empty.message')}
        action={addAction}
      />
    );
  }

  return (
    <StackScreen
      title={t('phonebook.title')}
      action={<IconButton icon="person-add" {...addAction} />}
    >
      {phonebooks && (
        <View style={styles.toolbar}>
          <View style={styles.search}>
            <SearchField
              query={query}
              placeholder={t('calls.searchPlaceholder')}
              onChange={setQuery}
            />
          </View>
          {phonebooks.length > 1 && (
            <PhonebookFilter
              phonebooks={phonebooks}
              selectedId={selectedBook?.id}
              onSelect={setSelectedId}
            />
          )}
        </View>
      )}
      <GroupedList
        items={contacts}
        getKey={getContactId}
        getSection={getContactSection}
        renderRow={renderRow}
        placeholder={renderPlaceholder()}
        scrollResetKey={`${selectedId} ${query}`}
        onRefresh={sync.refetch}
        header={
          <>
            {phonebooks && <RefreshErrorNotice query={sync} />}
            {selectedBook && (
              <NoticeCard
                icon="filter-list"
                message={joinDetails(
                  selectedBook.name,
                  selectedBook.isOnline && t('phonebook.filter.readOnly'),
                )}
                action={{
                  label: t('phonebook.filter.reset'),
                  onPress: () => setSelectedId(undefined),
                }}
              />
            )}
          </>
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    padding: SPACING.md,
    paddingBottom: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  search: { flex: 1 },
});
