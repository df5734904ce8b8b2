import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';

/** A spinner with what is being waited for. */
export function ProgressLabel({ label }: { label: string }) {
  const theme = useTheme();
  return (
    <View style={styles.row}>
      <ActivityIndicator aria-hidden color={theme.primary} />
      <AppText variant="label" color="secondaryText" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
