import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { RowGroup } from './RowGroup';

interface LabeledValue {
  label: string;
  /** A row without a value is left out. */
  value: string | false | undefined;
}

/** A card of labels and selectable values. */
export function ValueRows({ rows }: { rows: LabeledValue[] }) {
  return (
    <RowGroup>
      {rows
        .filter(({ value }) => value)
        .map(({ label, value }) => (
          <View key={label} accessible style={styles.row}>
            <AppText color="secondaryText">{label}</AppText>
            <AppText variant="bodyMedium" selectable style={styles.value}>
              {value}
            </AppText>
          </View>
        ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.gap,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
  value: { flexShrink: 1 },
});
