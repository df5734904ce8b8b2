import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useFormat } from '../../hooks/useFormat';
import { ContactPickerSheet } from './ContactPickerSheet';

/** The control of a phone number field that fills it from the phone book. */
export function ContactPickerButton({ onSelect }: { onSelect: (number: string) => void }) {
  const { t } = useTranslation();
  const { formatPhoneNumber } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="contacts"
        color="primary"
        label={t('phonebook.picker.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ContactPickerSheet
          onSelect={number => onSelect(formatPhoneNumber(number))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
