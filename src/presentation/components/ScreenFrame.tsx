import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';

interface ScreenFrameProps {
  header: ReactNode;
  /** Stays above the keyboard, under the scrolling content. */
  footer?: ReactNode;
  /** The tab bar covers the bottom inset itself. */
  hasTabBar?: boolean;
}

/** Safe areas and keyboard avoidance for every screen. */
export function ScreenFrame({
  header,
  footer,
  hasTabBar,
  children,
}: PropsWithChildren<ScreenFrameProps>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const paddingBottom = hasTabBar ? 0 : insets.bottom;

  return (
    // The keyboard covers the bottom inset, so the offset takes it out again.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-paddingBottom}
      style={styles.screen}
    >
      <View style={[styles.header, sideInsets, { paddingTop: insets.top }]}>{header}</View>
      <View style={[styles.fill, sideInsets, { paddingBottom }]}>
        <View style={styles.fill}>{children}</View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(theme => ({
  screen: { flex: 1, backgroundColor: theme.background },
  header: { backgroundColor: theme.surface, borderBottomWidth: 1, borderBottomColor: theme.border },
  fill: { flex: 1 },
  footer: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.gap,
    gap: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: theme.border,
  },
}));
