import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/components/base/Icon";
import { IconTile } from "@/components/base/IconTile";
import { Text } from "@/components/base/Text";
import { spacing } from "@/src/theme/metrics";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} shape="large" />
      <Text role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textMuted" align="center" style={styles.column}>
        {message}
      </Text>
      {children && <View style={[styles.column, styles.actions]}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingVertical: spacing.xl,
  },
  title: { marginTop: spacing.xs },
  column: { width: "100%", maxWidth: 300 },
  actions: { gap: spacing.sm, marginTop: spacing.md },
});
