import { Chip } from "@/components/base/Chip";
import { ChipGroup } from "@/components/base/ChipGroup";
import { SelectionCheck } from "@/components/base/SelectionCheck";
import { Text } from "@/components/base/Text";
import { SectionHeader } from "@/components/content/SectionHeader";
import { ListCard } from "@/components/list/ListCard";
import { ListRow } from "@/components/list/ListRow";
import {
  listMonthShortcuts,
  type MonthOption,
  type YearOptions,
} from "@/src/domain/exporting/monthOptions";
import { useText } from "@/src/hooks/useText";

interface YearSectionProps {
  options: YearOptions;
  selectedMonths: ReadonlySet<string>;
  onChange: (monthKeys: string[], isSelected: boolean) => void;
}

/** One year's months as check rows, under shortcuts for the year and its quarters. */
export function YearSection({ options, selectedMonths, onChange }: YearSectionProps) {
  const { t } = useText();
  const { year, months } = options;
  return (
    <>
      <SectionHeader title={year} />
      <ChipGroup role="group" label={t("exporting.shortcuts", { year })} isScrolling>
        {listMonthShortcuts(options, selectedMonths).map(({ quarter, monthKeys, isSelected }) => {
          const label = quarter ? t("exporting.quarter", { quarter }) : t("exporting.wholeYear");
          return (
            <Chip
              key={label}
              role="checkbox"
              label={label}
              accessibilityLabel={`${label} ${year}`}
              isSelected={isSelected}
              onPress={() => onChange(monthKeys, !isSelected)}
            />
          );
        })}
      </ChipGroup>
      <ListCard>
        {months.map((month) => (
          <MonthRow
            key={month.monthKey}
            month={month}
            isChecked={selectedMonths.has(month.monthKey)}
            onChange={(isChecked) => onChange([month.monthKey], isChecked)}
          />
        ))}
      </ListCard>
    </>
  );
}

interface MonthRowProps {
  month: MonthOption;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

function MonthRow({ month, isChecked, onChange }: MonthRowProps) {
  const { t, formatMonth, formatMoney } = useText();
  const counts = [t("common.expenseCount", { count: month.expenseCount })];
  if (month.invoiceCount > 0) counts.push(t("invoices.count", { count: month.invoiceCount }));

  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      title={formatMonth(month.monthKey)}
      subtitle={counts.join("\n")}
      isMultiline
      isHighlighted={isChecked}
      onPress={() => onChange(!isChecked)}
      leading={<SelectionCheck isChecked={isChecked} />}
      trailing={month.currencies.map(({ currency, total }) => (
        <Text key={currency} variant="smallStrong" isTabular>
          {formatMoney(total, currency)}
        </Text>
      ))}
    />
  );
}
