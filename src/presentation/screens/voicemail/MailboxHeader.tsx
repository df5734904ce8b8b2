import { useTranslation } from 'react-i18next';
import { listUnheard, type Mailbox } from '../../../domain/voicemail/voicemail';
import { setVoicemailsHeard } from '../../../infrastructure/queries/voicemail.query';
import { NoticeCard } from '../../components/NoticeCard';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { useRouterMutation } from '../../hooks/useAppMutation';
import { useIsOffline } from '../../hooks/useConnectionState';
import { MachineRow } from './MachineRow';

/** The machines with their switches, and the title of the message list. */
export function MailboxHeader({ mailbox }: { mailbox: Mailbox }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const marking = useRouterMutation(setVoicemailsHeard);
  const unheardMessages = listUnheard(mailbox.messages);
  const markAllAction = {
    label: t('voicemail.markAllHeard'),
    isDisabled: isOffline,
    isLoading: marking.isPending,
    onPress: () => marking.mutate({ messages: unheardMessages, heard: true }),
  };

  if (mailbox.machines.length === 0) {
    return null;
  }
  return (
    <>
      {mailbox.isStorageFull && (
        <NoticeCard
          icon="warning-amber"
          tone="warning"
          title={t('voicemail.storageFull.title')}
          message={t('voicemail.storageFull.message')}
        />
      )}
      <RowGroup>
        {mailbox.machines.map(machine => (
          <MachineRow
            key={machine.index}
            machine={machine}
            unheardCount={
              unheardMessages.filter(message => message.machineIndex === machine.index).length
            }
          />
        ))}
      </RowGroup>
      {mailbox.messages.length > 0 && (
        <SectionTitle
          title={t('voicemail.messages')}
          action={unheardMessages.length > 0 ? markAllAction : undefined}
        />
      )}
    </>
  );
}
