import { View } from 'react-native';
import { RADIUS, SPACING } from '../constants/theme';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';

function wrapFingerprint(fingerprint: string, bytesPerLine: number): string {
  const lineLength = bytesPerLine * 'FF:'.length - 1;
  return fingerprint.replace(new RegExp(`(.{${lineLength}}):`, 'g'), '$1\n');
}

export function FingerprintBox({ label, fingerprint }: { label: string; fingerprint: string }) {
  const styles = useStyles();
  const bytesPerLine = useHasLargeText() ? 4 : 16;
  return (
    <View style={styles.box}>
      <AppText variant="detail" color="secondaryText">
        {label}
      </AppText>
      <AppText selectable isMonospace style={styles.fingerprint}>
        {wrapFingerprint(fingerprint, bytesPerLine)}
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
