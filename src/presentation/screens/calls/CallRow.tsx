import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CallEntry } from '../../../domain/calls/call';
import type { CallerDirectory } from '../../../domain/phonebook/caller-directory';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { StatusBadge } from '../../components/StatusBadge';
import { SwipeToDelete } from '../../components/SwipeToDelete';
import { SPACING } from '../../constants/theme';
import { joinDetails, useFormat } from '../../hooks/useFormat';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useAppNavigation } from '../../navigation/routes';
import { CallVoicemailButton } from '../voicemail/CallVoicemailButton';
import { CallTypeIcon } from './CallTypeIcon';

interface CallRowProps {
  call: CallEntry;
  directory: CallerDirectory;
  isReadOnly: boolean;
  onDelete: (call: CallEntry) => void;
}

function CallRowView({ call, directory, isReadOnly, onDelete }: CallRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatPhoneNumber, formatDuration, formatTime } = useFormat();
  const hasLargeText = useHasLargeText();
  const { number, faxId } = call;
  const name = directory.findCallName(call);
  const { numberType, city } = directory.identifyCaller(number);
  const isUnreturned = directory.isUnreturned(call);
  const title = name ?? formatPhoneNumber(number);
  const time = formatTime(call.date);
  const numberDetails = numberType
    ? t(`phonebook.numberTypes.${numberType}`)
    : (city ?? (name && formatPhoneNumber(number)));
  const deviceDetails =
    call.deviceKind === 'phone'
      ? joinDetails(call.durationSec > 0 && formatDuration(call.durationSec), call.device)
      : t(`calls.deviceKinds.${call.deviceKind}`);
  const subtitle = isUnreturned
    ? joinDetails(t('calls.notReturned'), numberDetails)
    : joinDetails(numberDetails, deviceDetails);
  const openCaller = () => navigation.navigate('Caller', { number });

  function renderButton() {
    // The row of a fax opens the document, so its sender needs a button.
    if (faxId) {
      const label = t('calls.showCaller', { caller: title });
      return <IconButton icon="info-outline" color="primary" label={label} onPress={openCaller} />;
    }
    return call.voicemailId ? <CallVoicemailButton call={call} /> : undefined;
  }

  const button = renderButton();
  // The time follows the button, so that the times of all rows form one column.
  const isTimeAfterButton = button !== undefined && !hasLargeText;
  const timeLabel = (
    <AppText
      aria-hidden
      variant="detail"
      color="secondaryText"
      style={isTimeAfterButton && styles.timeAfterButton}
    >
      {time}
    </AppText>
  );

  return (
    <SwipeToDelete itemId={call.id} isDisabled={isReadOnly} onDelete={() => onDelete(call)}>
      <ListRow
        accessibilityLabel={[title, t(`calls.types.${call.type}`), time, subtitle]
          .filter(Boolean)
          .join(', ')}
        leading={<CallTypeIcon type={call.type} />}
        title={title}
        titleColor={isUnreturned ? 'error' : undefined}
        subtitle={subtitle}
        maxLineCount={1}
        trailing={
          <>
            {call.type === 'blocked' && (
              <StatusBadge label={t('calls.types.blocked')} tone="error" />
            )}
            {call.type === 'active' && (
              <StatusBadge label={t('calls.types.active')} tone="success" />
            )}
            {!isTimeAfterButton && timeLabel}
          </>
        }
        control={
          button && (
            <>
              {button}
              {isTimeAfterButton && timeLabel}
            </>
          )
        }
        onPress={faxId ? () => navigation.navigate('FaxViewer', { faxId }) : openCaller}
      />
    </SwipeToDelete>
  );
}

export const CallRow = memo(CallRowView);

const styles = StyleSheet.create({
  timeAfterButton: { minWidth: 46, paddingRight: SPACING.xs, textAlign: 'right' },
});
