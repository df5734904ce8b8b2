import { useTranslation } from 'react-i18next';
import type { CallEntry } from '../../../domain/calls/call';
import { GroupedList } from '../../components/GroupedList';
import { NoticeCard } from '../../components/NoticeCard';
import { StackScreen } from '../../components/StackScreen';
import { useCallerName } from '../../hooks/useCallerName';
import { useCallsWithNumber } from '../../hooks/useCalls';
import { useFormat } from '../../hooks/useFormat';
import type { ScreenProps } from '../../navigation/routes';
import { CallHistoryRow } from './CallHistoryRow';

const getCallId = (call: CallEntry) => call.id;
const renderRow = (call: CallEntry) => <CallHistoryRow call={call} />;

export function CallerHistoryScreen({ route }: ScreenProps<'CallerHistory'>) {
  const { number } = route.params;
  const { t } = useTranslation();
  const { formatPhoneNumber } = useFormat();
  const findName = useCallerName();
  const calls = useCallsWithNumber(number);

  return (
    <StackScreen title={findName(number) ?? formatPhoneNumber(number)}>
      <GroupedList
        items={calls}
        getKey={getCallId}
        renderRow={renderRow}
        placeholder={<NoticeCard icon="history" message={t('caller.history.empty')} />}
      />
    </StackScreen>
  );
}
