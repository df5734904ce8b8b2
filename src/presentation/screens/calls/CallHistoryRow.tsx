import { useTranslation } from 'react-i18next';
import type { CallEntry } from '../../../domain/calls/call';
import { ListRow } from '../../components/ListRow';
import { joinDetails, useFormat } from '../../hooks/useFormat';
import { useAppNavigation } from '../../navigation/routes';
import { CallVoicemailButton } from '../voicemail/CallVoicemailButton';
import { CallTypeIcon } from './CallTypeIcon';

/** A call in the history of one number. */
export function CallHistoryRow({ call }: { call: CallEntry }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDateTime, formatDuration } = useFormat();
  const { type, deviceKind, durationSec, faxId } = call;
  const isPhone = deviceKind === 'phone';

  return (
    <ListRow
      leading={<CallTypeIcon type={type} />}
      title={joinDetails(
        t(`calls.types.${type}`),
        isPhone && durationSec > 0 && formatDuration(durationSec),
      )}
      subtitle={joinDetails(
        formatDateTime(call.date),
        isPhone ? call.device : t(`calls.deviceKinds.${deviceKind}`),
      )}
      control={call.voicemailId ? <CallVoicemailButton call={call} /> : undefined}
      hasChevron={faxId !== undefined}
      onPress={faxId ? () => navigation.navigate('FaxViewer', { faxId }) : undefined}
    />
  );
}
