import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/base/Text";
import { PAGE_GUTTER, spacing, TAB_HEADER_HEIGHT } from "@/src/theme/metrics";

/** `children` are up to three `IconButton`s. */
export function TabHeader({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="title"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TAB_HEADER_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: PAGE_GUTTER,
  },
  title: { flex: 1 },
});
