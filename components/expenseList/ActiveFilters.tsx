import { Chip } from "@/components/base/Chip";
import { ChipGroup } from "@/components/base/ChipGroup";
import { TextButton } from "@/components/base/TextButton";
import { getCategory } from "@/src/domain/category";
import { findCoveredMonth, OPEN_RANGE } from "@/src/domain/expenses/dateRange";
import {
  clearFilterCriteria,
  countFilterCriteria,
  toggleFilterCategory,
} from "@/src/domain/expenses/expenseFilter";
import { useStore } from "@/src/hooks/useStore";
import { useText } from "@/src/hooks/useText";

import type { FilterProps } from "./FilterSheet";

/** One removable chip per criterion of the filter. */
export function ActiveFilters({ filter, onChange }: FilterProps) {
  const { t, getCategoryName } = useText();
  const categories = useStore((state) => state.categories);
  if (countFilterCriteria(filter) === 0) return null;

  return (
    <ChipGroup isScrolling role="group" label={t("expenses.filter.active")}>
      {filter.categoryIds.map((categoryId) => (
        <RemovableChip
          key={categoryId}
          label={getCategoryName(getCategory(categories, categoryId))}
          onRemove={() => onChange(toggleFilterCategory(filter, categoryId))}
        />
      ))}
      <DateRangeChips filter={filter} onChange={onChange} />
      {filter.currency !== null && (
        <RemovableChip
          label={filter.currency}
          onRemove={() => onChange({ ...filter, currency: null })}
        />
      )}
      <TextButton
        label={t("expenses.filter.clear")}
        onPress={() => onChange(clearFilterCriteria(filter))}
      />
    </ChipGroup>
  );
}

function DateRangeChips({ filter, onChange }: FilterProps) {
  const { t, formatDay, formatMonth } = useText();
  const monthKey = findCoveredMonth(filter);
  if (monthKey) {
    return (
      <RemovableChip
        label={formatMonth(monthKey)}
        onRemove={() => onChange({ ...filter, ...OPEN_RANGE })}
      />
    );
  }
  return (["from", "to"] as const).map((bound) => {
    const day = filter[bound];
    if (day === null) return null;
    return (
      <RemovableChip
        key={bound}
        label={t(`expenses.filter.${bound}Day`, { day: formatDay(day) })}
        onRemove={() => onChange({ ...filter, [bound]: null })}
      />
    );
  });
}

function RemovableChip({ label, onRemove }: { label: string; onRemove: () => void }) {
  const { t } = useText();
  return (
    <Chip
      role="button"
      label={label}
      accessibilityLabel={t("expenses.filter.remove", { name: label })}
      trailingIcon="close"
      onPress={onRemove}
    />
  );
}
