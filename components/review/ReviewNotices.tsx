import { StackActions, useNavigation } from "@react-navigation/native";

import { Notice } from "@/components/content/Notice";
import { UNCERTAIN_FIELDS } from "@/contract/extraction";
import type { SavedExpense } from "@/src/domain/expenses/expense";
import type { ReviewFlags } from "@/src/domain/expenses/reviewFlags";
import { useText } from "@/src/hooks/useText";

interface ReviewNoticesProps {
  flags: ReviewFlags;
  duplicate: SavedExpense | undefined;
}

export function ReviewNotices({ flags, duplicate }: ReviewNoticesProps) {
  const { t, formatDay, formatMoney } = useText();
  const navigation = useNavigation();
  const flaggedLabels = UNCERTAIN_FIELDS.filter((field) => flags[field]).map((field) =>
    t(`common.fields.${field}`),
  );

  return (
    <>
      {flaggedLabels.length > 0 && (
        <Notice
          tone="warning"
          icon="warning-outline"
          title={t("scan.review.flagCount", { count: flaggedLabels.length })}
          message={flaggedLabels.join(", ")}
        />
      )}
      {duplicate && (
        <Notice
          tone="warning"
          icon="copy-outline"
          title={t("scan.review.duplicate")}
          message={t("scan.review.duplicateMessage", {
            amount: formatMoney(duplicate.total, duplicate.currency),
            date: formatDay(duplicate.date),
          })}
          action={{
            label: t("scan.review.viewDuplicate"),
            onPress: () =>
              navigation.dispatch(StackActions.push("ExpenseDetail", { expenseId: duplicate.id })),
          }}
        />
      )}
    </>
  );
}
