import { useDeferredValue, useState } from "react";
import { useFieldArray, useWatch } from "react-hook-form";

import { Button } from "@/components/base/Button";
import { SectionHeader } from "@/components/content/SectionHeader";
import { FieldMessage } from "@/components/form/FieldMessage";
import { ConfirmSheet } from "@/components/sheet/ConfirmSheet";
import { MAX_LINE_ITEMS } from "@/src/domain/fieldSchemas";
import { createEmptyLineItemValues } from "@/src/domain/forms/lineItemForm";
import { isBlankLineItem } from "@/src/domain/invoices/invoiceForm";
import type { InvoiceForm } from "@/src/hooks/invoices/useInvoiceForm";
import { useServices } from "@/src/hooks/useSession";
import { useText } from "@/src/hooks/useText";

import { LineItemCard } from "./LineItemCard";

/** The cards beyond these are off screen, and mount after the editor has appeared. */
const INITIAL_CARD_COUNT = 2;

export function LineItemsSection({ form: { control, getValues } }: { form: InvoiceForm }) {
  const { t } = useText();
  const { createId } = useServices();
  const { fields, append, remove } = useFieldArray({ control, name: "lineItems" });
  const currency = useWatch({ control, name: "currency" });
  const cardCount = useDeferredValue(MAX_LINE_ITEMS, INITIAL_CARD_COUNT);
  const [removal, setRemoval] = useState<{ index: number; description: string } | null>(null);
  const isFull = fields.length >= MAX_LINE_ITEMS;

  function requestRemoval(index: number) {
    const item = getValues(`lineItems.${index}`);
    if (isBlankLineItem(item)) remove(index);
    else setRemoval({ index, description: item.description.trim() });
  }

  function confirmRemoval(index: number) {
    setRemoval(null);
    remove(index);
  }

  return (
    <>
      <SectionHeader title={t("common.fields.lineItems")} />
      {fields.slice(0, cardCount).map(({ id, description }, index) => (
        <LineItemCard
          key={id}
          control={control}
          index={index}
          currency={currency}
          initialDescription={description}
          onRemove={fields.length > 1 ? requestRemoval : undefined}
        />
      ))}
      <Button
        variant="secondary"
        icon="add"
        label={t("common.lineItem.add")}
        isDisabled={isFull}
        onPress={() => append(createEmptyLineItemValues(createId()))}
      />
      {isFull && <FieldMessage hint={t("common.lineItem.limit", { limit: MAX_LINE_ITEMS })} />}
      {removal && (
        <ConfirmSheet
          title={t("invoices.editor.removeItemTitle")}
          message={
            removal.description || t("invoices.editor.item", { position: removal.index + 1 })
          }
          confirmLabel={t("common.lineItem.remove")}
          onConfirm={() => confirmRemoval(removal.index)}
          onClose={() => setRemoval(null)}
        />
      )}
    </>
  );
}
