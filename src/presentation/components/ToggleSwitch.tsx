import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/theme';
import { useApp } from '../hooks/useApp';
import { createThemedStyles } from '../hooks/useTheme';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 18;

export interface SwitchState {
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

interface ToggleSwitchProps extends SwitchState {
  /** The accessible name. */
  label: string;
}

export function ToggleSwitch({ label, isOn, isDisabled, onChange }: ToggleSwitchProps) {
  const { haptics } = useApp().platform;
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 140 }) }],
  }));

  function handlePress() {
    haptics.triggerSelection();
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      isDisabled={isDisabled}
      onPress={handlePress}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbPosition]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(theme => ({
  target: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.xs, justifyContent: 'center' },
  track: { width: 46, padding: 3, borderRadius: RADIUS.pill, backgroundColor: theme.inactiveTrack },
  trackOn: { backgroundColor: theme.primary },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: theme.onHero },
}));
