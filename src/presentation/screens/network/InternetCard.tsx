import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { InternetStatus } from '../../../domain/network/internet-status';
import { internetQuery } from '../../../infrastructure/queries/internet.query';
import { AppText } from '../../components/AppText';
import { DARK_THEME, RADIUS, SPACING, type Tone } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useConnectionState';
import { useFormat } from '../../hooks/useFormat';
import { useRouterQuery } from '../../hooks/useRouterQuery';
import { TrafficCard } from './TrafficCard';
import { UnavailableNotice } from './UnavailableNotice';
import { useTotalTraffic } from './useTraffic';

const JUST_CONNECTED_MS = 60_000;

function formatLineSpeed({ maxDownKbps, maxUpKbps }: InternetStatus): string {
  return maxDownKbps > 0
    ? [maxDownKbps, maxUpKbps].map(kbps => Math.max(Math.round(kbps / 1000), 1)).join(' / ')
    : '';
}

function InternetHeading({ status }: { status: InternetStatus }) {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const isRouterOffline = useIsOffline();
  const { isOnline, connectedAt, externalAddress: address, lineType } = status;
  const lineName = lineType ? t(`network.internet.lineTypes.${lineType}`) : '';

  function describeState(): { text: string; tone: Tone } {
    if (isRouterOffline) {
      return {
        text: t(isOnline ? 'network.internet.lastOnline' : 'network.internet.lastOffline'),
        tone: 'neutral',
      };
    }
    if (!isOnline) {
      return { text: t('network.internet.offline'), tone: 'error' };
    }
    if (Date.now() - connectedAt < JUST_CONNECTED_MS) {
      return { text: t('network.internet.justConnected'), tone: 'success' };
    }
    const duration = formatDistanceToNowStrict(connectedAt, { locale, roundingMethod: 'floor' });
    return { text: t('network.internet.onlineFor', { duration }), tone: 'success' };
  }

  const { text, tone } = describeState();
  const addressText = address
    ? t('network.internet.address', { address })
    : t('network.internet.noAddress');
  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <View style={styles.state}>
          {/* The card is dark in both themes. */}
          <View style={[styles.dot, { backgroundColor: DARK_THEME[tone] }]} />
          <AppText variant="bodyStrong" color="onHero" style={styles.stateText}>
            {text}
          </AppText>
        </View>
        <AppText variant="detail" color="onHero">
          {`${lineName} ${formatLineSpeed(status)}`.trim()}
        </AppText>
      </View>
      <AppText variant="detail" color="onHero" selectable>
        {isOnline ? addressText : t('network.internet.offlineHint')}
      </AppText>
    </View>
  );
}

export function InternetCard() {
  const { t } = useTranslation();
  const internet = useRouterQuery(internetQuery);
  const traffic = useTotalTraffic();
  const hasNothingToShow = internet.isError && !internet.data && !traffic.data;
  // The last rates can be from before the line went down.
  const history = internet.data?.isOnline === false ? undefined : traffic.data;
  const heading = internet.data ? (
    <InternetHeading status={internet.data} />
  ) : (
    t(internet.isError ? 'network.traffic.allDevices' : 'network.internet.checking')
  );
  return (
    <>
      {!hasNothingToShow && <TrafficCard heading={heading} history={history} />}
      {internet.error ? (
        <UnavailableNotice title={t('network.internet.failed')} query={internet} />
      ) : (
        <UnavailableNotice title={t('network.traffic.totalsFailed')} query={traffic} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  state: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  stateText: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
});
