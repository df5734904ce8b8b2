import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { RADIUS, SPACING } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';

export interface ChartColumn {
  /** Undefined is a gap, which looks different from zero. */
  value: number | undefined;
  /** Shown while the column is selected, and read by screen readers: "Saturday: 1.4 kWh". */
  description: string;
}

interface ColumnChartProps {
  columns: ChartColumn[];
  /** One label for each column, or fewer that are spread from the first column to the last. */
  axisLabels: string[];
  /** Labels the top of the value axis. */
  formatMaximum: (value: number) => string;
  height?: number;
}

/** The highest column is selected until the user touches another one. */
export function ColumnChart({
  columns,
  axisLabels,
  formatMaximum,
  height = 112,
}: ColumnChartProps) {
  const styles = useStyles();
  const [touchedIndex, setTouchedIndex] = useState(-1);
  const maximum = Math.max(0, ...columns.map(column => column.value ?? 0));
  const selectedColumn = columns[touchedIndex] ?? columns.find(column => column.value === maximum);
  const hasLabelPerColumn = axisLabels.length === columns.length;

  return (
    <View style={styles.chart}>
      <View style={styles.labels}>
        <AppText variant="caption" color="secondaryText">
          {formatMaximum(maximum)}
        </AppText>
        <AppText variant="caption">{selectedColumn?.description}</AppText>
      </View>
      <View style={[styles.plot, { height }]}>
        {columns.map((column, index) => (
          <Pressable
            key={index}
            role="button"
            aria-label={column.description}
            onPress={() => setTouchedIndex(index)}
            style={styles.slot}
          >
            {column.value !== undefined && (
              <View
                style={[
                  styles.column,
                  column === selectedColumn && styles.selectedColumn,
                  { height: `${(column.value / (maximum || 1)) * 100}%` },
                ]}
              />
            )}
          </Pressable>
        ))}
      </View>
      <View aria-hidden style={styles.labels}>
        {axisLabels.map((label, index) => (
          <AppText
            key={index}
            variant="caption"
            color="secondaryText"
            isCentered
            maxFontSizeMultiplier={1.2}
            style={hasLabelPerColumn && styles.columnLabel}
          >
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  chart: { gap: SPACING.xs },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  columnLabel: { flex: 1 },
  plot: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: theme.border,
  },
  slot: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  column: {
    width: '80%',
    minHeight: 2,
    borderTopLeftRadius: RADIUS.sm,
    borderTopRightRadius: RADIUS.sm,
    backgroundColor: theme.primary,
    opacity: 0.35,
  },
  selectedColumn: { opacity: 1 },
}));
