import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { DISABLED_OPACITY } from '../constants/theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A button that dims while it is pressed or disabled. */
export function Touchable({ style, isDisabled, onPress, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: DISABLED_OPACITY },
});
