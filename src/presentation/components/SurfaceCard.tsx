import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACING } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';

export function SurfaceCard({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles(theme => ({
  card: {
    padding: SPACING.md,
    gap: SPACING.gap,
    borderRadius: RADIUS.md,
    backgroundColor: theme.surface,
    boxShadow: theme.cardShadow,
  },
}));
