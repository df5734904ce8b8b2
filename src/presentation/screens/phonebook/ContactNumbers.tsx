import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseTypedNumber } from '../../../domain/phone-number';
import type { PhonebookEntry } from '../../../domain/phonebook/phonebook';
import { IconBadge } from '../../components/IconBadge';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { useFormat } from '../../hooks/useFormat';
import { useAppNavigation } from '../../navigation/routes';
import { CallOptionsSheet } from '../dialing/CallOptionsSheet';

/** A contact's numbers. Each offers the three ways to call, and its call history. */
export function ContactNumbers({ contact }: { contact: PhonebookEntry }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatPhoneNumber } = useFormat();
  const [selectedNumber, setSelectedNumber] = useState<string>();

  return (
    <>
      <SectionTitle title={t('phonebook.contact.numbers')} />
      <RowGroup>
        {contact.numbers.map(({ number, type }, index) => {
          const title = formatPhoneNumber(number);
          const subtitle = t(`phonebook.numberTypes.${type}`);
          // A phone book can also hold SIP addresses and notes, which cannot be dialled.
          if (!parseTypedNumber(number)) {
            const icon = <IconBadge name="notes" tone="neutral" />;
            return <ListRow key={index} leading={icon} title={number} subtitle={subtitle} />;
          }
          return (
            <ListRow
              key={index}
              accessibilityLabel={`${t('phonebook.contact.call', { number: title })}, ${subtitle}`}
              leading={<IconBadge name="call" tone="success" />}
              title={title}
              subtitle={subtitle}
              control={
                <IconButton
                  icon="history"
                  color="secondaryText"
                  label={t('phonebook.contact.showCalls', { number: title })}
                  onPress={() => navigation.navigate('Caller', { number })}
                />
              }
              onPress={() => setSelectedNumber(number)}
            />
          );
        })}
      </RowGroup>
      {selectedNumber !== undefined && (
        <CallOptionsSheet
          number={selectedNumber}
          name={contact.name}
          onClose={() => setSelectedNumber(undefined)}
        />
      )}
    </>
  );
}
