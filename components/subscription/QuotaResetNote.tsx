import { Text } from "@/components/base/Text";
import { getQuotaResetDay } from "@/src/domain/quota";
import { useToday } from "@/src/hooks/useClock";
import { useText } from "@/src/hooks/useText";

/** A line for a `FeatureCard`. */
export function QuotaResetNote() {
  const { t, formatDay } = useText();
  const resetDay = getQuotaResetDay(useToday());
  return (
    <Text variant="small" color="onFeatureMuted">
      {t("paywall.limit.reset", { date: formatDay(resetDay, "longDay") })}
    </Text>
  );
}
