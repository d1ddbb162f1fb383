import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import { useText } from "@/src/hooks/useText";
import { spacing } from "@/src/theme/metrics";

const BENEFITS = ["scans", "priority", "documents", "noAds"] as const;

export function ProBenefits() {
  const { t } = useText();
  return (
    <View style={styles.list}>
      {BENEFITS.map((benefit) => (
        <View key={benefit} style={styles.row}>
          <Icon name="checkmark-circle" color="success" />
          <Text style={styles.label}>{t(`paywall.benefits.${benefit}`)}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingVertical: spacing.xs, paddingHorizontal: spacing.xxs },
  row: { flexDirection: "row", gap: spacing.sm },
  label: { flex: 1 },
});
