import { Text } from "@/components/base/Text";
import { FeatureCard } from "@/components/content/FeatureCard";
import { FREE_MONTHLY_LIMITS, type QuotaKind } from "@/src/domain/quota";
import { useRemainingQuota } from "@/src/hooks/subscription/useRemainingQuota";
import { useText } from "@/src/hooks/useText";

import { QuotaResetNote } from "./QuotaResetNote";

/** Names the quota `reason` for as long as it is used up. Otherwise it states the free limits. */
export function PaywallReasonCard({ reason }: { reason?: QuotaKind }) {
  const { t } = useText();
  const remaining = useRemainingQuota(reason ?? "scans");
  if (reason && remaining === 0) {
    return (
      <FeatureCard overline={t("paywall.limit.overline")}>
        <Text variant="title" color="onFeature">
          {t(`paywall.limit.${reason}`, { limit: FREE_MONTHLY_LIMITS[reason] })}
        </Text>
        <QuotaResetNote />
      </FeatureCard>
    );
  }
  return (
    <FeatureCard overline={t("paywall.pitch.overline")}>
      <Text variant="title" color="onFeature">
        {t("paywall.pitch.title")}
      </Text>
      <Text variant="small" color="onFeatureMuted">
        {t("paywall.pitch.message", FREE_MONTHLY_LIMITS)}
      </Text>
    </FeatureCard>
  );
}
