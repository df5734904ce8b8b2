import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Voicemail } from '../../../domain/voicemail/voicemail';
import { formatMachineName } from '../../../i18n/format-machine-name';
import { deleteVoicemail, voicemailQuery } from '../../../infrastructure/queries/voicemail.query';
import { EmptyView } from '../../components/EmptyView';
import { GroupedList } from '../../components/GroupedList';
import { NoticeCard } from '../../components/NoticeCard';
import { QueryPlaceholder, RefreshErrorNotice } from '../../components/QueryContent';
import { StackScreen } from '../../components/StackScreen';
import { useRouterMutation } from '../../hooks/useAppMutation';
import { useCallerName } from '../../hooks/useCallerName';
import { useRouterPageAction } from '../../hooks/useRouterPageAction';
import { useFreshRouterQuery } from '../../hooks/useRouterQuery';
import type { ScreenProps } from '../../navigation/routes';
import { MailboxHeader } from './MailboxHeader';
import { MessageRow } from './MessageRow';
import { MessageSheet, type MessageSheetKind } from './MessageSheet';
import { PlaybackProvider } from './PlaybackProvider';

const getMessageId = (message: Voicemail) => message.id;

export function VoicemailScreen({ navigation, route }: ScreenProps<'Voicemail'>) {
  const { voicemailId: openId, shouldPlay = false } = route.params ?? {};
  const { t } = useTranslation();
  const routerPageAction = useRouterPageAction();
  const query = useFreshRouterQuery(voicemailQuery);
  const mailbox = query.data;
  const getCallerName = useCallerName();
  const messages = useMemo(
    () =>
      (mailbox?.messages ?? []).map(message => ({
        ...message,
        name: getCallerName(message.number) ?? message.name,
      })),
    [mailbox?.messages, getCallerName],
  );
  const openMessage = messages.find(message => message.id === openId);
  const isOpenMessageDeleted =
    openId !== undefined &&
    !openMessage &&
    query.isFetchedAfterMount &&
    query.isSuccess &&
    !query.isFetching;

  const [sheet, setSheet] = useState<{ kind: MessageSheetKind; message: Voicemail }>();
  const deletion = useRouterMutation(deleteVoicemail, {
    successMessage: t('voicemail.delete.done'),
  });

  function setOpenId(voicemailId: string | undefined) {
    navigation.setParams({ voicemailId, shouldPlay: true });
  }

  function handleDelete(message: Voicemail) {
    if (message.id === openId) {
      setOpenId(undefined);
    }
    deletion.mutate(message);
  }

  function renderRow(message: Voicemail) {
    const machines = mailbox?.machines ?? [];
    const machine = machines.find(({ index }) => index === message.machineIndex);
    const isOpen = message.id === openId;
    return (
      <MessageRow
        message={message}
        machineName={machine && machines.length > 1 ? formatMachineName(t, machine) : undefined}
        isOpen={isOpen}
        isDeleting={deletion.isPending && deletion.variables.id === message.id}
        onToggle={() => setOpenId(isOpen ? undefined : message.id)}
        onOpenSheet={kind => setSheet({ kind, message })}
      />
    );
  }

  function renderPlaceholder() {
    if (!mailbox) {
      return <QueryPlaceholder query={query} />;
    }
    const reason = mailbox.machines.length === 0 ? 'noMachines' : 'noMessages';
    return (
      <EmptyView
        icon="voicemail"
        title={t(`voicemail.${reason}.title`)}
        message={t(`voicemail.${reason}.message`)}
        action={reason === 'noMachines' ? routerPageAction : undefined}
      />
    );
  }

  return (
    <StackScreen title={t('voicemail.title')}>
      <PlaybackProvider message={openMessage} shouldPlay={shouldPlay}>
        <GroupedList
          items={messages}
          getKey={getMessageId}
          renderRow={renderRow}
          placeholder={renderPlaceholder()}
          scrollTargetKey={openId}
          onRefresh={query.refetch}
          header={
            mailbox && (
              <>
                <RefreshErrorNotice query={query} />
                {isOpenMessageDeleted && <NoticeCard message={t('errors.voicemailDeleted')} />}
                <MailboxHeader mailbox={mailbox} />
              </>
            )
          }
        />
      </PlaybackProvider>
      {sheet && (
        <MessageSheet {...sheet} onDelete={handleDelete} onClose={() => setSheet(undefined)} />
      )}
    </StackScreen>
  );
}
