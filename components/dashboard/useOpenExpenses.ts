import { useNavigation } from "@react-navigation/native";

import type { FilterParams } from "@/src/domain/expenses/expenseFilter";

/** Returns a function that opens the Expenses tab and replaces its search and filter. */
export function useOpenExpenses(): (params: FilterParams) => void {
  const navigation = useNavigation();
  return (params) => navigation.navigate("Tabs", { screen: "Expenses", params });
}
