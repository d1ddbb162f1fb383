import { type StaticScreenProps, useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { Spinner } from "@/components/base/Spinner";
import { TextButton } from "@/components/base/TextButton";
import { Notice } from "@/components/content/Notice";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollScreen } from "@/components/layout/ScrollScreen";
import { CurrentPlanCard } from "@/components/subscription/CurrentPlanCard";
import { PaywallReasonCard } from "@/components/subscription/PaywallReasonCard";
import { PlanOptions } from "@/components/subscription/PlanOptions";
import { ProBenefits } from "@/components/subscription/ProBenefits";
import { PurchaseControls } from "@/components/subscription/PurchaseControls";
import { SubscriptionRows } from "@/components/subscription/SubscriptionRows";
import type { Plan } from "@/contract/subscription";
import { QUOTA_KINDS, type QuotaKind } from "@/src/domain/quota";
import { useIsPro } from "@/src/hooks/subscription/useIsPro";
import { usePlanPrices } from "@/src/hooks/subscription/usePlanPrices";
import { useText } from "@/src/hooks/useText";
import { spacing } from "@/src/theme/metrics";

/** On a shorter screen the plans precede the benefits, so that they show without scrolling. */
const MIN_FULL_LAYOUT_HEIGHT = 760;

export function PaywallScreen({ route }: StaticScreenProps<{ reason: QuotaKind } | undefined>) {
  const { t } = useText();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isPro = useIsPro();
  const [wasProOnOpen] = useState(isPro);
  const { prices, reloadPrices } = usePlanPrices();
  const [plan, setPlan] = useState<Plan>("yearly");
  const isShortScreen = useSafeAreaFrame().height < MIN_FULL_LAYOUT_HEIGHT;

  // Pro can come from Subscribe, Restore or a store event. Going back resumes the gated task.
  useEffect(() => {
    if (isPro && !wasProOnOpen && isFocused) navigation.goBack();
  }, [isFocused, isPro, navigation, wasProOnOpen]);

  const header = <ScreenHeader leading="close" title={t("paywall.title")} />;
  if (isPro && wasProOnOpen) {
    return (
      <ScrollScreen header={header}>
        <CurrentPlanCard />
        <ProBenefits />
        <SubscriptionRows />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      header={header}
      footer={<PurchaseControls plan={plan} displayPrice={prices?.[plan].displayPrice} />}
    >
      <PaywallReasonCard reason={QUOTA_KINDS.find((kind) => kind === route.params?.reason)} />
      {!isShortScreen && <ProBenefits />}
      {prices && <PlanOptions prices={prices} value={plan} onChange={setPlan} />}
      {prices === undefined && (
        <View style={styles.loading}>
          <Spinner />
        </View>
      )}
      {prices === null && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          title={t("paywall.plansUnavailable.title")}
          message={t("paywall.plansUnavailable.message")}
          action={{ label: t("common.retry"), onPress: reloadPrices }}
        />
      )}
      {isShortScreen && <ProBenefits />}
      <View style={styles.legalLinks}>
        <TextButton
          label={t("legal.privacy")}
          onPress={() => navigation.navigate("Legal", { topic: "privacy" })}
        />
        <TextButton
          label={t("legal.terms")}
          onPress={() => navigation.navigate("Legal", { topic: "terms" })}
        />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, justifyContent: "center" },
  legalLinks: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: spacing.xl,
    marginBottom: -spacing.sm,
  },
});
