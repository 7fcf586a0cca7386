import { useCallback, useEffect, useRef } from "react";
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type LayoutChangeEvent,
  type ViewProps,
} from "react-native";

import { SPACE } from "@/constants/spacing";

/** A scrolling View that keeps the focused input visible when the keyboard shrinks it. */
export function FormScrollView(props: ViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeight = useRef(0);

  const revealFocusedInput = useCallback(() => {
    if (!Keyboard.isVisible() || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      scrollRef.current?.scrollTo({ y: Math.max(0, top + height + SPACE.xxl - viewportHeight.current) });
    });
  }, []);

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
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View {...props} ref={contentRef} collapsable={false} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
