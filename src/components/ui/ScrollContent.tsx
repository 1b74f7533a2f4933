import {useEffect, useRef, type ReactElement} from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  type ScrollViewProps,
} from 'react-native';
import {spacing} from '../../styles/tokens';

/** Room for the focused field's error message. */
const FOCUSED_FIELD_MARGIN = 2 * spacing.xxl;

/** A screen's padded, scrolling content. Keeps the focused field above the keyboard. */
export default function ScrollContent({
  contentContainerStyle,
  ...scrollProps
}: Omit<ScrollViewProps, 'onScroll'>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);

  useEffect(() => {
    const revealFocusedField = (): void => {
      const field = TextInput.State.currentlyFocusedInput();
      const viewport = scrollRef.current?.getNativeScrollRef();
      // Every mounted instance receives the event, also one under a sheet or another screen.
      if (!field || !viewport?.contains(field)) {
        return;
      }
      viewport.measureInWindow((_x, viewportY, _width, viewportHeight) =>
        field.measureInWindow((_fieldX, fieldY, _fieldWidth, fieldHeight) => {
          const fieldBottom = fieldY + fieldHeight + FOCUSED_FIELD_MARGIN;
          const overlap = fieldBottom - (viewportY + viewportHeight);
          if (overlap > 0 && viewportHeight > 0) {
            scrollRef.current?.scrollTo({y: scrollOffset.current + overlap});
          }
        }),
      );
    };
    // Android sends this event before the screen has been padded, so measure a frame later.
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      requestAnimationFrame(revealFocusedField),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      ref={scrollRef}
      scrollEventThrottle={100}
      onScroll={({nativeEvent}) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: spacing.lg, padding: spacing.lg},
});
