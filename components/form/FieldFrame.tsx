import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import { spacing } from "@/src/theme/metrics";

/** Only the first of `error`, `warning` and `hint` that is set is shown. */
export interface FieldFrameProps {
  label: string;
  error?: string;
  warning?: string;
  hint?: string;
}

/** The label above a control and the message below it. */
export function FieldFrame({
  label,
  children,
  ...messages
}: FieldFrameProps & { children: ReactNode }) {
  return (
    <View style={styles.field}>
      <Text variant="smallStrong" color="textSecondary">
        {label}
      </Text>
      {children}
      <FieldMessage {...messages} />
    </View>
  );
}

export function FieldMessage({ error, warning, hint }: Omit<FieldFrameProps, "label">) {
  const problem = error ?? warning;
  if (problem !== undefined) {
    const color = error === undefined ? "warning" : "danger";
    return (
      <View role="alert" aria-live="polite" style={styles.problem}>
        <Icon
          name={error === undefined ? "warning-outline" : "alert-circle"}
          size="field"
          color={color}
        />
        <Text variant="small" color={color} style={styles.problemText}>
          {problem}
        </Text>
      </View>
    );
  }
  if (hint === undefined) return null;
  return (
    <Text variant="small" color="textMuted">
      {hint}
    </Text>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  problem: { flexDirection: "row", gap: spacing.xxs },
  problemText: { flex: 1 },
});
