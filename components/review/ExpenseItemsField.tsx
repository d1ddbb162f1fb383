import { useState } from "react";
import { useController } from "react-hook-form";

import { Button } from "@/components/base/Button";
import { Icon } from "@/components/base/Icon";
import { LineItemRow } from "@/components/expenses/LineItemRow";
import { FieldFrame } from "@/components/form/FieldFrame";
import { ListCard } from "@/components/list/ListCard";
import { ListRow } from "@/components/list/ListRow";
import { type ExpenseItemValues, parseExpenseItem } from "@/src/domain/expenses/expenseItemForm";
import { MAX_LINE_ITEMS } from "@/src/domain/fieldSchemas";
import { createEmptyLineItemValues } from "@/src/domain/forms/lineItemForm";
import type { ExpenseForm } from "@/src/hooks/expenses/useExpenseForm";
import { useServices } from "@/src/hooks/useSession";
import { useText } from "@/src/hooks/useText";

import { ExpenseItemSheet } from "./ExpenseItemSheet";

export function ExpenseItemsField({ form }: { form: ExpenseForm }) {
  const { t, regionalFormat } = useText();
  const { createId } = useServices();
  const { value: items, onChange } = useController({
    control: form.control,
    name: "lineItems",
  }).field;
  const [openItem, setOpenItem] = useState<ExpenseItemValues | null>(null);
  const format = {
    currency: form.fields.currency,
    decimalSeparator: regionalFormat.decimalSeparator,
  };
  const error = form.liveErrors.lineItems;
  const isFull = items.length >= MAX_LINE_ITEMS;
  const isOpenItemNew = !items.some(({ id }) => id === openItem?.id);

  function saveItem(saved: ExpenseItemValues) {
    onChange(
      isOpenItemNew
        ? [...items, saved]
        : items.map((item) => (item.id === saved.id ? saved : item)),
    );
    setOpenItem(null);
  }

  function deleteOpenItem() {
    onChange(items.filter(({ id }) => id !== openItem?.id));
    setOpenItem(null);
  }

  function renderItem(values: ExpenseItemValues) {
    const item = parseExpenseItem(values, format);
    const onPress = () => setOpenItem(values);
    if (item.ok) {
      return (
        <LineItemRow
          key={values.id}
          item={item.value}
          currency={format.currency}
          onPress={onPress}
        />
      );
    }
    return (
      <ListRow
        key={values.id}
        title={values.description || t("common.lineItem.unnamed")}
        subtitle={`${values.quantity} × ${values.unitPrice}`}
        trailing={<Icon name="alert-circle" color="danger" />}
        onPress={onPress}
      />
    );
  }

  return (
    <FieldFrame
      label={t("common.fields.lineItems")}
      error={error && t(`common.fieldErrors.${error}`)}
      hint={isFull ? t("common.lineItem.limit", { limit: MAX_LINE_ITEMS }) : undefined}
    >
      {items.length > 0 && <ListCard>{items.map(renderItem)}</ListCard>}
      <Button
        variant="secondary"
        icon="add"
        label={t("common.lineItem.add")}
        isDisabled={isFull}
        onPress={() =>
          setOpenItem({ ...createEmptyLineItemValues(createId()), printedAmount: null })
        }
      />
      {openItem && (
        <ExpenseItemSheet
          item={openItem}
          format={format}
          onSave={saveItem}
          onDelete={isOpenItemNew ? undefined : deleteOpenItem}
          onClose={() => setOpenItem(null)}
        />
      )}
    </FieldFrame>
  );
}
