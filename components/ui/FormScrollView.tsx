import { createContext, use, useCallback, useEffect, useRef, type ReactNode } from "react";
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type HostInstance,
  type LayoutChangeEvent,
  type ViewProps,
} from "react-native";

import { SPACE } from "@/constants/spacing";

/** Scrolls down just far enough to show the first `visibleHeight` points of `element`, or all of it. */
type RevealElement = (element: HostInstance | null, visibleHeight?: number) => void;

const RevealContext = createContext<RevealElement | null>(null);

/** A scrolling View that keeps the focused input visible when the keyboard shrinks it. */
export function FormScrollView(props: ViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeight = useRef(0);
  const scrollOffset = useRef(0);

  const revealElement = useCallback<RevealElement>((element, visibleHeight) => {
    if (!contentRef.current) return;
    element?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = top + (visibleHeight ?? height + SPACE.xxl) - viewportHeight.current;
      if (y > scrollOffset.current) scrollRef.current?.scrollTo({ y });
    });
  }, []);

  const revealFocusedInput = useCallback(() => {
    if (Keyboard.isVisible()) revealElement(TextInput.State.currentlyFocusedInput());
  }, [revealElement]);

  // iOS resizes before `keyboardDidShow` and Android after it, so both events reveal the input.
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", revealFocusedInput);
    return () => subscription.remove();
  }, [revealFocusedInput]);

  function handleLayout(event: LayoutChangeEvent): void {
    viewportHeight.current = event.nativeEvent.layout.height;
    revealFocusedInput();
  }

  return (
    <ScrollView
      ref={scrollRef}
      // Lets a hardware keyboard scroll a screen that has no controls.
      tabIndex={0}
      onLayout={handleLayout}
      onContentSizeChange={revealFocusedInput}
      onScroll={(event) => (scrollOffset.current = event.nativeEvent.contentOffset.y)}
      scrollEventThrottle={100}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <RevealContext value={revealElement}>
        <View {...props} ref={contentRef} collapsable={false} />
      </RevealContext>
    </ScrollView>
  );
}

/** Has the enclosing FormScrollView show the first `visibleHeight` points of `children` when they are laid out. */
export function ScrollIntoView({ visibleHeight, children }: { visibleHeight: number; children: ReactNode }) {
  const revealElement = use(RevealContext);
  const viewRef = useRef<View>(null);
  return (
    <View ref={viewRef} onLayout={() => revealElement?.(viewRef.current, visibleHeight)}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
