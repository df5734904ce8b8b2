import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, type Tone } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';

export function StatusBadge({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  const theme = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: theme.tint[tone] }]}>
      <AppText variant="caption" color={tone} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderRadius: RADIUS.pill },
});
