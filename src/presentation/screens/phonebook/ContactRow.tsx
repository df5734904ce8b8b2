import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhonebookEntry } from '../../../domain/phonebook/phonebook';
import { Icon } from '../../components/Icon';
import { InitialsAvatar } from '../../components/InitialsAvatar';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../hooks/useFormat';

interface ContactRowProps {
  contact: PhonebookEntry;
  /** Disables the row, and is shown in place of the numbers. */
  disabledReason?: string;
  onPress: (contact: PhonebookEntry) => void;
}

function ContactRowView({ contact, disabledReason, onPress }: ContactRowProps) {
  const { t } = useTranslation();
  const { formatPhoneNumber } = useFormat();
  const { name, numbers, isVip } = contact;

  function summarizeNumbers(): string | undefined {
    const [first, ...others] = numbers;
    return first && others.length > 0
      ? t('phonebook.moreNumbers', {
          type: t(`phonebook.numberTypes.${first.type}`),
          count: others.length,
        })
      : first && formatPhoneNumber(first.number);
  }

  const subtitle = disabledReason ?? summarizeNumbers();
  return (
    <ListRow
      accessibilityLabel={[name, isVip && t('phonebook.vip'), subtitle].filter(Boolean).join(', ')}
      leading={<InitialsAvatar name={name} />}
      title={name}
      subtitle={subtitle}
      maxLineCount={1}
      trailingIcon={isVip && <Icon name="star" color="accent" size={20} />}
      hasChevron
      isDisabled={disabledReason !== undefined}
      onPress={() => onPress(contact)}
    />
  );
}

export const ContactRow = memo(ContactRowView);
