import { useState } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { ChartFrame } from './ChartFrame';

interface ChartColumn {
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

/** The highest column is selected until the user touches the plot or drags across it. */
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

  return (
    <ChartFrame
      height={height}
      selectionText={selectedColumn?.description}
      maximumLabel={formatMaximum(maximum)}
      axisLabels={axisLabels}
      centersAxisLabels={axisLabels.length === columns.length}
      onScrub={fraction =>
        setTouchedIndex(Math.min(Math.floor(fraction * columns.length), columns.length - 1))
      }
    >
      {columns.map((column, index) => (
        <View key={index} accessible role="img" aria-label={column.description} style={styles.slot}>
          {column.value !== undefined && (
            <View
              style={[
                styles.column,
                column === selectedColumn && styles.selectedColumn,
                { height: `${(column.value / (maximum || 1)) * 100}%` },
              ]}
            />
          )}
        </View>
      ))}
    </ChartFrame>
  );
}

const useStyles = createThemedStyles(theme => ({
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
