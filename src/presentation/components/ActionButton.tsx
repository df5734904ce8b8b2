import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, type Tone } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface LabeledAction {
  label: string;
  /** Replaces `label` for screen readers where several buttons have the same one. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  onPress: () => void;
}

export interface ActionButtonProps extends LabeledAction {
  variant?: 'filled' | 'tinted' | 'text';
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  accessibilityLabel = label,
  variant = 'filled',
  tone = 'primary',
  icon,
  isDisabled,
  isLoading,
  onPress,
  style,
}: ActionButtonProps) {
  const theme = useTheme();
  const isFilled = variant === 'filled';
  const color = isFilled ? 'onTone' : tone;
  const backgroundColor = { filled: theme[tone], tinted: theme.tint[tone], text: undefined }[
    variant
  ];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      onPress={isLoading ? () => {} : onPress}
      style={[styles.button, isFilled && styles.filled, { backgroundColor }, style]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={theme[color]} />
      ) : (
        icon && <Icon name={icon} color={color} size={20} />
      )}
      <AppText
        variant={isFilled ? 'subheading' : 'bodyStrong'}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  filled: { minHeight: 52 },
  label: { flexShrink: 1 },
});
