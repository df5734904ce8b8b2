import { useLayoutEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const BUTTON_WIDTH = 88;
/** A released row counts as if it kept its velocity for this long. */
const MOMENTUM_SEC = 0.05;
const SNAP_TIMING = { duration: 150 };

export interface SwipeToDeleteProps {
  /** Resets the swipe when a virtualised list reuses the row for another item. */
  itemId: string;
  isDisabled: boolean;
  onDelete: () => void;
}

interface SwipeGestureProps extends SwipeToDeleteProps {
  isSwiped: boolean;
  setIsSwiped: (isSwiped: boolean) => void;
}

/** gesture-handler's `Swipeable` is not used, because it mounts more than the rest of a row. */
export function SwipeGesture({
  itemId,
  isDisabled,
  isSwiped,
  setIsSwiped,
  onDelete,
  children,
}: PropsWithChildren<SwipeGestureProps>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('common.delete');
  const offset = useSharedValue(0);
  const position = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  function closeRow() {
    'worklet';
    offset.set(
      withTiming(0, SNAP_TIMING, isFinished => isFinished && scheduleOnRN(setIsSwiped, false)),
    );
  }

  const pan = usePanGesture({
    enabled: !isDisabled,
    // A swipe to the right on a closed row is left to the navigator's back gesture.
    activeOffsetX: isSwiped ? [-10, 10] : -10,
    onActivate: () => {
      scheduleOnRN(setIsSwiped, true);
    },
    onUpdate: event => {
      offset.set(clamp(offset.get() + event.changeX, -BUTTON_WIDTH, 0));
    },
    onDeactivate: event => {
      if (offset.get() + event.velocityX * MOMENTUM_SEC < -BUTTON_WIDTH / 2) {
        offset.set(withTiming(-BUTTON_WIDTH, SNAP_TIMING));
      } else {
        closeRow();
      }
    },
  });

  useLayoutEffect(() => {
    offset.set(0);
    setIsSwiped(false);
  }, [itemId, isDisabled, offset, setIsSwiped]);

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        {isSwiped && (
          <Touchable aria-label={label} onPress={onDelete} style={styles.button}>
            <Icon name="delete" color="onTone" />
            <AppText variant="caption" color="onTone">
              {label}
            </AppText>
          </Touchable>
        )}
        <Animated.View style={[styles.row, position]}>
          {children}
          {isSwiped && (
            <Pressable accessible={false} onPress={closeRow} style={StyleSheet.absoluteFill} />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(theme => ({
  row: { backgroundColor: theme.surface },
  button: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: BUTTON_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.error,
  },
}));
