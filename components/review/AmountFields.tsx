import { useState } from "react";
import { useController } from "react-hook-form";

import { TextButton } from "@/components/base/TextButton";
import { FieldMessage } from "@/components/form/FieldMessage";
import { FieldPair } from "@/components/form/FieldPair";
import { NumberField } from "@/components/form/NumberField";
import { ListCard } from "@/components/list/ListCard";
import { SwitchRow } from "@/components/list/SwitchRow";
import { findSumMismatch } from "@/src/domain/expenses/reviewFlags";
import { getAmountPrecision } from "@/src/domain/forms/amountInput";
import type { ExpenseForm } from "@/src/hooks/expenses/useExpenseForm";
import { useText } from "@/src/hooks/useText";

export function AmountFields({ form }: { form: ExpenseForm }) {
  const { t, formatMoney } = useText();
  const { currency } = form.fields;
  const mismatch = findSumMismatch(form.fields);

  return (
    <>
      <AmountField form={form} name="total" />
      <FieldPair>
        <AmountField form={form} name="subtotal" />
        <AmountField form={form} name="tax" />
      </FieldPair>
      {mismatch && (
        <FieldMessage
          warning={t("scan.review.sumMismatch", {
            sum: formatMoney(mismatch.sum, currency),
            difference: formatMoney(mismatch.difference, currency),
          })}
        />
      )}
      <TipAndRefundFields form={form} />
    </>
  );
}

/** Most receipts have neither, so these stay collapsed until they hold a value or are expanded. */
function TipAndRefundFields({ form }: { form: ExpenseForm }) {
  const { t } = useText();
  const { field: refundField } = useController({ control: form.control, name: "isRefund" });
  const [isExpanded, setIsExpanded] = useState(refundField.value || form.fields.tip !== null);

  if (!isExpanded) {
    return (
      <TextButton
        icon="add"
        label={t("scan.review.tipOrRefund")}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <>
      <AmountField form={form} name="tip" />
      <ListCard>
        <SwitchRow
          title={t("scan.review.refund")}
          subtitle={t("scan.review.refundHelp")}
          value={refundField.value}
          onChange={refundField.onChange}
        />
      </ListCard>
    </>
  );
}

function AmountField({
  form,
  name,
}: {
  form: ExpenseForm;
  name: "total" | "subtotal" | "tax" | "tip";
}) {
  const { t } = useText();
  const { currency } = form.fields;
  const flag = name === "tip" ? undefined : form.flags[name];
  // Shown at once, because a change of currency can cause it without the field being touched.
  const hasTooManyDecimals = form.liveErrors[name] === "tooManyDecimals";

  return (
    <NumberField
      control={form.control}
      name={name}
      label={t(`common.fields.${name}`)}
      precision={getAmountPrecision(currency)}
      isLarge={name === "total"}
      suffix={name === "total" ? currency : undefined}
      warning={
        hasTooManyDecimals
          ? t("common.fieldErrors.tooManyDecimals")
          : flag && t(`scan.flags.${flag}`)
      }
      onTextChange={() => name !== "tip" && form.markFieldChecked(name)}
    />
  );
}
