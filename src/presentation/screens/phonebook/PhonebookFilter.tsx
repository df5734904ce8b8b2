import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Phonebook } from '../../../domain/phonebook/phonebook';
import { IconButton } from '../../components/IconButton';
import { OptionSheet } from '../../components/OptionSheet';
import { joinDetails } from '../../hooks/useFormat';

interface PhonebookFilterProps {
  phonebooks: Phonebook[];
  /** Undefined selects all books. */
  selectedId: number | undefined;
  onSelect: (phonebookId: number | undefined) => void;
}

export function PhonebookFilter({ phonebooks, selectedId, onSelect }: PhonebookFilterProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('phonebook.filter.title');
  const bookOptions = phonebooks.map(({ id, name, entries, isOnline }) => ({
    value: id,
    label: name,
    description: joinDetails(
      t('phonebook.filter.contactCount', { count: entries.length }),
      isOnline && t('phonebook.filter.readOnly'),
    ),
  }));

  return (
    <>
      <IconButton icon="filter-list" label={title} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={title}
          options={[{ value: undefined, label: t('phonebook.filter.all') }, ...bookOptions]}
          selectedValue={selectedId}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
