import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import type { LabeledAction } from './ActionButton';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SwipeToDismiss } from './SwipeToDismiss';
import { Touchable } from './Touchable';

// Keeps the toast above the tab bar and a footer button.
const BOTTOM_OFFSET = 84;

export interface Toast {
  message: string;
  isError?: boolean;
  action?: LabeledAction;
}

export function ToastView({
  toast: { message, isError, action },
  onDismiss,
}: {
  toast: Toast;
  onDismiss: () => void;
}) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <SwipeToDismiss
      onDismiss={onDismiss}
      style={[styles.toast, isError && styles.errorToast, { bottom: bottom + BOTTOM_OFFSET }]}
    >
      <Icon name={isError ? 'error-outline' : 'check-circle-outline'} color="onTone" size={20} />
      <AppText
        role={isError ? 'alert' : 'status'}
        variant="label"
        color="onTone"
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        >
          <AppText variant="bodyStrong" color="onTone">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </SwipeToDismiss>
  );
}

const useStyles = createThemedStyles(theme => ({
  toast: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: theme.text,
    boxShadow: theme.floatingShadow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
  },
  errorToast: { backgroundColor: theme.error },
  message: { flex: 1, paddingVertical: SPACING.gap },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
