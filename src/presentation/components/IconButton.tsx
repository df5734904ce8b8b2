import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, type ForegroundColor } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  color?: ForegroundColor;
  /** Draws a primary icon on a tinted circle. */
  isTinted?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function IconButton({
  icon,
  label,
  color = 'text',
  isTinted,
  isDisabled,
  onPress,
}: IconButtonProps) {
  const theme = useTheme();
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isTinted && { backgroundColor: theme.tint.primary }]}
    >
      <Icon name={icon} color={isTinted ? 'primary' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
