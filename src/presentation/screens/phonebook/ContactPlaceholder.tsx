import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '../../components/EmptyView';
import { QueryContent } from '../../components/QueryContent';
import { ScrollContent } from '../../components/ScrollContent';
import { StackScreen } from '../../components/StackScreen';

/** The screen of a contact while the phone books are not loaded, or no longer hold the contact. */
export function ContactPlaceholder({ title, query }: { title: string; query: UseQueryResult }) {
  const { t } = useTranslation();
  return (
    <StackScreen title={title}>
      <ScrollContent>
        <QueryContent query={query} rowCount={3}>
          {() => (
            <EmptyView
              icon="person-off"
              title={t('phonebook.contact.missing')}
              message={t('errors.contactMissing')}
            />
          )}
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
