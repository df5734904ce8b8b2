import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { findActiveEntry, type LiveCall } from '../../../domain/call-monitor/live-calls';
import { AppText } from '../../components/AppText';
import { RADIUS, SPACING } from '../../constants/theme';
import { useCallerDirectory } from '../../hooks/useCallerDirectory';
import { useCalls } from '../../hooks/useCalls';
import { formatClock, joinDetails, useFormat } from '../../hooks/useFormat';
import { createThemedStyles } from '../../hooks/useTheme';
import { APPEARANCE_BY_KIND } from './call-appearance';
import { CallHeadline } from './CallHeadline';

function RunningDuration({ startedAt }: { startedAt: number }) {
  const styles = useStyles();
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return (
    <AppText role="timer" variant="heading" color="onHero" style={styles.duration}>
      {formatClock(Math.max(nowMs - startedAt, 0) / 1000)}
    </AppText>
  );
}

export function LiveCallCard({ call }: { call: LiveCall }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatPhoneNumber } = useFormat();
  const { name, city } = useCallerDirectory().identifyCaller(call.number);
  // The monitor reports a phone's port, and only the call list has its name.
  const deviceName = findActiveEntry(useCalls() ?? [], call)?.device;
  const { phase, deviceKind = 'phone' } = call;
  const connectedText =
    deviceKind === 'phone' ? t('callMonitor.talking') : t(`calls.deviceKinds.${deviceKind}`);
  const phaseText = phase === 'connected' ? connectedText : t(`callMonitor.kinds.${phase}`);

  return (
    <View accessible style={styles.card}>
      <CallHeadline
        icon={APPEARANCE_BY_KIND[phase].icon}
        caption={joinDetails(phaseText, deviceName)}
        party={name ?? formatPhoneNumber(call.number)}
        city={city}
      />
      {phase === 'connected' && <RunningDuration startedAt={call.startedAt} />}
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  card: {
    minHeight: 88,
    padding: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    borderRadius: RADIUS.lg,
    backgroundColor: theme.hero,
    boxShadow: theme.cardShadow,
  },
  duration: { fontVariant: ['tabular-nums'] },
}));
