import Slider, { type SliderProps } from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, type ForegroundColor } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

interface ValueSliderProps extends Pick<
  SliderProps,
  'value' | 'maximumValue' | 'step' | 'onSlidingStart' | 'onValueChange' | 'onSlidingComplete'
> {
  /** The accessible name. */
  label: string;
  color?: ForegroundColor;
  isDisabled?: boolean;
  /** Leaves the track unfilled, for a value that is not known. */
  isIndeterminate?: boolean;
}

export function ValueSlider({
  label,
  color = 'primary',
  isDisabled,
  isIndeterminate,
  ...sliderProps
}: ValueSliderProps) {
  const theme = useTheme();
  const tintColor = isIndeterminate ? theme.inactiveTrack : theme[color];
  return (
    <Slider
      {...sliderProps}
      // The native slider ignores `aria-label`.
      accessibilityLabel={label}
      aria-valuenow={Math.round(sliderProps.value ?? 0)}
      disabled={isDisabled}
      tapToSeek
      minimumTrackTintColor={tintColor}
      maximumTrackTintColor={theme.inactiveTrack}
      thumbTintColor={tintColor}
      style={[styles.slider, isDisabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE },
  disabled: { opacity: DISABLED_OPACITY },
});
