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
}

export function ValueSlider({
  label,
  color = 'primary',
  isDisabled,
  ...sliderProps
}: ValueSliderProps) {
  const theme = useTheme();
  return (
    <Slider
      {...sliderProps}
      aria-label={label}
      aria-valuenow={Math.round(sliderProps.value ?? 0)}
      disabled={isDisabled}
      tapToSeek
      minimumTrackTintColor={theme[color]}
      maximumTrackTintColor={theme.inactiveTrack}
      thumbTintColor={theme[color]}
      style={[styles.slider, isDisabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE },
  disabled: { opacity: DISABLED_OPACITY },
});
