import { StackActions, useNavigation } from "@react-navigation/native";

import { findDraftToOpen } from "@/src/domain/expenses/drafts";
import type { DraftExpense } from "@/src/domain/expenses/expense";

/** Returns a function that leaves the capture screens for Review, under the Paywall if over quota. */
export function useOpenReview(): (capturedDrafts: DraftExpense[]) => void {
  const navigation = useNavigation();
  return (capturedDrafts) => {
    const draft = findDraftToOpen(capturedDrafts);
    if (!draft || !navigation.isFocused()) return;

    navigation.dispatch(StackActions.popToTop());
    navigation.navigate("Review", { expenseId: draft.id });
    if (draft.scan.state === "held") navigation.navigate("Paywall", { reason: "scans" });
  };
}
