import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { AppText } from './AppText';

/** Two or three large values side by side, each above its label. */
export function StatFigures({ figures }: { figures: { value: string; label: string }[] }) {
  return (
    <View style={styles.row}>
      {figures.map(({ value, label }) => (
        <View key={label} accessible style={styles.figure}>
          <AppText variant="heading">{value}</AppText>
          <AppText variant="detail" color="secondaryText">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  figure: { flexGrow: 1 },
});
