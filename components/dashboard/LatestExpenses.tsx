import { useNavigation } from "@react-navigation/native";

import { SectionHeader } from "@/components/content/SectionHeader";
import { ExpenseRow } from "@/components/expenseList/ExpenseRow";
import { ListCard } from "@/components/list/ListCard";
import { useLatestExpenses } from "@/src/hooks/expenses/useLatestExpenses";
import { useText } from "@/src/hooks/useText";

import { useOpenExpenses } from "./useOpenExpenses";

interface LatestExpensesProps {
  /** Null lists the expenses that were saved last, from any month. */
  monthKey: string | null;
}

export function LatestExpenses({ monthKey }: LatestExpensesProps) {
  const { t, formatMonth } = useText();
  const navigation = useNavigation();
  const openExpenses = useOpenExpenses();
  const expenses = useLatestExpenses(monthKey);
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
