import { useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { SPACING, TEXT_VARIANTS } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';

const LABEL_HEIGHT = TEXT_VARIANTS.caption.lineHeight;

interface ChartFrameProps {
  height: number;
  /** Describes the selected value, above the plot. */
  selectionText: string | undefined;
  /** Labels the top of a value axis that starts at zero. */
  maximumLabel?: string;
  /** Labels any other value axis, from top to bottom. */
  valueLabels?: string[];
  axisLabels: string[];
  /** Centres each axis label in an equal share of the width, instead of spreading them. */
  centersAxisLabels?: boolean;
  /** Receives the position of a touch or a sideways drag, from 0 (left) to 1 (right). */
  onScrub: (fraction: number) => void;
}

/** The axes of a chart, and the touch handling of its plot. */
export function ChartFrame({
  height,
  selectionText,
  maximumLabel,
  valueLabels,
  axisLabels,
  centersAxisLabels,
  onScrub,
  children,
}: PropsWithChildren<ChartFrameProps>) {
  const styles = useStyles();
  const [plotWidth, setPlotWidth] = useState(1);
  const reportPosition = (x: number) => onScrub(Math.min(Math.max(x / plotWidth, 0), 1));
  const pan = usePanGesture({
    // A vertical drag scrolls the screen.
    activeOffsetX: [-5, 5],
    onBegin: event => {
      scheduleOnRN(reportPosition, event.x);
    },
    onUpdate: event => {
      scheduleOnRN(reportPosition, event.x);
    },
  });

  const renderLabel = (label: string, index: number) => (
    <AppText
      key={index}
      variant="caption"
      color="secondaryText"
      maxFontSizeMultiplier={1.2}
      style={centersAxisLabels && styles.centeredLabel}
    >
      {label}
    </AppText>
  );

  return (
    <View style={styles.column}>
      <View style={styles.labelRow}>
        <AppText variant="caption" color="secondaryText">
          {maximumLabel}
        </AppText>
        <AppText variant="caption" style={styles.selectionText}>
          {selectionText}
        </AppText>
      </View>
      <View style={styles.body}>
        <View style={[styles.column, styles.fill]}>
          <GestureDetector gesture={pan}>
            <View
              onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}
              style={[styles.plot, { height }]}
            >
              {children}
            </View>
          </GestureDetector>
          <View aria-hidden style={styles.labelRow}>
            {axisLabels.map(renderLabel)}
          </View>
        </View>
        {valueLabels && (
          <View aria-hidden style={[styles.valueAxis, { height: height + LABEL_HEIGHT }]}>
            {valueLabels.map(renderLabel)}
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  column: { gap: SPACING.xs },
  body: { marginTop: SPACING.sm, flexDirection: 'row', gap: SPACING.sm },
  fill: { flex: 1 },
  labelRow: { flexDirection: 'row', justifyContent: 'space-between' },
  selectionText: { flexShrink: 1, paddingLeft: SPACING.sm, textAlign: 'right' },
  centeredLabel: { flex: 1, textAlign: 'center' },
  // The margin centres the first label on the top of the plot.
  valueAxis: {
    marginTop: -LABEL_HEIGHT / 2,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  plot: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: theme.border,
  },
}));
