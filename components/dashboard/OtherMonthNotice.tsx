import { useState } from "react";

import { Notice } from "@/components/content/Notice";
import { getMonthKey } from "@/src/domain/dates";
import type { SavedExpense } from "@/src/domain/expenses/expense";
import { wasRecentlySaved } from "@/src/domain/expenses/recentExpenses";
import { useLatestExpenses } from "@/src/hooks/expenses/useLatestExpenses";
import { useClock } from "@/src/hooks/useClock";
import { useText } from "@/src/hooks/useText";

interface OtherMonthNoticeProps {
  shownMonthKey: string;
  onShowMonth: (monthKey: string) => void;
}

/** Leads to the month of an expense that was just saved, until that month has been shown. */
export function OtherMonthNotice({ shownMonthKey, onShowMonth }: OtherMonthNoticeProps) {
  const { t, formatMoney, formatMonth } = useText();
  const [expense] = useLatestExpenses(null);
  const [acknowledgedExpense, setAcknowledgedExpense] = useState<SavedExpense>();
  const isRecent = useClock((now) => expense !== undefined && wasRecentlySaved(expense, now));
  if (!expense || !isRecent || expense === acknowledgedExpense) return null;

  const monthKey = getMonthKey(expense.date);
  if (monthKey === shownMonthKey) {
    setAcknowledgedExpense(expense);
    return null;
  }

  const vendor = expense.vendor || t("common.noVendor");
  return (
    <Notice
      icon="checkmark-circle-outline"
      tone="success"
      title={t("dashboard.otherMonth.title", { month: formatMonth(monthKey) })}
      message={`${vendor} · ${formatMoney(expense.total, expense.currency)}`}
      onPress={() => onShowMonth(monthKey)}
    />
  );
}
