import { View } from 'react-native';
import { RADIUS, type ForegroundColor } from '../constants/theme';
import { createThemedStyles, useTheme } from '../hooks/useTheme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ForegroundColor;
}

export function ProgressBar({ label, fraction, color = 'primary' }: ProgressBarProps) {
  const theme = useTheme();
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: theme[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  track: { borderRadius: RADIUS.pill, backgroundColor: theme.border },
  fill: { height: 6, borderRadius: RADIUS.pill },
}));
