import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { PAGE_GUTTER, spacing } from "@/src/theme/metrics";

interface ChipGroupProps {
  label: string;
  children: ReactNode;
  role?: "radiogroup" | "group";
  /** Keeps the chips on one line that scrolls across the page gutters, instead of wrapping. */
  isScrolling?: boolean;
}

export function ChipGroup({ label, children, role = "radiogroup", isScrolling }: ChipGroupProps) {
  const chips = (
    <View
      role={role}
      aria-label={label}
      style={[styles.chips, isScrolling ? styles.singleLine : styles.wrapping]}
    >
      {children}
    </View>
  );
  if (!isScrolling) return chips;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", columnGap: spacing.xs },
  wrapping: { flexWrap: "wrap" },
  singleLine: { paddingHorizontal: PAGE_GUTTER },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -PAGE_GUTTER },
});
