import {useRef} from 'react';
import type {
  NativeScrollEvent,
  NativeSyntheticEvent,
  ViewStyle,
} from 'react-native';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

const ANIMATION = {duration: 180};
const MIN_SCROLL_DISTANCE = 12;

interface CollapsingHeader {
  headerStyle: AnimatedStyle<ViewStyle>;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

/** Moves a header of `height` out while the list scrolls down, and back in while it scrolls up. */
export function useCollapsingHeader(height: number): CollapsingHeader {
  const isCollapsed = useSharedValue(false);
  const previousOffset = useRef(0);
  const headerStyle = useAnimatedStyle(() => ({
    transform: [
      {translateY: withTiming(isCollapsed.value ? -height : 0, ANIMATION)},
    ],
  }));
  return {
    headerStyle,
    onScroll({nativeEvent}) {
      const offset = nativeEvent.contentOffset.y;
      const distance = offset - previousOffset.current;
      if (Math.abs(distance) >= MIN_SCROLL_DISTANCE || offset <= height) {
        isCollapsed.value = distance > 0 && offset > height;
        previousOffset.current = offset;
      }
    },
  };
}
