import { useDeferredValue, useState } from "react";

import { Chip } from "@/components/base/Chip";
import { ChipGroup } from "@/components/base/ChipGroup";
import { SectionHeader } from "@/components/content/SectionHeader";
import { DeferredContent } from "@/components/layout/DeferredContent";
import type { MonthSpending } from "@/src/domain/spending/spending";
import { useText } from "@/src/hooks/useText";

import { CategoryBreakdown } from "./CategoryBreakdown";
import { TrendCard } from "./TrendCard";
import { useOpenExpenses } from "./useOpenExpenses";

interface SpendingChartsProps {
  month: MonthSpending;
  months: readonly MonthSpending[];
}

/** The category breakdown and the trend, for one of the month's currencies at a time. */
export function SpendingCharts({ month, months }: SpendingChartsProps) {
  const { t } = useText();
  const openExpenses = useOpenExpenses();
  const [selectedCurrency, setSelectedCurrency] = useState<string>();
  // The month's name and totals respond first; the charts follow in a later render.
  const { monthKey, currencies } = useDeferredValue(month);
  const spending =
    currencies.find(({ currency }) => currency === selectedCurrency) ?? currencies[0];
  if (!spending) return null;

  const hasMultipleCurrencies = currencies.length > 1;
  const currencyParams = hasMultipleCurrencies ? { currency: spending.currency } : {};
  // A new key restarts the charts' animation.
  const animationKey = monthKey + spending.currency;

  return (
    <>
      <SectionHeader title={t("dashboard.categories.title")} />
      {hasMultipleCurrencies && (
        <ChipGroup isScrolling label={t("common.fields.currency")}>
          {currencies.map(({ currency }) => (
            <Chip
              key={currency}
              label={currency}
              isSelected={currency === spending.currency}
              onPress={() => setSelectedCurrency(currency)}
            />
          ))}
        </ChipGroup>
      )}
      <CategoryBreakdown
        key={animationKey}
        spending={spending}
        onOpenCategory={(categoryId) =>
          openExpenses({ categoryId, month: monthKey, ...currencyParams })
        }
      />
      <DeferredContent>
        <SectionHeader title={t("dashboard.trend")} />
        <TrendCard
          key={animationKey}
          months={months}
          monthKey={monthKey}
          currency={spending.currency}
        />
      </DeferredContent>
    </>
  );
}
