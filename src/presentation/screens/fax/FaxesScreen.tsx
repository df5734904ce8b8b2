import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Fax } from '../../../domain/fax/fax';
import { getCalendarDay } from '../../../domain/routers/router-time';
import { callsQuery } from '../../../infrastructure/queries/calls.query';
import { ActionButton } from '../../components/ActionButton';
import { EmptyView } from '../../components/EmptyView';
import { GroupedList } from '../../components/GroupedList';
import { NoticeCard } from '../../components/NoticeCard';
import { QueryPlaceholder, RefreshErrorNotice } from '../../components/QueryContent';
import { StackScreen } from '../../components/StackScreen';
import { useCalls } from '../../hooks/useCalls';
import { useIsOffline } from '../../hooks/useConnectionState';
import { useFormat } from '../../hooks/useFormat';
import { useRouterQuery } from '../../hooks/useRouterQuery';
import type { ScreenProps } from '../../navigation/routes';
import { FaxRow } from './FaxRow';
import { RemoveFaxSheet } from './RemoveFaxSheet';
import { useFaxes } from './useFaxes';

const POLL_INTERVAL_MS = 30_000;

const getFaxId = (fax: Fax) => fax.id;
const getFaxDay = (fax: Fax) => getCalendarDay(fax.date);

export function FaxesScreen({ navigation }: ScreenProps<'Faxes'>) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const isOffline = useIsOffline();
  const faxes = useFaxes();
  const sync = useRouterQuery(callsQuery, { pollIntervalMs: POLL_INTERVAL_MS });
  const hasContent = useCalls() !== undefined || faxes.length > 0;

  const [faxIdToRemove, setFaxIdToRemove] = useState<string>();
  const faxToRemove = faxes.find(fax => fax.id === faxIdToRemove);
  const renderRow = useCallback((fax: Fax) => <FaxRow fax={fax} onRemove={setFaxIdToRemove} />, []);

  return (
    <StackScreen
      title={t('fax.title')}
      footer={
        <ActionButton
          icon="add"
          label={t('fax.compose.action')}
          isDisabled={isOffline}
          onPress={() => navigation.navigate('FaxCompose')}
        />
      }
    >
      <GroupedList
        items={faxes}
        getKey={getFaxId}
        getSection={getFaxDay}
        formatSection={formatDay}
        renderRow={renderRow}
        onRefresh={sync.refetch}
        header={
          <>
            {hasContent && <RefreshErrorNotice query={sync} />}
            {faxes.some(({ status }) => status === 'queued' || status === 'sending') && (
              <NoticeCard message={t('fax.progress.keepOpen')} />
            )}
          </>
        }
        placeholder={
          hasContent ? (
            <EmptyView icon="fax" title={t('fax.empty.title')} message={t('fax.empty.message')} />
          ) : (
            <QueryPlaceholder query={sync} rowCount={3} />
          )
        }
      />
      {faxToRemove && (
        <RemoveFaxSheet fax={faxToRemove} onClose={() => setFaxIdToRemove(undefined)} />
      )}
    </StackScreen>
  );
}
