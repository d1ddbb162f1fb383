import { StyleSheet, View } from "react-native";

import { ProgressBar } from "@/components/base/ProgressBar";
import { Text } from "@/components/base/Text";
import { FeatureCard } from "@/components/content/FeatureCard";
import { getLocalDay } from "@/src/domain/dates";
import { FREE_MONTHLY_LIMITS, QUOTA_KINDS, type QuotaKind } from "@/src/domain/quota";
import { useIsPro } from "@/src/hooks/subscription/useIsPro";
import { useRemainingQuota } from "@/src/hooks/subscription/useRemainingQuota";
import { useStore } from "@/src/hooks/useStore";
import { useText } from "@/src/hooks/useText";
import { spacing } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/theme";

import { QuotaResetNote } from "./QuotaResetNote";

export function CurrentPlanCard() {
  const { t } = useText();
  const isPro = useIsPro();
  return (
    <FeatureCard overline={t("settings.plan.overline")}>
      <Text variant="title" color="onFeature">
        {t(isPro ? "paywall.title" : "settings.plan.free")}
      </Text>
      {isPro ? (
        <ProExpiry />
      ) : (
        <>
          {QUOTA_KINDS.map((kind) => (
            <QuotaMeter key={kind} kind={kind} />
          ))}
          <QuotaResetNote />
        </>
      )}
    </FeatureCard>
  );
}

function ProExpiry() {
  const { t, formatDay } = useText();
  const { plan, expiresAt, isLease } = useStore((state) => state.entitlement);
  if (!plan || !expiresAt) return null;
  return (
    <Text variant="small" color="onFeatureMuted">
      {t(isLease ? "settings.plan.active" : "settings.plan.activeUntil", {
        plan: t(`paywall.${plan}.name`),
        date: formatDay(getLocalDay(new Date(expiresAt)), "longDay"),
      })}
    </Text>
  );
}

function QuotaMeter({ kind }: { kind: QuotaKind }) {
  const { t } = useText();
  const { colors } = useTheme();
  const remaining = useRemainingQuota(kind);
  const limit = FREE_MONTHLY_LIMITS[kind];
  return (
    <View accessible style={styles.meter}>
      <View style={styles.labels}>
        <Text variant="smallStrong" color="onFeature">
          {t(`settings.plan.${kind}`)}
        </Text>
        <Text variant="small" color="onFeatureMuted" isTabular>
          {t("settings.plan.remaining", { remaining, limit })}
        </Text>
      </View>
      <ProgressBar
        fraction={remaining / limit}
        color={colors.onFeature}
        trackColor={colors.featureTrack}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.xxs, marginBottom: spacing.xxs },
  labels: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.xs,
  },
});
