import { Image, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { ImageSize } from '../../../domain/computers/agent';

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;

interface ZoomableImageProps {
  uri: string;
  size: ImageSize;
  label: string;
}

/** Fits an image into the available space. A pinch or a double tap zooms it, and a drag moves it. */
export function ZoomableImage({ uri, size, label }: ZoomableImageProps) {
  const frame = useSharedValue({ width: 0, height: 0 });
  // `x` and `y` are the offset of the image's centre from the frame's centre.
  const zoom = useSharedValue({ scale: 1, x: 0, y: 0 });

  function clampToFrame(scale: number, x: number, y: number) {
    'worklet';
    const { width, height } = frame.get();
    const pixelScale = scale * Math.min(width / size.width, height / size.height);
    const maxX = Math.max(size.width * pixelScale - width, 0) / 2;
    const maxY = Math.max(size.height * pixelScale - height, 0) / 2;
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  function scaleAroundPoint(scale: number, pointX: number, pointY: number) {
    'worklet';
    const current = zoom.get();
    const ratio = scale / current.scale;
    const focusX = pointX - frame.get().width / 2;
    const focusY = pointY - frame.get().height / 2;
    return clampToFrame(
      scale,
      focusX + (current.x - focusX) * ratio,
      focusY + (current.y - focusY) * ratio,
    );
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const scale = clamp(zoom.get().scale * scaleChange, 1, MAX_SCALE);
      zoom.set(scaleAroundPoint(scale, focalX, focalY));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampToFrame(scale, x + changeX, y + changeY));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: ({ x, y }) => {
      zoom.set(withTiming(scaleAroundPoint(zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, x, y)));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        style={styles.frame}
        onLayout={({ nativeEvent: { layout } }) =>
          frame.set({ width: layout.width, height: layout.height })
        }
      >
        <Animated.View style={[styles.fill, zoomStyle]}>
          {/* Without `resizeMethod="none"`, Android would downsample the image to the frame. */}
          <Image
            alt={label}
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            resizeMethod="none"
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
});
