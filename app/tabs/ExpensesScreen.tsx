import type { StaticScreenProps } from "@react-navigation/native";
import { useDeferredValue } from "react";

import { Button } from "@/components/base/Button";
import { EmptyState } from "@/components/content/EmptyState";
import { ActiveFilters } from "@/components/expenseList/ActiveFilters";
import { ExpenseList } from "@/components/expenseList/ExpenseList";
import { ExpensesHeader } from "@/components/expenseList/ExpensesHeader";
import { ResultsBar } from "@/components/expenseList/ResultsBar";
import { SearchBar } from "@/components/expenseList/SearchBar";
import { SelectionFooter } from "@/components/expenseList/SelectionFooter";
import { SelectionHeader } from "@/components/expenseList/SelectionHeader";
import { DeferredContent } from "@/components/layout/DeferredContent";
import { Screen } from "@/components/layout/Screen";
import { ScrollScreen } from "@/components/layout/ScrollScreen";
import { ScanPrompt } from "@/components/scan/ScanPrompt";
import { EMPTY_FILTER, type FilterParams } from "@/src/domain/expenses/expenseFilter";
import { useExpenseFilter } from "@/src/hooks/expenses/useExpenseFilter";
import { useExpenseSearch } from "@/src/hooks/expenses/useExpenseSearch";
import { useExpenseSelection } from "@/src/hooks/expenses/useExpenseSelection";
import { useStore } from "@/src/hooks/useStore";
import { useText } from "@/src/hooks/useText";

export function ExpensesScreen({ route }: StaticScreenProps<FilterParams | undefined>) {
  const { t } = useText();
  const hasExpenses = useStore((state) => state.expenses.size > 0);
  const isSelecting = useExpenseSelection(({ selectedIds }) => selectedIds !== null);
  const { filter, setFilter } = useExpenseFilter(route.params);
  // The search field and the chips respond first; the list follows in a later render.
  const listFilter = useDeferredValue(filter);
  const { matches, items, totals } = useExpenseSearch(listFilter);

  const header = isSelecting ? (
    <SelectionHeader matches={matches} />
  ) : (
    <ExpensesHeader hasExpenses={hasExpenses} />
  );

  if (!hasExpenses) {
    return (
      <ScrollScreen header={header}>
        <ScanPrompt title={t("expenses.empty.title")} message={t("expenses.empty.message")} />
      </ScrollScreen>
    );
  }

  return (
    <Screen>
      {header}
      <SearchBar filter={filter} matchCount={matches.length} onChange={setFilter} />
      <DeferredContent>
        <ExpenseList
          items={items}
          filter={listFilter}
          header={
            <>
              <ActiveFilters filter={listFilter} onChange={setFilter} />
              <ResultsBar matchCount={matches.length} totals={totals} />
            </>
          }
          emptyState={
            <EmptyState
              icon="search-outline"
              title={t("expenses.noMatch.title")}
              message={t("expenses.noMatch.message")}
            >
              <Button
                variant="secondary"
                label={t("expenses.noMatch.clear")}
                onPress={() => setFilter(EMPTY_FILTER)}
              />
            </EmptyState>
          }
        />
      </DeferredContent>
      {isSelecting && <SelectionFooter />}
    </Screen>
  );
}
