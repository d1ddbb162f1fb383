import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import { spacing } from "@/src/theme/metrics";

/** Only the first of `error`, `warning` and `hint` that is set is shown. */
export interface FieldMessageProps {
  error?: string;
  warning?: string;
  hint?: string;
}

export function FieldMessage({ error, warning, hint }: FieldMessageProps) {
  const alertText = error ?? warning;
  if (alertText !== undefined) {
    const color = error === undefined ? "warning" : "danger";
    return (
      <View role="alert" aria-live="polite" style={styles.alert}>
        <Icon
          name={error === undefined ? "warning-outline" : "alert-circle"}
          size="field"
          color={color}
        />
        <Text variant="small" color={color} style={styles.alertText}>
          {alertText}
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
  alert: { flexDirection: "row", gap: spacing.xxs },
  alertText: { flex: 1 },
});
