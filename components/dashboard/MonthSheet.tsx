import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/base/Button";
import { IconButton } from "@/components/base/IconButton";
import { Text } from "@/components/base/Text";
import { Sheet } from "@/components/sheet/Sheet";
import { getYear, listMonthKeys } from "@/src/domain/dates";
import type { MonthSpending } from "@/src/domain/spending/spending";
import { useText } from "@/src/hooks/useText";
import { spacing } from "@/src/theme/metrics";

import { MonthOption } from "./MonthOption";

export interface MonthChoiceProps {
  monthKey: string;
  currentMonthKey: string;
  months: readonly MonthSpending[];
  onChange: (monthKey: string) => void;
}

/** A year's months with their expense counts. The arrows skip years without expenses. */
export function MonthSheet({
  monthKey,
  currentMonthKey,
  months,
  onChange,
  onClose,
}: MonthChoiceProps & { onClose: () => void }) {
  const { t } = useText();
  const [year, setYear] = useState(getYear(monthKey));
  const countByMonth = new Map(months.map((month) => [month.monthKey, month.expenseCount]));
  const years = [monthKey, currentMonthKey, ...countByMonth.keys()].map(getYear).sort();
  const previousYear = years.findLast((candidate) => candidate < year);
  const nextYear = years.find((candidate) => candidate > year);

  function selectMonth(selectedKey: string) {
    onChange(selectedKey);
    onClose();
  }

  return (
    <Sheet
      title={t("dashboard.month.choose")}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          label={t("dashboard.month.current")}
          onPress={() => selectMonth(currentMonthKey)}
        />
      }
    >
      <View style={styles.yearPicker}>
        <IconButton
          icon="chevron-back"
          label={t("dashboard.month.previousYear")}
          isDisabled={!previousYear}
          onPress={() => setYear(previousYear ?? year)}
        />
        <Text aria-live="polite" variant="heading" isTabular>
          {year}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t("dashboard.month.nextYear")}
          isDisabled={!nextYear}
          onPress={() => setYear(nextYear ?? year)}
        />
      </View>
      <View role="radiogroup" aria-label={year} style={styles.grid}>
        {listMonthKeys(year).map((optionKey) => (
          <MonthOption
            key={optionKey}
            monthKey={optionKey}
            expenseCount={countByMonth.get(optionKey) ?? 0}
            isSelected={optionKey === monthKey}
            onPress={() => selectMonth(optionKey)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  yearPicker: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
});
