import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { TrafficHistory } from '../../../domain/network/traffic';
import { useTheme } from '../../hooks/useTheme';

const HEIGHT = 52;
const VERTICAL_INSET = 4;
// Keeps the background traffic of an idle line from filling the chart.
const MIN_SCALE_KBPS = 500;

/** The curve is horizontal at each sample, so it never overshoots the chart. */
function createCurve(samples: number[], width: number, maxKbps: number): string {
  const step = width / Math.max(samples.length - 1, 1);
  const toY = (kbps: number) =>
    VERTICAL_INSET + (1 - kbps / maxKbps) * (HEIGHT - 2 * VERTICAL_INSET);
  const [firstKbps = 0, ...laterSamples] = samples;
  const segments = laterSamples.map(
    (kbps, index) => `S${(index + 0.5) * step},${toY(kbps)} ${(index + 1) * step},${toY(kbps)}`,
  );
  return `M0,${toY(firstKbps)} ${segments.join(' ')}`;
}

/** Scaled by the samples, because some routers report an implausible line capacity. */
export function TrafficChart({ history }: { history: TrafficHistory | undefined }) {
  const theme = useTheme();
  const [width, setWidth] = useState(0);
  const { downKbps = [], upKbps = [] } = history ?? {};
  const maxKbps = Math.max(MIN_SCALE_KBPS, ...downKbps, ...upKbps);
  const downloadCurve = createCurve(downKbps, width, maxKbps);

  return (
    <View
      aria-hidden
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      {history && (
        <Svg width={width} height={HEIGHT}>
          <Path d={`${downloadCurve} V${HEIGHT} H0 Z`} fill={theme.onHero} fillOpacity={0.16} />
          <Path d={downloadCurve} fill="none" stroke={theme.onHero} strokeWidth={2} />
          <Path
            d={createCurve(upKbps, width, maxKbps)}
            fill="none"
            stroke={theme.accent}
            strokeWidth={2}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT } });
