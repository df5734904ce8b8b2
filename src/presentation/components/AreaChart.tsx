import { memo, useState } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts/dist/LineChart';
import { RADIUS } from '../constants/theme';
import { createThemedStyles, useTheme } from '../hooks/useTheme';
import { ChartFrame } from './ChartFrame';

const PLOT_HEIGHT = 120;
const MARKER_SIZE = 10;

interface ValueRange {
  bottom: number;
  span: number;
}

interface AreaChartProps {
  /** The accessible name. */
  label: string;
  /** At least one number. Null is a gap. Pass a stable array, or each touch redraws the line. */
  values: (number | null)[];
  axisLabels: string[];
  formatValue: (value: number) => string;
  /** Returns the text for the selected value: "Today 14:30: 21 °C". */
  describeValue: (index: number) => string;
}

/** The span is even, so that the middle of the axis is a whole number too. */
function getValueRange(numbers: number[]): ValueRange {
  const bottom = Math.ceil(Math.min(...numbers)) - 1;
  const top = Math.floor(Math.max(...numbers)) + 1;
  return { bottom, span: Math.ceil((top - bottom) / 2) * 2 };
}

const AreaLine = memo(function AreaLineView({
  values,
  bottom,
  span,
  width,
}: Pick<AreaChartProps, 'values'> & ValueRange & { width: number }) {
  const { accent } = useTheme();
  const hasValue = (index: number) => typeof values[index] === 'number';
  // LineChart fills no area under a line with gaps, so the area is a series of its own.
  const areaPoints = values.map(value => ({ value: (value ?? bottom) - bottom }));
  const linePoints = values.map((value, index) => ({
    value: value === null ? undefined : value - bottom,
    // A value between two gaps has no line, so it is drawn as a dot.
    hideDataPoint: hasValue(index - 1) || hasValue(index + 1),
  }));

  return (
    <LineChart
      data={areaPoints}
      areaChart1
      hideDataPoints1
      color1="transparent"
      data2={linePoints}
      color2={accent}
      interpolateMissingValues={false}
      maxValue={span}
      width={width}
      height={PLOT_HEIGHT}
      spacing={width / Math.max(values.length - 1, 1)}
      initialSpacing={0}
      endSpacing={0}
      hideAxesAndRules
      yAxisLabelWidth={0}
      yAxisThickness={0}
      yAxisExtraHeight={0}
      disableScroll
      animationDuration={0}
      dataPointsColor={accent}
      dataPointsRadius={2}
      startFillColor={accent}
      endFillColor={accent}
      startOpacity={0.25}
      endOpacity={0.08}
    />
  );
});

/** A line over a tinted area. The newest value is selected until the user touches another one. */
export function AreaChart({
  label,
  values,
  axisLabels,
  formatValue,
  describeValue,
}: AreaChartProps) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [touchedFraction, setTouchedFraction] = useState<number>();
  const { bottom, span } = getValueRange(values.filter(value => value !== null));
  const lastIndex = values.length - 1;
  const selectedIndex =
    touchedFraction === undefined
      ? values.map(value => value !== null).lastIndexOf(true)
      : Math.round(touchedFraction * lastIndex);
  const selectedValue = values[selectedIndex];
  const left = (selectedIndex / Math.max(lastIndex, 1)) * width;

  return (
    <ChartFrame
      height={PLOT_HEIGHT}
      selectionText={describeValue(selectedIndex)}
      valueLabels={[bottom + span, bottom + span / 2, bottom].map(formatValue)}
      axisLabels={axisLabels}
      onScrub={setTouchedFraction}
    >
      <View
        accessible
        role="img"
        aria-label={label}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.plot}
      >
        <View style={styles.middleRule} />
        <View style={styles.line}>
          {width > 0 && <AreaLine values={values} bottom={bottom} span={span} width={width} />}
        </View>
        <View style={[styles.cursor, { left }]} />
        {typeof selectedValue === 'number' && (
          <View
            style={[
              styles.marker,
              { left, bottom: ((selectedValue - bottom) / span) * PLOT_HEIGHT },
            ]}
          />
        )}
      </View>
    </ChartFrame>
  );
}

const useStyles = createThemedStyles(theme => ({
  plot: { flex: 1, justifyContent: 'center' },
  middleRule: { height: 1, backgroundColor: theme.border },
  line: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: theme.inactiveTrack,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: theme.warning,
    backgroundColor: theme.surface,
  },
}));
