import { useNavigation } from "@react-navigation/native";

import { SectionHeader } from "@/components/content/SectionHeader";
import { ExpenseRow } from "@/components/expenseList/ExpenseRow";
import { ListCard } from "@/components/list/ListCard";
import type { SavedExpense } from "@/src/domain/expenses/expense";
import { useText } from "@/src/hooks/useText";

import { useOpenExpenses } from "./useOpenExpenses";

interface LatestExpensesProps {
  expenses: readonly SavedExpense[];
  /** Null when `expenses` are the ones saved last, from any month. */
  monthKey: string | null;
}

export function LatestExpenses({ expenses, monthKey }: LatestExpensesProps) {
  const { t, formatMonth } = useText();
  const navigation = useNavigation();
  const openExpenses = useOpenExpenses();
  if (expenses.length === 0) return null;

  const title = monthKey
    ? t("dashboard.latestInMonth", { month: formatMonth(monthKey, "monthWithoutYear") })
    : t("dashboard.recentlySaved");

  return (
    <>
      <SectionHeader
        title={title}
        action={{
          label: t("dashboard.seeAll"),
          onPress: () => openExpenses(monthKey ? { month: monthKey } : {}),
        }}
      />
      <ListCard hasTiles>
        {expenses.map((expense) => (
          <ExpenseRow
            key={expense.id}
            expense={expense}
            onPress={() => navigation.navigate("ExpenseDetail", { expenseId: expense.id })}
          />
        ))}
      </ListCard>
    </>
  );
}
