import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { CallEntry } from '../../../domain/calls/call';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { StatusBadge } from '../../components/StatusBadge';
import { SwipeToDelete } from '../../components/SwipeToDelete';
import { joinDetails, useFormat } from '../../hooks/useFormat';
import { CallTypeIcon } from './CallTypeIcon';

interface CallRowProps {
  call: CallEntry;
  /** Without it the row is read-only. */
  onDelete?: (call: CallEntry) => void;
}

function CallRowView({ call, onDelete }: CallRowProps) {
  const { t } = useTranslation();
  const { formatPhoneNumber, formatDuration, formatTime } = useFormat();
  const title = call.name ?? formatPhoneNumber(call.number);
  const time = formatTime(call.date);
  const subtitle =
    call.deviceKind === 'phone'
      ? joinDetails(
          call.name && formatPhoneNumber(call.number),
          call.durationSec > 0 && formatDuration(call.durationSec),
          call.device,
        )
      : joinDetails(
          call.name && formatPhoneNumber(call.number),
          t(`calls.deviceKinds.${call.deviceKind}`),
        );

  const row = (
    <ListRow
      accessibilityLabel={[title, t(`calls.types.${call.type}`), time, subtitle]
        .filter(Boolean)
        .join(', ')}
      leading={<CallTypeIcon type={call.type} />}
      title={title}
      titleColor={call.type === 'missed' ? 'error' : undefined}
      subtitle={subtitle}
      maxLineCount={1}
      trailing={
        <>
          {call.type === 'blocked' && <StatusBadge label={t('calls.types.blocked')} tone="error" />}
          {call.type === 'active' && <StatusBadge label={t('calls.types.active')} tone="success" />}
          <AppText variant="detail" color="secondaryText">
            {time}
          </AppText>
        </>
      }
    />
  );

  return onDelete ? (
    <SwipeToDelete itemId={call.id} onDelete={() => onDelete(call)}>
      {row}
    </SwipeToDelete>
  ) : (
    row
  );
}

export const CallRow = memo(CallRowView);
