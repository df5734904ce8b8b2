import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../constants/theme';
import { AppText } from './AppText';

interface StackHeaderProps {
  /** The `IconButton` that leaves the screen. */
  leading: ReactNode;
  title: string;
  action?: ReactNode;
}

export function StackHeader({ leading, title, action }: StackHeaderProps) {
  return (
    <View style={styles.header}>
      {leading}
      <AppText
        variant="subheading"
        role="heading"
        isCentered
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    paddingHorizontal: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flex: 1 },
  action: { minWidth: MIN_TOUCH_SIZE },
});
