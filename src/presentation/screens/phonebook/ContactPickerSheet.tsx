import { useTranslation } from 'react-i18next';
import type { PhonebookEntry } from '../../../domain/phonebook/phonebook';
import { phonebookQuery } from '../../../infrastructure/queries/phonebook.query';
import { BottomSheet } from '../../components/BottomSheet';
import { InitialsAvatar } from '../../components/InitialsAvatar';
import { ListRow } from '../../components/ListRow';
import { QueryContent } from '../../components/QueryContent';
import { joinDetails, useFormat } from '../../hooks/useFormat';
import { useRouterQuery } from '../../hooks/useRouterQuery';
import { ContactSearchResults } from './ContactSearchResults';

interface ContactPickerSheetProps {
  /** Called after `onClose`. */
  onSelect: (number: string) => void;
  onClose: () => void;
}

/** Lets the user choose one number from the router's phone books. */
export function ContactPickerSheet({ onSelect, onClose }: ContactPickerSheetProps) {
  const { t } = useTranslation();
  const { formatPhoneNumber } = useFormat();
  const query = useRouterQuery(phonebookQuery);

  const renderContact = ({ id, name, numbers }: PhonebookEntry) =>
    numbers.map(({ number, type }, index) => (
      <ListRow
        key={`${id} ${index}`}
        leading={<InitialsAvatar name={name} />}
        title={name}
        subtitle={joinDetails(t(`phonebook.numberTypes.${type}`), formatPhoneNumber(number))}
        maxLineCount={1}
        onPress={() => {
          onClose();
          onSelect(number);
        }}
      />
    ));

  return (
    <BottomSheet title={t('phonebook.picker.title')} onClose={onClose}>
      <QueryContent query={query}>
        {phonebooks => (
          <ContactSearchResults phonebooks={phonebooks} renderContact={renderContact} />
        )}
      </QueryContent>
    </BottomSheet>
  );
}
