import { useTranslation } from 'react-i18next';
import { canEditContact, findStoredContact } from '../../../domain/phonebook/phonebook';
import { deleteContact, phonebookQuery } from '../../../infrastructure/queries/phonebook.query';
import { DestructiveRow } from '../../components/DestructiveRow';
import { HeaderCard } from '../../components/HeaderCard';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { InitialsAvatar } from '../../components/InitialsAvatar';
import { NoticeCard } from '../../components/NoticeCard';
import { ScrollContent } from '../../components/ScrollContent';
import { StackScreen } from '../../components/StackScreen';
import { useRouterMutation } from '../../hooks/useAppMutation';
import { useIsOffline } from '../../hooks/useConnectionState';
import { joinDetails } from '../../hooks/useFormat';
import { useRouterQuery } from '../../hooks/useRouterQuery';
import type { ScreenProps } from '../../navigation/routes';
import { ContactNumbers } from './ContactNumbers';
import { ContactPlaceholder } from './ContactPlaceholder';

export function ContactScreen({ navigation, route }: ScreenProps<'Contact'>) {
  const { contactId } = route.params;
  const { t } = useTranslation();
  const query = useRouterQuery(phonebookQuery);
  const isOffline = useIsOffline();
  const deletion = useRouterMutation(deleteContact, {
    successMessage: t('phonebook.deletion.done'),
  });
  // A deleted contact stays on the screen while that closes.
  const stored =
    deletion.isPending || deletion.isSuccess
      ? deletion.variables
      : findStoredContact(query.data ?? [], contactId);

  if (!stored) {
    return <ContactPlaceholder title={t('phonebook.contact.title')} query={query} />;
  }
  const { contact, phonebook } = stored;
  const isEditable = canEditContact(stored);

  return (
    <StackScreen
      title={t('phonebook.contact.title')}
      action={
        isEditable && (
          <IconButton
            icon="edit"
            label={t('common.edit')}
            isDisabled={isOffline || deletion.isPending}
            onPress={() => navigation.navigate('ContactEdit', { contactId })}
          />
        )
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <HeaderCard
          leading={<InitialsAvatar name={contact.name} size={56} />}
          title={contact.name}
          subtitle={joinDetails(phonebook.name, contact.isVip && t('phonebook.vip'))}
          trailing={contact.isVip && <Icon name="star" color="accent" />}
        />
        {contact.numbers.length > 0 && <ContactNumbers contact={contact} />}
        {isEditable ? (
          <DestructiveRow
            label={t('phonebook.deletion.action')}
            title={t('common.deleteNamed', { name: contact.name })}
            message={t('phonebook.deletion.message')}
            disabledReason={isOffline ? t('common.needsConnection') : undefined}
            isPending={deletion.isPending}
            onConfirm={() => deletion.mutate(stored, { onSuccess: () => navigation.goBack() })}
          />
        ) : (
          <NoticeCard
            icon="lock"
            message={t(
              phonebook.isOnline ? 'errors.phonebookReadOnly' : 'phonebook.contact.oldFirmware',
            )}
          />
        )}
      </ScrollContent>
    </StackScreen>
  );
}
