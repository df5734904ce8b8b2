import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';

/** Instructions inside a card or a sheet. */
export function NumberedSteps({ steps }: { steps: ReactNode[] }) {
  const styles = useStyles();
  return steps.map((step, index) => (
    <View key={index} accessible style={styles.step}>
      <View style={styles.number}>
        <AppText variant="label" color="primary" allowFontScaling={false}>
          {index + 1}
        </AppText>
      </View>
      <AppText selectable style={styles.text}>
        {step}
      </AppText>
    </View>
  ));
}

const useStyles = createThemedStyles(theme => ({
  step: { flexDirection: 'row', gap: SPACING.gap },
  number: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: theme.tint.primary,
  },
  text: { flex: 1 },
}));
