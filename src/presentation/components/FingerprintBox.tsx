import { View } from 'react-native';
import { RADIUS, SPACING } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';

// 16 of the 32 bytes, with their colons.
const LINE_LENGTH = 47;

export function FingerprintBox({ label, fingerprint }: { label: string; fingerprint: string }) {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <AppText variant="detail" color="secondaryText">
        {label}
      </AppText>
      <AppText selectable isMonospace style={styles.fingerprint}>
        {`${fingerprint.slice(0, LINE_LENGTH)}\n${fingerprint.slice(LINE_LENGTH + 1)}`}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  box: {
    padding: SPACING.gap,
    gap: SPACING.xs,
    borderWidth: 1,
    borderColor: theme.border,
    borderRadius: RADIUS.md,
    backgroundColor: theme.surface,
  },
  fingerprint: { fontSize: 11, lineHeight: 17, letterSpacing: -0.25 },
}));
