import { type MonthSpending, summarizeSpending } from "@/src/domain/spending/spending";
import { useStore } from "@/src/hooks/useStore";

import { useSavedExpenses } from "./useSavedExpenses";

export function useSpending(): MonthSpending[] {
  const savedExpenses = useSavedExpenses();
  const defaultCurrency = useStore((state) => state.profile.defaultCurrency);
  return summarizeSpending(savedExpenses, defaultCurrency);
}
