import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { Button } from "@/components/base/Button";
import { IconButton } from "@/components/base/IconButton";
import { Text } from "@/components/base/Text";
import { NotFound } from "@/components/content/NotFound";
import { SectionHeader } from "@/components/content/SectionHeader";
import { DocumentPreview } from "@/components/documents/DocumentPreview";
import { DeleteExpenseSheet } from "@/components/expenses/DeleteExpenseSheet";
import { ExpenseFieldsCard } from "@/components/expenses/ExpenseFieldsCard";
import { ExpenseHero } from "@/components/expenses/ExpenseHero";
import { LineItemRow } from "@/components/expenses/LineItemRow";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollScreen } from "@/components/layout/ScrollScreen";
import { Card } from "@/components/list/Card";
import { ListCard } from "@/components/list/ListCard";
import { ScanButtons } from "@/components/scan/ScanButtons";
import { ScanStatusNotice } from "@/components/scan/ScanStatusNotice";
import { isReadyForReview } from "@/src/domain/expenses/drafts";
import type { DraftExpense } from "@/src/domain/expenses/expense";
import { useDetailRecord } from "@/src/hooks/useDetailRecord";
import { useStore } from "@/src/hooks/useStore";
import { useText } from "@/src/hooks/useText";

const PREVIEW_HEIGHT = 360;

export function ExpenseDetailScreen({ route }: StaticScreenProps<{ expenseId: string }>) {
  const { t } = useText();
  const navigation = useNavigation();
  const { expenseId } = route.params;
  const expense = useDetailRecord(useStore((state) => state.expenses.get(expenseId)));
  const [isDeleting, setIsDeleting] = useState(false);
  if (!expense) return <NotFound />;

  const openForm = () => navigation.navigate("Review", { expenseId });
  const isDraft = expense.status === "draft";

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={t(isDraft ? "common.draft" : "scan.detail.title")}
          action={
            !isDraft && (
              <IconButton
                variant="plain"
                icon="create-outline"
                label={t("common.edit")}
                onPress={openForm}
              />
            )
          }
        />
      }
      footer={isDraft && <DraftButtons draft={expense} onOpenForm={openForm} />}
    >
      <ExpenseHero expense={expense} />
      {isDraft && <ScanStatusNotice scan={expense.scan} />}
      {expense.fileUri && <DocumentPreview fileUri={expense.fileUri} height={PREVIEW_HEIGHT} />}
      {expense.total !== null && <ExpenseFieldsCard expense={expense} />}

      {expense.lineItems.length > 0 && (
        <>
          <SectionHeader title={t("common.fields.lineItems")} />
          <ListCard>
            {expense.lineItems.map((item) => (
              <LineItemRow key={item.id} item={item} currency={expense.currency} />
            ))}
          </ListCard>
        </>
      )}
      {expense.notes !== "" && (
        <>
          <SectionHeader title={t("common.fields.notes")} />
          <Card>
            <Text selectable>{expense.notes}</Text>
          </Card>
        </>
      )}

      <Button
        variant="destructive"
        icon="trash-outline"
        label={t("common.delete")}
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && (
        <DeleteExpenseSheet
          expense={expense}

          onClose={() => setIsDeleting(false)}
        />
      )}
    </ScrollScreen>
  );
}

function DraftButtons({ draft, onOpenForm }: { draft: DraftExpense; onOpenForm: () => void }) {
  const { t } = useText();
  if (isReadyForReview(draft)) {
    return <Button label={t("scan.detail.review")} onPress={onOpenForm} />;
  }
  return <ScanButtons draft={draft} onManualEntry={onOpenForm} />;
}
