import { useTranslation } from 'react-i18next';
import type { Voicemail } from '../../../domain/voicemail/voicemail';
import { Icon } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { IconButton } from '../../components/IconButton';
import { InitialsAvatar } from '../../components/InitialsAvatar';
import { ListRow } from '../../components/ListRow';
import { StatusBadge } from '../../components/StatusBadge';
import { SwipeToDelete } from '../../components/SwipeToDelete';
import { useIsOffline } from '../../hooks/useConnectionState';
import { joinDetails, useFormat } from '../../hooks/useFormat';
import { MessagePlayer } from './MessagePlayer';
import type { MessageSheetKind } from './MessageSheet';

interface MessageRowProps {
  message: Voicemail;
  /** Shown in place of the duration. */
  machineName: string | undefined;
  isOpen: boolean;
  isDeleting: boolean;
  onToggle: () => void;
  onOpenSheet: (kind: MessageSheetKind) => void;
}

export function MessageRow({
  message,
  machineName,
  isOpen,
  isDeleting,
  onToggle,
  onOpenSheet,
}: MessageRowProps) {
  const { t } = useTranslation();
  const { formatPhoneNumber, formatDateTime, formatDuration } = useFormat();
  const canDelete = !useIsOffline() && !isDeleting;
  const title = message.name ?? formatPhoneNumber(message.number);
  const subtitle = joinDetails(
    formatDateTime(message.date),
    machineName ?? formatDuration(message.durationSec),
  );
  const confirmDeletion = () => onOpenSheet('delete');

  return (
    <>
      <SwipeToDelete itemId={message.id} isDisabled={!canDelete} onDelete={confirmDeletion}>
        <ListRow
          accessibilityLabel={[title, !message.heard && t('voicemail.new'), subtitle]
            .filter(Boolean)
            .join(', ')}
          leading={
            message.number ? (
              <InitialsAvatar name={message.name} />
            ) : (
              <IconBadge name="person-off" tone="neutral" />
            )
          }
          title={title}
          subtitle={subtitle}
          isDisabled={isDeleting}
          trailing={!message.heard && <StatusBadge label={t('voicemail.new')} tone="primary" />}
          trailingIcon={message.heard && !isOpen && <Icon name="play-arrow" />}
          control={
            isOpen && (
              <IconButton
                icon="more-vert"
                label={t('common.moreActions')}
                color="secondaryText"
                onPress={() => onOpenSheet('menu')}
              />
            )
          }
          onPress={onToggle}
        />
      </SwipeToDelete>
      {isOpen && (
        <MessagePlayer
          message={message}
          canDelete={canDelete}
          onCallBack={() => onOpenSheet('call')}
          onDelete={confirmDeletion}
        />
      )}
    </>
  );
}
