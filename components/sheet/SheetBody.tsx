import { type ReactNode, useEffect, useRef } from "react";
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from "react-native";

import { PAGE_GUTTER, spacing } from "@/src/theme/metrics";

/** Keeps the label above a focused input in view. */
const LABEL_CLEARANCE = 40;

/** A sheet shrinks above the keyboard, so this scrolls the focused input back into view. */
export function SheetBody({ children }: { children: ReactNode }) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - LABEL_CLEARANCE) });
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      <View ref={contentRef} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: PAGE_GUTTER, paddingVertical: spacing.xs },
});
