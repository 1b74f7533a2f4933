import type {LayoutChangeEvent, ViewStyle} from 'react-native';
import {Gesture, type ComposedGesture} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const DISMISS_DISTANCE = 120;

interface ZoomGesture {
  gesture: ComposedGesture;
  style: AnimatedStyle<ViewStyle>;
  onLayout(event: LayoutChangeEvent): void;
}

/** Pinch, pan and double tap, on the UI thread. A vertical drag at the original scale calls `onDismiss`. */
export function useZoomGesture(onDismiss: () => void): ZoomGesture {
  const size = useSharedValue({width: 0, height: 0});
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const animateToScale = (requestedScale: number): void => {
    'worklet';
    const targetScale = clamp(requestedScale, 1, MAX_SCALE);
    const maxX = ((targetScale - 1) * size.value.width) / 2;
    const maxY = ((targetScale - 1) * size.value.height) / 2;
    scale.value = withTiming(targetScale);
    offsetX.value = withTiming(clamp(offsetX.value, -maxX, maxX));
    offsetY.value = withTiming(clamp(offsetY.value, -maxY, maxY));
  };
  const pinch = Gesture.Pinch()
    .onChange(({scaleChange}) => {
      scale.value *= scaleChange;
    })
    .onEnd(() => animateToScale(scale.value));
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({changeX, changeY}) => {
      offsetX.value += changeX;
      offsetY.value += changeY;
    })
    .onEnd(({translationY}) => {
      if (scale.value === 1 && Math.abs(translationY) > DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
      }
      animateToScale(scale.value);
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(() => animateToScale(scale.value > 1 ? 1 : DOUBLE_TAP_SCALE));

  const style = useAnimatedStyle(() => ({
    transform: [
      {translateX: offsetX.value},
      {translateY: offsetY.value},
      {scale: scale.value},
    ],
  }));
  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
    style,
    onLayout: ({nativeEvent: {layout}}) => {
      size.value = {width: layout.width, height: layout.height};
    },
  };
}
