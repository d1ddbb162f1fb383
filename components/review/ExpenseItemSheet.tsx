import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useFormState, useWatch } from "react-hook-form";

import { Button } from "@/components/base/Button";
import { TextButton } from "@/components/base/TextButton";
import { FieldPair } from "@/components/form/FieldPair";
import { NumberField } from "@/components/form/NumberField";
import { TextField } from "@/components/form/TextField";
import { DetailRow } from "@/components/list/DetailRow";
import { ListCard } from "@/components/list/ListCard";
import { SwitchRow } from "@/components/list/SwitchRow";
import { Sheet } from "@/components/sheet/Sheet";
import {
  createExpenseItemSchema,
  type ExpenseItemValues,
  parseExpenseItem,
} from "@/src/domain/expenses/expenseItemForm";
import { MAX_DESCRIPTION_LENGTH } from "@/src/domain/fieldSchemas";
import {
  type AmountFormat,
  getUnitPricePrecision,
  QUANTITY_PRECISION,
} from "@/src/domain/forms/amountInput";
import { useText } from "@/src/hooks/useText";

interface ExpenseItemSheetProps {
  item: ExpenseItemValues;
  format: AmountFormat;
  onSave: (item: ExpenseItemValues) => void;
  /** Absent for an item that has not been added yet. */
  onDelete?: () => void;
  onClose: () => void;
}

export function ExpenseItemSheet({
  item,
  format,
  onSave,
  onDelete,
  onClose,
}: ExpenseItemSheetProps) {
  const { t, formatMoney } = useText();
  const { control, handleSubmit, setValue } = useForm<ExpenseItemValues>({
    defaultValues: item,
    resolver: zodResolver(createExpenseItemSchema(format)),
  });
  const { isDirty, isSubmitted } = useFormState({ control });
  const values = useWatch({ control, compute: (allValues: ExpenseItemValues) => allValues });
  const parsed = parseExpenseItem(values, format);
  const submitItem = handleSubmit(onSave);
  const clearPrintedAmount = () => setValue("printedAmount", null);

  function changeDiscount(isDiscount: boolean) {
    setValue("isDiscount", isDiscount, { shouldDirty: true });
    clearPrintedAmount();
  }

  const footer = (
    <>
      <Button label={t("common.done")} onPress={submitItem} />
      {onDelete && (
        <TextButton color="danger" label={t("common.lineItem.remove")} onPress={onDelete} />
      )}
    </>
  );

  return (
    // Closing keeps what was typed. If that is invalid, the errors show and a second close discards it.
    <Sheet
      title={t(onDelete ? "common.lineItem.edit" : "common.lineItem.add")}
      footer={footer}
      onClose={isDirty && (parsed.ok || !isSubmitted) ? submitItem : onClose}
    >
      <TextField
        control={control}
        name="description"
        label={t("common.fields.description")}
        maxLength={MAX_DESCRIPTION_LENGTH}
      />
      <FieldPair>
        <NumberField
          control={control}
          name="quantity"
          label={t("common.fields.quantity")}
          precision={QUANTITY_PRECISION}
          onTextChange={clearPrintedAmount}
        />
        <NumberField
          control={control}
          name="unitPrice"
          label={t("common.fields.unitPrice")}
          precision={getUnitPricePrecision(format.currency)}
          onTextChange={clearPrintedAmount}
        />
      </FieldPair>
      <ListCard>
        <SwitchRow
          title={t("common.lineItem.discount")}
          value={values.isDiscount}
          onChange={changeDiscount}
        />
        <DetailRow
          label={t("common.fields.amount")}
          value={formatMoney(parsed.ok ? parsed.value.amount : 0, format.currency)}
        />
      </ListCard>
    </Sheet>
  );
}
