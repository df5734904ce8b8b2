import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppError } from '../../../domain/errors';
import type { Fax } from '../../../domain/fax/fax';
import { callsQuery } from '../../../infrastructure/queries/calls.query';
import { saveFax, updateFax } from '../../../infrastructure/services/fax/fax-archive.service';
import { ErrorView } from '../../components/ErrorView';
import { IconButton } from '../../components/IconButton';
import { ProgressLabel } from '../../components/ProgressLabel';
import { ScrollContent } from '../../components/ScrollContent';
import { StackScreen } from '../../components/StackScreen';
import { useApp } from '../../hooks/useApp';
import { useAppMutation } from '../../hooks/useAppMutation';
import { useFreshRouterQuery } from '../../hooks/useRouterQuery';
import type { ScreenProps } from '../../navigation/routes';
import { FaxPages } from './FaxPages';
import { FaxSummaryCard } from './FaxSummaryCard';
import { useFax } from './useFaxes';
import { useFaxTexts } from './useFaxTexts';

function DocumentPlaceholder({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      {error ? (
        <ErrorView error={error} onRetry={onRetry} />
      ) : (
        <View style={styles.loading}>
          <ProgressLabel label={t('fax.viewer.loading')} />
        </View>
      )}
    </ScrollContent>
  );
}

/** A notification can name a fax that the stored call list does not have yet. */
function FaxLookup() {
  const { t } = useTranslation();
  const sync = useFreshRouterQuery(callsQuery);
  const error = sync.error ?? new AppError('faxMissing', 'No call or stored fax has this faxId');
  const isSearching = sync.isFetching || !sync.isFetchedAfterMount;
  return (
    <StackScreen title={t('fax.title')}>
      <DocumentPlaceholder error={!isSearching && error} onRetry={sync.refetch} />
    </StackScreen>
  );
}

function FaxViewer({ fax }: { fax: Fax }) {
  const { t } = useTranslation();
  const app = useApp();
  const { party } = useFaxTexts(fax);
  const {
    data: uri,
    error,
    refetch,
  } = useQuery({
    // With the router id first, a failed download is repeated when the router is back.
    queryKey: [fax.routerId, 'fax-document', fax.id],
    queryFn: () => saveFax(app, fax),
    staleTime: Infinity,
    gcTime: 0,
  });
  const sharing = useAppMutation(({ platform }, fileUri: string) =>
    platform.shareSheet.shareFile({ uri: fileUri, mimeType: 'application/pdf' }),
  );
  const { mutate: markRead } = useAppMutation(() => updateFax(app, fax, { isRead: true }));

  useEffect(() => {
    if (uri && !fax.isRead) {
      markRead();
    }
  }, [uri, fax.isRead, markRead]);

  return (
    <StackScreen
      title={party}
      hidesConnectionBanner={fax.direction === 'in' && !error}
      action={
        uri && (
          <IconButton icon="share" label={t('common.share')} onPress={() => sharing.mutate(uri)} />
        )
      }
    >
      <FaxSummaryCard fax={fax} isDownloading={!uri && !error} />
      {uri ? <FaxPages uri={uri} /> : <DocumentPlaceholder error={error} onRetry={refetch} />}
    </StackScreen>
  );
}

export function FaxViewerScreen({ route }: ScreenProps<'FaxViewer'>) {
  const fax = useFax(route.params.faxId);
  return fax ? <FaxViewer key={fax.id} fax={fax} /> : <FaxLookup />;
}

const styles = StyleSheet.create({ loading: { flexGrow: 1, justifyContent: 'center' } });
