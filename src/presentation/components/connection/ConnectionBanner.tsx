import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CertificateChange } from '../../../domain/routers/connection-state';
import { useActiveRouter, useRouterId } from '../../hooks/useApp';
import { useRouterMutation } from '../../hooks/useAppMutation';
import { useConnectionState } from '../../hooks/useConnectionState';
import { useCountdown } from '../../hooks/useCountdown';
import { formatClock, useFormat } from '../../hooks/useFormat';
import { useAppNavigation } from '../../navigation/routes';
import { NoticeCard } from '../NoticeCard';
import { CertificateSheet } from './CertificateSheet';

function OfflineBanner() {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const { lastSeen } = useActiveRouter();
  const retry = useRouterMutation((app, routerId) =>
    app.connections.getConnection(routerId).checkReachable(),
  );
  return (
    <NoticeCard
      style={styles.banner}
      icon="cloud-off"
      tone="warning"
      title={t('connection.offline.title')}
      message={t('connection.offline.message', { time: formatTimestamp(lastSeen) })}
      action={{
        label: t('connection.offline.action'),
        isLoading: retry.isPending,
        onPress: retry.mutate,
      }}
    />
  );
}

function CountdownBanner({
  status,
  endsAt,
}: {
  status: 'restarting' | 'lockedOut';
  endsAt: number;
}) {
  const { t } = useTranslation();
  const countdown = formatClock(useCountdown(endsAt));
  return (
    <NoticeCard
      style={styles.banner}
      icon={status === 'restarting' ? 'restart-alt' : 'lock-clock'}
      tone="warning"
      title={t(`connection.${status}.title`)}
      message={t(`connection.${status}.message`, { countdown })}
    />
  );
}

function BlockedBanner({
  status,
  onPress,
}: {
  status: 'passwordRejected' | 'certificateChanged';
  onPress: () => void;
}) {
  const { t } = useTranslation();
  return (
    <NoticeCard
      style={styles.banner}
      icon={status === 'passwordRejected' ? 'lock' : 'gpp-maybe'}
      tone="error"
      title={t(`connection.${status}.title`)}
      message={t(`connection.${status}.message`)}
      action={{ label: t(`connection.${status}.action`), onPress }}
    />
  );
}

function CertificateBanner({ change }: { change: CertificateChange }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <BlockedBanner status="certificateChanged" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <CertificateSheet change={change} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** Says why the active router is not connected. Renders nothing while it is. */
export function ConnectionBanner() {
  const navigation = useAppNavigation();
  const routerId = useRouterId();
  const state = useConnectionState();

  switch (state.status) {
    case 'offline':
      return <OfflineBanner />;
    case 'restarting':
    case 'lockedOut':
      return <CountdownBanner status={state.status} endsAt={state.endsAt} />;
    case 'passwordRejected':
      return (
        <BlockedBanner
          status={state.status}
          onPress={() => navigation.navigate('RouterLogin', { routerId })}
        />
      );
    case 'certificateChanged':
      return <CertificateBanner change={state.change} />;
    default:
      return null;
  }
}

const styles = StyleSheet.create({ banner: { borderRadius: 0 } });
