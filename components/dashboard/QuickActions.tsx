import { useNavigation } from "@react-navigation/native";
import { Pressable, View } from "react-native";

import { Icon, type IconName } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import type { TextAction } from "@/components/base/TextButton";
import { useQuotaGate } from "@/src/hooks/subscription/useQuotaGate";
import { useText } from "@/src/hooks/useText";
import { pressedStyle, radius, spacing } from "@/src/theme/metrics";
import { createThemedStyles } from "@/src/theme/theme";

const CIRCLE_SIZE = 58;

/** Export opens with `monthKey` selected. */
export function QuickActions({ monthKey }: { monthKey: string }) {
  const styles = useStyles();
  const { t } = useText();
  const navigation = useNavigation();
  const runWithQuota = useQuotaGate("invoices");

  return (
    <View style={styles.actions}>
      <QuickAction
        icon="scan-outline"
        label={t("dashboard.actions.scan")}
        onPress={() => navigation.navigate("Capture")}
      />
      <QuickAction
        icon="document-text-outline"
        label={t("invoices.new")}
        onPress={() => runWithQuota(() => navigation.navigate("InvoiceEditor"))}
      />
      <QuickAction
        icon="share-outline"
        label={t("expenses.export")}
        onPress={() => navigation.navigate("Export", { month: monthKey })}
      />
    </View>
  );
}

function QuickAction({ icon, label, onPress }: TextAction & { icon: IconName }) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.action, pressed && pressedStyle]}
    >
      <View style={styles.circle}>
        <Icon name={icon} size="action" color="onPrimary" />
      </View>
      <Text variant="caption" align="center" numberOfLines={2}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  actions: { flexDirection: "row", justifyContent: "center", marginBottom: spacing.sm },
  action: { flex: 1, maxWidth: 104, alignItems: "center", gap: spacing.xs },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
  },
}));
