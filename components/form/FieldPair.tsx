import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useContentWidth } from "@/components/layout/useContentWidth";
import { spacing } from "@/src/theme/metrics";

const MIN_SIDE_BY_SIDE_WIDTH = 320;

/** Two fields side by side, or stacked on a narrow screen or with large text. */
export function FieldPair({
  children: [first, second],
}: {
  children: [ReactElement, ReactElement];
}) {
  const { fontScale } = useWindowDimensions();
  const isSideBySide = useContentWidth() / fontScale >= MIN_SIDE_BY_SIDE_WIDTH;
  return (
    <View style={isSideBySide ? styles.row : styles.column}>
      <View style={isSideBySide && styles.half}>{first}</View>
      <View style={isSideBySide && styles.half}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  column: { gap: spacing.md },
  half: { flex: 1 },
});
