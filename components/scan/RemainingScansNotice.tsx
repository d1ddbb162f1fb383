import { useNavigation } from "@react-navigation/native";

import { Notice } from "@/components/content/Notice";
import { FREE_MONTHLY_LIMITS } from "@/src/domain/quota";
import { useIsPro } from "@/src/hooks/subscription/useIsPro";
import { useRemainingQuota } from "@/src/hooks/subscription/useRemainingQuota";
import { useText } from "@/src/hooks/useText";

/** Shows nothing for Pro. */
export function RemainingScansNotice() {
  const { t } = useText();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const remaining = useRemainingQuota("scans");
  if (isPro) return null;
  return (
    <Notice
      icon="sparkles-outline"
      tone={remaining === 0 ? "warning" : "info"}
      title={t("scan.quota.title", { remaining, limit: FREE_MONTHLY_LIMITS.scans })}
      message={t("scan.quota.message")}
      onPress={() =>
        navigation.navigate("Paywall", remaining === 0 ? { reason: "scans" } : undefined)
      }
    />
  );
}
