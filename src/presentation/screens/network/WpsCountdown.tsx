import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { WPS_DURATION_SEC } from '../../../domain/network/wps';
import { AppText } from '../../components/AppText';
import { SPACING } from '../../constants/theme';
import { formatClock } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';

const RING_SIZE = 200;
const RING = { cx: RING_SIZE / 2, cy: RING_SIZE / 2, r: 94, strokeWidth: 10, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function WpsCountdown({ remainingSec }: { remainingSec: number }) {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <View style={styles.container}>
      <View style={styles.dial}>
        <View aria-hidden style={styles.ring}>
          <Svg width={RING_SIZE} height={RING_SIZE}>
            <Circle {...RING} stroke={theme.border} />
            <Circle
              {...RING}
              stroke={theme.primary}
              strokeLinecap="round"
              strokeDasharray={[(remainingSec / WPS_DURATION_SEC) * CIRCUMFERENCE, CIRCUMFERENCE]}
            />
          </Svg>
        </View>
        <AppText variant="display" role="timer">
          {formatClock(remainingSec)}
        </AppText>
        <AppText variant="detail" color="secondaryText" maxFontSizeMultiplier={1.3}>
          {t('network.wps.timeLeft')}
        </AppText>
      </View>
      <AppText variant="subheading" isCentered>
        {t(remainingSec > 0 ? 'network.wps.waitingForDevice' : 'network.wps.waitingForResult')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    padding: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
  },
  dial: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
