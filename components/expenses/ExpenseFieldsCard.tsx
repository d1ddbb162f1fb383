import { DetailRow } from "@/components/list/DetailRow";
import { ListCard } from "@/components/list/ListCard";
import type { Expense } from "@/src/domain/expenses/expense";
import { useCategory } from "@/src/hooks/categories/useCategory";
import { useText } from "@/src/hooks/useText";

const AMOUNT_FIELDS = ["subtotal", "tax", "tip", "total"] as const;

export function ExpenseFieldsCard({ expense }: { expense: Expense }) {
  const { t, formatMoney, getCategoryName } = useText();
  const category = useCategory(expense.categoryId);
  return (
    <ListCard>
      <DetailRow label={t("common.fields.category")} value={getCategoryName(category)} />
      <DetailRow label={t("common.fields.currency")} value={expense.currency} />
      {AMOUNT_FIELDS.map((field) => {
        const amount = expense[field];
        return (
          amount !== null && (
            <DetailRow
              key={field}
              label={t(`common.fields.${field}`)}
              value={formatMoney(amount, expense.currency)}
            />
          )
        );
      })}
      <DetailRow
        label={t("scan.detail.source")}
        value={t(`scan.detail.sources.${expense.sourceType}`)}
      />
    </ListCard>
  );
}
