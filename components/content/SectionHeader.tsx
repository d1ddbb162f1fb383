import { StyleSheet, View } from "react-native";

import { Text } from "@/components/base/Text";
import { type TextAction, TextButton } from "@/components/base/TextButton";
import { spacing } from "@/src/theme/metrics";

export function SectionHeader({ title, action }: { title: string; action?: TextAction }) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {action && (
        <View style={styles.action}>
          <TextButton {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.sm, marginTop: spacing.sm },
  title: { flex: 1 },
  // The button's touch target is taller than the title.
  action: { marginVertical: -spacing.sm },
});
