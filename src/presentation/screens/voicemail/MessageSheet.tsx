import { useTranslation } from 'react-i18next';
import type { Voicemail } from '../../../domain/voicemail/voicemail';
import { setVoicemailsHeard } from '../../../infrastructure/queries/voicemail.query';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { MenuSheet } from '../../components/MenuSheet';
import { useRouterMutation } from '../../hooks/useAppMutation';
import { useIsOffline } from '../../hooks/useConnectionState';
import { useFormat } from '../../hooks/useFormat';
import { useAppNavigation } from '../../navigation/routes';
import { CallOptionsSheet } from '../dialing/CallOptionsSheet';

export type MessageSheetKind = 'call' | 'delete' | 'menu';

interface MessageSheetProps {
  kind: MessageSheetKind;
  message: Voicemail;
  onDelete: (message: Voicemail) => void;
  onClose: () => void;
}

/** Rendered by the screen and not by a row, because the list reuses a row for another message. */
export function MessageSheet({ kind, message, onDelete, onClose }: MessageSheetProps) {
  const { t } = useTranslation();
  const { formatPhoneNumber, formatDateTime } = useFormat();
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const marking = useRouterMutation(setVoicemailsHeard);
  const { number, name, heard } = message;

  switch (kind) {
    case 'call':
      return <CallOptionsSheet number={number} name={name} onClose={onClose} />;
    case 'delete':
      return (
        <ConfirmSheet
          icon="delete"
          title={t('voicemail.delete.title')}
          message={t('voicemail.delete.message')}
          confirmLabel={t('voicemail.delete.action')}
          onConfirm={() => onDelete(message)}
          onClose={onClose}
        />
      );
    case 'menu':
      return (
        <MenuSheet
          title={name ?? formatPhoneNumber(number)}
          message={formatDateTime(message.date)}
          onClose={onClose}
          items={[
            {
              icon: heard ? 'mark-chat-unread' : 'done',
              label: t(heard ? 'voicemail.markUnheard' : 'voicemail.markHeard'),
              disabledReason: isOffline ? t('common.needsConnection') : undefined,
              onPress: () => marking.mutate({ messages: [message], heard: !heard }),
            },
            {
              icon: 'person',
              label: t('voicemail.showCaller'),
              onPress: () => navigation.navigate('Caller', { number }),
            },
          ]}
        />
      );
  }
}
