import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canEditContact, findStoredContact } from '../../../domain/phonebook/phonebook';
import { deleteContact, phonebookQuery } from '../../../infrastructure/queries/phonebook.query';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { HeaderCard } from '../../components/HeaderCard';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { InitialsAvatar } from '../../components/InitialsAvatar';
import { NoticeCard } from '../../components/NoticeCard';
import { RowGroup } from '../../components/RowGroup';
import { ScrollContent } from '../../components/ScrollContent';
import { SettingsRow } from '../../components/SettingsRow';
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
  const [isConfirming, setIsConfirming] = useState(false);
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
  const isDisabled = isOffline || deletion.isPending;

  return (
    <StackScreen
      title={t('phonebook.contact.title')}
      action={
        isEditable && (
          <IconButton
            icon="edit"
            label={t('common.edit')}
            isDisabled={isDisabled}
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
          <RowGroup>
            <SettingsRow
              icon="delete"
              title={t('phonebook.deletion.action')}
              subtitle={isOffline ? t('common.needsConnection') : undefined}
              isDestructive
              isDisabled={isDisabled}
              onPress={() => setIsConfirming(true)}
            />
          </RowGroup>
        ) : (
          <NoticeCard
            icon="lock"
            message={t(
              phonebook.isOnline ? 'errors.phonebookReadOnly' : 'phonebook.contact.oldFirmware',
            )}
          />
        )}
      </ScrollContent>
      {isConfirming && (
        <ConfirmSheet
          icon="delete"
          title={t('phonebook.deletion.title', { name: contact.name })}
          message={t('phonebook.deletion.message')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deletion.mutate(stored, { onSuccess: () => navigation.goBack() })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </StackScreen>
  );
}
