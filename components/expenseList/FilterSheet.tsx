import { Button } from "@/components/base/Button";
import { Chip } from "@/components/base/Chip";
import { TextButton } from "@/components/base/TextButton";
import { ChipField } from "@/components/form/ChipField";
import { DateField } from "@/components/form/DateField";
import { FieldPair } from "@/components/form/FieldPair";
import { Sheet } from "@/components/sheet/Sheet";
import {
  getPeriodRange,
  isSameRange,
  normalizeRange,
  OPEN_RANGE,
  PERIODS,
} from "@/src/domain/expenses/dateRange";
import {
  clearFilterCriteria,
  type ExpenseFilter,
  toggleFilterCategory,
} from "@/src/domain/expenses/expenseFilter";
import { sumByCurrency } from "@/src/domain/money";
import { useSavedExpenses } from "@/src/hooks/expenses/useSavedExpenses";
import { useToday } from "@/src/hooks/useClock";
import { useStore } from "@/src/hooks/useStore";
import { useText } from "@/src/hooks/useText";

export interface FilterProps {
  filter: ExpenseFilter;
  onChange: (filter: ExpenseFilter) => void;
}

interface FilterSheetProps extends FilterProps {
  matchCount: number;
  onClose: () => void;
}

/** Each change applies at once, so the button always shows how many expenses match. */
export function FilterSheet({ filter, onChange, matchCount, onClose }: FilterSheetProps) {
  const { t } = useText();
  return (
    <Sheet
      title={t("expenses.filter.title")}
      onClose={onClose}
      footer={
        <>
          <Button label={t("expenses.filter.show", { count: matchCount })} onPress={onClose} />
          <TextButton
            label={t("expenses.filter.clear")}
            onPress={() => onChange(clearFilterCriteria(filter))}
          />
        </>
      }
    >
      <CategoryChips filter={filter} onChange={onChange} />
      <PeriodChips filter={filter} onChange={onChange} />
      <FieldPair>
        <DateField
          label={t("expenses.filter.from")}
          value={filter.from ?? ""}
          onChange={(from) => onChange({ ...filter, ...normalizeRange({ from, to: filter.to }) })}
        />
        <DateField
          label={t("expenses.filter.to")}
          value={filter.to ?? ""}
          onChange={(to) => onChange({ ...filter, ...normalizeRange({ from: filter.from, to }) })}
        />
      </FieldPair>
      <CurrencyChips filter={filter} onChange={onChange} />
    </Sheet>
  );
}

function CategoryChips({ filter, onChange }: FilterProps) {
  const { t, getCategoryName } = useText();
  const categories = useStore((state) => state.categories);
  return (
    <ChipField role="group" label={t("expenses.filter.categories")}>
      {categories.map((category) => (
        <Chip
          key={category.id}
          role="checkbox"
          label={getCategoryName(category)}
          isSelected={filter.categoryIds.includes(category.id)}
          onPress={() => onChange(toggleFilterCategory(filter, category.id))}
        />
      ))}
    </ChipField>
  );
}

function PeriodChips({ filter, onChange }: FilterProps) {
  const { t } = useText();
  const today = useToday();
  return (
    <ChipField role="group" isScrolling label={t("expenses.filter.period")}>
      {PERIODS.map((period) => {
        const range = getPeriodRange(period, today);
        const isSelected = isSameRange(filter, range);
        return (
          <Chip
            key={period}
            role="checkbox"
            label={t(`expenses.filter.periods.${period}`)}
            isSelected={isSelected}
            onPress={() => onChange({ ...filter, ...(isSelected ? OPEN_RANGE : range) })}
          />
        );
      })}
    </ChipField>
  );
}

function CurrencyChips({ filter, onChange }: FilterProps) {
  const { t } = useText();
  const savedExpenses = useSavedExpenses();
  const defaultCurrency = useStore((state) => state.profile.defaultCurrency);
  const totals = sumByCurrency(savedExpenses, defaultCurrency);
  if (totals.length < 2) return null;

  return (
    <ChipField role="group" label={t("common.fields.currency")}>
      {totals.map(({ currency }) => {
        const isSelected = currency === filter.currency;
        return (
          <Chip
            key={currency}
            role="checkbox"
            label={currency}
            isSelected={isSelected}
            onPress={() => onChange({ ...filter, currency: isSelected ? null : currency })}
          />
        );
      })}
    </ChipField>
  );
}
