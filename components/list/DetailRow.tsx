import { StyleSheet, View } from "react-native";

import { Text } from "@/components/base/Text";
import { CONTROL_HEIGHT, spacing } from "@/src/theme/metrics";

interface DetailRowProps {
  label: string;
  value: string;
  isEmphasized?: boolean;
}

export function DetailRow({ label, value, isEmphasized }: DetailRowProps) {
  return (
    <View accessible style={styles.row}>
      <Text
        variant={isEmphasized ? "bodyStrong" : "body"}
        color={isEmphasized ? "text" : "textSecondary"}
      >
        {label}
      </Text>
      <Text
        variant={isEmphasized ? "heading" : "bodyStrong"}
        align="right"
        isTabular
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  value: { flexGrow: 1, flexShrink: 1 },
});
