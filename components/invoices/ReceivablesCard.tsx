import { View } from "react-native";

import { Icon } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import { FeatureCard } from "@/components/content/FeatureCard";
import { FittedAmounts } from "@/components/content/FittedAmounts";
import type { Invoice } from "@/src/domain/invoices/invoice";
import { summarizeReceivables } from "@/src/domain/invoices/invoiceList";
import { useToday } from "@/src/hooks/useClock";
import { useStore } from "@/src/hooks/useStore";
import { useText } from "@/src/hooks/useText";
import { spacing } from "@/src/theme/metrics";
import { createThemedStyles } from "@/src/theme/theme";

const MAX_LARGE_AMOUNTS = 2;

/** The outstanding and the overdue total of each currency. */
export function ReceivablesCard({ invoices }: { invoices: readonly Invoice[] }) {
  const styles = useStyles();
  const { t, formatMoney } = useText();
  const today = useToday();
  const defaultCurrency = useStore((state) => state.profile.defaultCurrency);
  const { outstanding, outstandingCount, overdue, overdueCount } = summarizeReceivables(
    invoices,
    today,
    defaultCurrency,
  );
  const isAllPaid = outstandingCount === 0;
  const totals = isAllPaid ? [{ amount: 0, currency: defaultCurrency }] : outstanding;

  return (
    <FeatureCard overline={t("invoices.list.outstanding")}>
      <View>
        <FittedAmounts
          amounts={totals.map(({ amount, currency }) => formatMoney(amount, currency))}
          largestVariant={totals.length > MAX_LARGE_AMOUNTS ? "title" : "figure"}
          horizontalInset={2 * spacing.lg}
          color="onFeature"
        />
      </View>
      <Text variant="small" color="onFeatureMuted">
        {isAllPaid
          ? t("invoices.list.allPaid")
          : t("invoices.list.awaiting", { count: outstandingCount })}
      </Text>
      {overdueCount > 0 && (
        <View accessible style={styles.overdue}>
          <Icon name="alert-circle" size="field" color="onFeature" />
          <Text variant="smallStrong" color="onFeature">
            {t("invoices.list.overdue", { count: overdueCount })}
          </Text>
          <View style={styles.overdueAmounts}>
            {overdue.map(({ amount, currency }) => (
              <Text key={currency} variant="smallStrong" color="onFeature" align="right" isTabular>
                {formatMoney(amount, currency)}
              </Text>
            ))}
          </View>
        </View>
      )}
    </FeatureCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overdue: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.xs,
    marginTop: spacing.xxs,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.featureTrack,
  },
  overdueAmounts: { flexGrow: 1 },
}));
