import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NUMBER_COUNT } from '../../../domain/phonebook/contact-form';
import { canEditContact, type PhonebookEntry } from '../../../domain/phonebook/phonebook';
import { phonebookQuery } from '../../../infrastructure/queries/phonebook.query';
import { ActionButton } from '../../components/ActionButton';
import { BottomSheet } from '../../components/BottomSheet';
import { QueryPlaceholder } from '../../components/QueryContent';
import { SectionTitle } from '../../components/SectionTitle';
import { useFormat } from '../../hooks/useFormat';
import { useRouterQuery } from '../../hooks/useRouterQuery';
import { useAppNavigation } from '../../navigation/routes';
import { ContactRow } from './ContactRow';
import { ContactSearchResults } from './ContactSearchResults';

/** Asks whether `number` goes to a new or an existing contact, and opens the form with it. */
export function SaveNumberSheet({ number, onClose }: { number: string; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatPhoneNumber } = useFormat();
  const query = useRouterQuery(phonebookQuery);
  const editableBooks = useMemo(
    () =>
      query.data?.map(phonebook => ({
        ...phonebook,
        entries: phonebook.entries.filter(contact => canEditContact({ phonebook, contact })),
      })),
    [query.data],
  );

  function openForm(contact?: PhonebookEntry) {
    onClose();
    navigation.navigate('ContactEdit', { contactId: contact?.id, addedNumber: number });
  }

  const renderContact = (contact: PhonebookEntry) => (
    <ContactRow
      key={contact.id}
      contact={contact}
      disabledReason={
        contact.numbers.length < MAX_NUMBER_COUNT
          ? undefined
          : t('phonebook.form.numberLimit', { count: MAX_NUMBER_COUNT })
      }
      onPress={openForm}
    />
  );

  return (
    <BottomSheet
      title={t('caller.save.title', { number: formatPhoneNumber(number) })}
      onClose={onClose}
    >
      <ActionButton icon="person-add" label={t('phonebook.form.addTitle')} onPress={openForm} />
      <SectionTitle title={t('caller.save.existing')} />
      {editableBooks ? (
        <ContactSearchResults phonebooks={editableBooks} renderContact={renderContact} />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </BottomSheet>
  );
}
