import type { PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DISMISS_DISTANCE = 80;

/** A floating card that follows a sideways swipe, and is dismissed by a long one. */
export function SwipeToDismiss({
  onDismiss,
  style,
  children,
}: PropsWithChildren<{ onDismiss: () => void; style: StyleProp<ViewStyle> }>) {
  const offset = useSharedValue(0);
  const position = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const pan = usePanGesture({
    activeOffsetX: [-10, 10],
    onUpdate: event => {
      offset.set(event.translationX);
    },
    onDeactivate: event => {
      if (Math.abs(event.translationX) > DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
      }
      offset.set(withTiming(0));
    },
  });

  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={[style, position]}>{children}</Animated.View>
    </GestureDetector>
  );
}
