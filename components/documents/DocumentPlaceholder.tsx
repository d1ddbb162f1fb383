import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import { useText } from "@/src/hooks/useText";
import { spacing } from "@/src/theme/metrics";

/** Replaces a file that is missing or cannot be decoded. */
export function DocumentPlaceholder() {
  const { t } = useText();
  return (
    <View style={styles.container}>
      <Icon name="document-outline" size="emptyState" color="textMuted" />
      <Text variant="small" color="textMuted" align="center">
        {t("common.document.unavailable")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.md,
  },
});
