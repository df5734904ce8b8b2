import { useEffect, useRef, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';
import { RADIUS, SPACING } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';

export interface Sheet {
  id: string;
  label: string;
  content: ReactNode;
  footer?: ReactNode;
  onClose: () => void;
  isClosing?: boolean;
}

interface SheetFrameProps {
  sheet: Sheet;
  isTopmost: boolean;
  onHidden: () => void;
}

/** The animated container of one sheet. Screens use `BottomSheet`. */
export function SheetFrame({
  sheet: { label, content, footer, onClose, isClosing },
  isTopmost,
  onHidden,
}: SheetFrameProps) {
  const styles = useStyles();
  const sheetRef = useRef<ActionSheetRef>(null);

  useEffect(() => {
    Keyboard.dismiss();
    if (isClosing) {
      sheetRef.current?.hide();
    } else {
      sheetRef.current?.show();
    }
  }, [isClosing]);

  useEffect(() => {
    if (!isTopmost) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      sheetRef.current?.hide();
      return true;
    });
    return () => subscription.remove();
  }, [isTopmost]);

  return (
    <View
      role="dialog"
      aria-label={label}
      aria-modal={isTopmost}
      aria-hidden={!isTopmost}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, isClosing && styles.closing]}
    >
      <ActionSheet
        ref={sheetRef}
        isModal={false}
        gestureEnabled
        closeOnPressBack={false}
        defaultOverlayOpacity={0.5}
        backdropProps={{ accessible: false, tabIndex: -1 }}
        containerStyle={styles.container}
        indicatorStyle={styles.handle}
        onBeforeClose={isClosing ? undefined : onClose}
        onClose={onHidden}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {content}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </ActionSheet>
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  closing: { pointerEvents: 'none' },
  container: {
    backgroundColor: theme.surface,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
  },
  handle: { width: 40, height: 4, marginTop: 10, backgroundColor: theme.border },
  content: { padding: SPACING.md, paddingTop: SPACING.gap, gap: SPACING.gap },
  footer: {
    padding: SPACING.md,
    paddingTop: SPACING.gap,
    borderTopWidth: 1,
    borderTopColor: theme.border,
  },
}));
