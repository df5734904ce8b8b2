import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TrafficHistory } from '../../../domain/network/traffic';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { RADIUS, SPACING } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { createThemedStyles } from '../../hooks/useTheme';
import { TrafficChart } from './TrafficChart';
import { useNetworkFormat } from './useNetworkFormat';

// Each arrow has the colour of its line in the chart.
const ARROWS = {
  download: { name: 'arrow-downward', color: 'onHero' },
  upload: { name: 'arrow-upward', color: 'accent' },
} as const;

function RateFigure({
  direction,
  kbps,
}: {
  direction: keyof typeof ARROWS;
  kbps: number | undefined;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { splitRate } = useNetworkFormat();
  const [value, unit] = kbps === undefined ? ['–', ''] : splitRate(kbps);
  const label = t(`network.traffic.${direction}`);
  return (
    <View accessible role="group" aria-label={`${label} ${value} ${unit}`} style={styles.figure}>
      <View style={!hasLargeText && styles.rate}>
        <AppText variant="display" color="onHero" maxFontSizeMultiplier={1.4}>
          {value}
        </AppText>
        <AppText color="onHero" maxFontSizeMultiplier={1.4}>
          {unit}
        </AppText>
      </View>
      <View style={styles.legend}>
        <Icon {...ARROWS[direction]} size={14} />
        <AppText variant="detail" color="onHero">
          {label}
        </AppText>
      </View>
    </View>
  );
}

interface TrafficCardProps {
  heading: string | ReactElement;
  history: TrafficHistory | undefined;
}

/** The filled card with the current rates and their chart. */
export function TrafficCard({ heading, history }: TrafficCardProps) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.content}>
        {typeof heading === 'string' ? (
          <AppText variant="bodyStrong" color="onHero">
            {heading}
          </AppText>
        ) : (
          heading
        )}
        <View style={styles.figures}>
          <RateFigure direction="download" kbps={history?.downKbps.at(-1)} />
          <RateFigure direction="upload" kbps={history?.upKbps.at(-1)} />
        </View>
      </View>
      <TrafficChart history={history} />
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  card: { borderRadius: RADIUS.lg, backgroundColor: theme.hero, overflow: 'hidden' },
  content: { padding: SPACING.md, paddingBottom: SPACING.xs, gap: SPACING.sm },
  figures: { flexDirection: 'row', gap: SPACING.sm },
  figure: { flex: 1 },
  rate: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.xs },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 2 },
}));
